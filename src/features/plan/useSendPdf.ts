import type { StopReview } from '@/core/plan/review/review';
import { revisionTag } from '@/core/exchange/handoff/planFiles';
import { makePdf } from '@/services/print';
import { fileName, sendFile } from '@/state/sendFile';
import { useSettings } from '@/state/useSettings';

/** Sends a PDF of the frequency list or of the units' labels, on the cheat sheet's paper. */
export function useSendPdf(plan: StopReview): (kind: 'card' | 'labels') => Promise<void> {
  const { paper } = useSettings();
  return async (kind) => {
    const layOut =
      kind === 'card'
        ? (await import('@/core/sheet/layOutPlanList')).layOutPlanList
        : (await import('@/core/sheet/layOutLabels')).layOutLabels;
    await sendFile({
      name: fileName(plan.title, `${kind}-${revisionTag(plan)}.pdf`),
      mimeType: 'application/pdf',
      content: await makePdf(layOut(plan, paper)),
    });
  };
}
