import type { StopReview } from '@/core/plan/review/review';
import { revisionTag } from '@/core/exchange/handoff/planFiles';
import { makePdf } from '@/services/print';
import { fileName, sendFile } from '@/state/sendFile';
import { useSettings } from '@/state/useSettings';

/** Sends a PDF with a label for each unit, on the cheat sheet's paper. */
export function useSendLabels(plan: StopReview): () => Promise<void> {
  const { paper } = useSettings();
  return async () => {
    const { layOutLabels } = await import('@/core/sheet/layOutLabels');
    await sendFile({
      name: fileName(plan.title, `labels-${revisionTag(plan)}.pdf`),
      mimeType: 'application/pdf',
      content: await makePdf(layOutLabels(plan, paper)),
    });
  };
}
