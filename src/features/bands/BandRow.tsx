import { useMemo, type ReactElement } from 'react';
import { formatRanges } from '@/core/base/format';
import { describeRoom, type RankedBand } from '@/core/outlook/bandRanking';
import { barsOf } from '@/core/outlook/strip';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { Verdict } from '@/ui/Verdict';
import { ReachBars } from '../shared/ReachBars';

const STRIP_HEIGHT = 24;

export function BandRow({ band, isOwned }: { band: RankedBand; isOwned: boolean }): ReactElement {
  const { blocks, isIem, outlook } = band;
  const { line, rows } = outlook;
  const [{ blockName, rangesKhz }] = blocks;
  const bars = useMemo(() => barsOf(rows), [rows]);
  const room = describeRoom(band);
  const smallPrint = [
    blocks.map(({ series }) => series).join(', '),
    formatRanges(rangesKhz),
    blocks.some(({ extent }) => extent === 'envelope') && 'outer limit: ask what the unit tunes',
    blocks.every(({ unconfirmed }) => unconfirmed) && 'range unconfirmed',
  ];
  return (
    <ListItem testID="band">
      <Row wrap style={{ rowGap: 0, justifyContent: 'space-between' }}>
        <Row wrap gap="xs" style={{ flexShrink: 1 }}>
          <Text variant="heading">{blockName}</Text>
          {isIem && <Chip label="IEM" />}
          {isOwned && <Chip kind="accent" label="Yours" />}
        </Row>
        <Row wrap align="baseline" style={{ flexShrink: 1 }}>
          {line.verdict && <Text variant="strong">{line.where}</Text>}
          <Verdict text={line.verdict ?? line.where} tone={line.tone} />
        </Row>
      </Row>
      {bars.length > 0 && <ReachBars bars={bars} height={STRIP_HEIGHT} />}
      {room !== '' && <Text variant="label">{room}</Text>}
      <Text variant="small" color="muted">
        {smallPrint.filter(Boolean).join(' · ')}
      </Text>
      {/* With no verdict the note points to other bands, which this list does already. */}
      {line.verdict && line.note && <Text variant="small">{line.note}</Text>}
    </ListItem>
  );
}
