import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { countOf } from '@/core/base/format';
import { PAPERS, type Page } from '@/core/sheet/page';
import { makePdf, printPages } from '@/services/print';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { ErrorState, LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { venueRoute, type VenueProps } from '../shared/VenueRoute';
import { fileName, sendFile } from '@/state/sendFile';
import { useOutlook } from '@/state/useOutlook';
import { useChangeSettings, useSettings } from '@/state/useSettings';
import { PagePreview } from './PagePreview';
import { useSheetPlan } from './useSheetPlan';

const TITLE = 'Cheat sheet';
const PAPER_OPTIONS = (['letter', 'a4'] as const).map((value) => ({ value, label: PAPERS[value].name }));

function Preview({ page }: { page: Page }): ReactElement {
  const [zoomed, setZoomed] = useState(false);
  const [asText, setAsText] = useState(false);
  return (
    <Column>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Toggle label="Read as text" value={asText} onChange={setAsText} />
        {!asText && (
          <Button
            kind="plain"
            icon={zoomed ? 'minus' : 'plus'}
            label={zoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setZoomed(!zoomed)}
          />
        )}
      </Row>
      {asText ? (
        page.transcript.map((line, index) => (
          <Text key={index} variant="small" selectable>
            {line}
          </Text>
        ))
      ) : (
        <PagePreview page={page} zoomed={zoomed} />
      )}
    </Column>
  );
}

function CheatSheet({ venue }: VenueProps): ReactElement {
  const outlook = useOutlook(venue);
  const { plan, error: planError } = useSheetPlan(venue.id);
  const { paper } = useSettings();
  const changeSettings = useChangeSettings();
  const client = useQueryClient();
  const [now] = useState(() => new Date());
  const { data: layout, error: layoutError } = useQuery({
    queryKey: ['sheetLayout'],
    queryFn: () => import('@/core/sheet/layOutSheet'),
  });
  const sheet = useMemo(
    () => (plan === undefined ? undefined : layout?.layOutSheet({ outlook, plan, paper, now })),
    [layout, outlook, plan, paper, now],
  );
  const error = planError ?? layoutError;
  const retry = (): Promise<void> =>
    client.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });

  async function share(pages: Page[], ending: string): Promise<void> {
    await sendFile({
      name: fileName(venue.name, ending),
      mimeType: 'application/pdf',
      content: await makePdf(pages),
    });
  }

  return (
    <Screen
      title={TITLE}
      back={`/advisory/${venue.id}`}
      footer={
        sheet && (
          <>
            <Button grow icon="print" label="Print" onPress={() => printPages([sheet])} />
            <Button
              grow
              kind="primary"
              icon="share"
              label="Share/Save"
              onPress={() => share([sheet], 'cheat-sheet.pdf')}
            />
          </>
        )
      }
    >
      {sheet ? (
        <Column>
          <Segmented
            label="Paper"
            options={PAPER_OPTIONS}
            value={paper}
            onChange={(value) => changeSettings({ paper: value })}
          />
          {sheet.leftOff.length > 0 && (
            <Notice title="Not everything fits on one page" message={sheet.leftOff.join('\n')}>
              {sheet.planPages.length > 0 && (
                <>
                  <Text variant="strong">{`Frequency list · ${countOf(sheet.planPages.length, 'page')}`}</Text>
                  <Row wrap>
                    <Button icon="print" label="Print list" onPress={() => printPages(sheet.planPages)} />
                    <Button
                      icon="share"
                      label="Share list"
                      onPress={() => share(sheet.planPages, 'frequency-list.pdf')}
                    />
                  </Row>
                </>
              )}
            </Notice>
          )}
          <Preview page={sheet} />
        </Column>
      ) : error ? (
        <ErrorState title="Couldn’t make the cheat sheet" error={error} onRetry={retry} />
      ) : (
        <LoadingState label="Laying out the page…" />
      )}
    </Screen>
  );
}

export const SheetScreen = venueRoute(TITLE, CheatSheet);
