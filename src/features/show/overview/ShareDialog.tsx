import type { ReactElement } from 'react';
import { View } from 'react-native';
import { unique } from '@/core/base/lists';
import { asPart, inTurn, type Steps } from '@/core/base/steps';
import { showCsv } from '@/core/exchange/handoff/showCsv';
import { loadCatalogue, type CatalogBlock } from '@/core/gear/catalogue';
import { outlookOf } from '@/core/outlook/outlook';
import { isHard } from '@/core/plan/tour/overview';
import type { Page } from '@/core/sheet/page';
import { makePdf } from '@/services/print';
import { fileName, sendFile } from '@/state/sendFile';
import { useData } from '@/state/useData';
import { useViewpoint } from '@/state/useOutlook';
import { useSettings } from '@/state/useSettings';
import { useSteps } from '@/state/useSteps';
import { Dialog } from '@/ui/Dialog';
import { ListItem } from '@/ui/ListItem';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { useSendShow } from '../../backup/useSend';
import { Progress } from '../Progress';
import { adviceAt, type TourDialogProps } from './tour';

export function ShareDialog({ tour, onClose }: TourDialogProps): ReactElement {
  const { show, review } = tour;
  const { paper } = useSettings();
  const [data, viewpoint, sendShow] = [useData(), useViewpoint(), useSendShow()];
  const { run, progress, cancel } = useSteps();
  const unsafe = review.stops.filter(({ tally }) => tally.unsafe > 0).map(({ title }) => title);

  async function sharePdf(): Promise<void> {
    const [{ layOutShow }, catalogue] = await Promise.all([
      import('@/core/sheet/layOutShow'),
      loadCatalogue(data),
    ]);
    const gear = unique(
      review.stops.flatMap(({ groups }) =>
        groups.flatMap(({ lines }) => lines.flatMap(({ unit }) => unit?.owner ?? [])),
      ),
    );
    function* draw(): Steps<Page[]> {
      const advice = yield* asPart(adviceFor(catalogue), 0, 0.7);
      const drawing = layOutShow({
        review,
        advice,
        paper,
        now: new Date(),
        outlookAt: (venue) => outlookOf(venue, viewpoint, gear),
      });
      return yield* asPart(drawing, 0.7, 1);
    }
    const pages = await run(draw());
    if (pages)
      await sendFile({
        name: fileName(review.title, 'show.pdf'),
        mimeType: 'application/pdf',
        content: await makePdf(pages),
      });
  }

  function* adviceFor(catalogue: CatalogBlock[]): Steps<Record<string, string>> {
    const hard = review.stops.filter(isHard);
    const advice = yield* inTurn(hard, (plan) => adviceAt(tour, plan, catalogue));
    return Object.fromEntries(hard.map(({ stop }, index) => [stop.id, advice[index]]));
  }

  return (
    <Dialog
      title="Share the show"
      closeLabel="Close"
      onClose={onClose}
      footer={progress !== null && <Progress label="Making the PDF" done={progress} onCancel={cancel} />}
    >
      <Text
        variant="small"
        color="muted"
      >{`${review.revision}. Each stop’s own lists are in its plan.`}</Text>
      {unsafe.length > 0 && (
        <Notice kind="warning" message={`Units are not safe at ${unsafe.join('; ')}. Every copy says so.`} />
      )}
      <View>
        <ListItem
          icon="sheet"
          title="PDF"
          detail="The overview, and a page for each stop"
          onPress={sharePdf}
        />
        <ListItem
          icon="columns"
          title="CSV"
          detail="Units by stops, for a spreadsheet"
          onPress={() =>
            sendFile({
              name: fileName(review.title, 'show.csv'),
              mimeType: 'text/csv',
              content: showCsv(review),
            })
          }
        />
        <ListItem
          icon="share"
          title="Send to a colleague’s app"
          detail="With its venues and gear"
          onPress={() => sendShow(show.id)}
        />
      </View>
    </Dialog>
  );
}
