import { useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { Outlook } from '@/core/outlook/outlook';
import { US_BAND_PLAN } from '@/core/regions/bandPlans';
import { channelRangeKhz } from '@/core/regions/channels';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { ReachStrip } from '../shared/ReachStrip';
import { ScanTrace } from '../shared/ScanTrace';

const ZOOM_STEP = 3;
const MAX_ZOOM = 9;

/** Each channel's lower edge, in MHz. */
function Scale(): ReactElement {
  const tick = { borderLeftWidth: 1, borderColor: useColors().outline, paddingLeft: 2 };
  return (
    <Row gap="none" aria-hidden>
      {US_BAND_PLAN.tvChannels.map((channel) => (
        <Text key={channel} grow variant="label" color="muted" maxFontSizeMultiplier={1} style={tick}>
          {channelRangeKhz(channel)[0] / 1000}
        </Text>
      ))}
    </Row>
  );
}

interface Props {
  outlook: Outlook;
  onPick: (channel: number) => void;
}

/** The venue's strip, with its scans drawn over it. */
export function SiteStrip({ outlook: { venue, rows, findings, answer }, onPick }: Props): ReactElement {
  const { scans } = venue.survey;
  const [zoom, setZoom] = useState(1);
  // Zooming keeps the middle of the view, held as a share of the strip's width.
  const scroller = useRef<ScrollView>(null);
  const centre = useRef(0.5);
  const width = useRef(0);
  const strip = { prospects: rows, named: answer.channels, onPick };
  if (scans.length === 0) return <ReachStrip hasKey height={72} {...strip} />;
  const trace = (
    <ScanTrace scans={scans} doubtedIds={findings.doubtedScanIds} rangeKhz={US_BAND_PLAN.tvKhz} zoom={zoom} />
  );
  return (
    <Column gap="none">
      <Row gap="lg">
        <Text grow variant="label" color="muted">
          The line is the scan
        </Text>
        {zoom > 1 && (
          <Button kind="plain" icon="minus" label="Zoom out" onPress={() => setZoom(zoom / ZOOM_STEP)} />
        )}
        <Button
          kind="plain"
          icon="plus"
          label="Zoom in"
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom * ZOOM_STEP)}
        />
      </Row>
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={zoom > 1 ? 0 : -1}
        scrollEnabled={zoom > 1}
        contentContainerStyle={{ width: `${zoom * 100}%` }}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          if (Math.abs(contentSize.width - width.current) < 2)
            centre.current = (contentOffset.x + layoutMeasurement.width / 2) / contentSize.width;
        }}
        onContentSizeChange={(next) => {
          width.current = next;
          scroller.current?.scrollTo({ x: centre.current * next - next / zoom / 2, animated: false });
        }}
      >
        <Column grow gap="xs">
          <ReachStrip hasKey={zoom === 1} overlay={trace} {...strip} />
          {zoom > 1 && <Scale />}
        </Column>
      </ScrollView>
    </Column>
  );
}
