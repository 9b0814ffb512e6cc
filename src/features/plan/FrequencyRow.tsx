import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatFrequency } from '@/core/base/format';
import { switchCode } from '@/core/gear/switchCode';
import type { Tuning } from '@/core/plan/plan';
import type { PlanEntry } from '@/core/plan/planRows';
import { isVhf } from '@/core/regions/channels';
import { Chip, RatingChip } from '@/ui/Chip';
import { Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';

interface Props {
  entry: PlanEntry;
  /** Short words about its state, such as `Locked`. */
  flags: string[];
  onPress: () => void;
}

export function ChannelChips({
  tuning: { channel, rating, grade, power },
}: {
  tuning: Tuning;
}): ReactElement {
  return (
    <>
      <RatingChip rating={rating} label={grade === 'lowPower' ? rating : `TV ${channel} ${rating}`} />
      {(grade === 'lowPower' || isVhf(channel)) && <Chip label={`Max ${power}`} />}
      {grade === 'inside' && <Chip kind="dashed" label="Inside contour" />}
    </>
  );
}

/** The block is set apart from the hex digits, so that `Block 21 32` can't be misread. */
export function SwitchCode({ code }: { code: string }): ReactElement {
  const split = code.lastIndexOf(' ');
  return (
    <Text variant="heading">
      <Text variant="label" color="muted">
        {code.slice(0, split)}
      </Text>
      {code.slice(split)}
    </Text>
  );
}

export function FrequencyRow({ entry: { name, item, unit, tuning }, flags, onPress }: Props): ReactElement {
  const code = switchCode(item.block, tuning.frequencyKhz);
  const color = unit ? 'text' : 'muted';
  return (
    <ListItem onPress={onPress} testID={`${unit ? 'unit' : 'spare'}-${name}`}>
      <Row wrap style={styles.spread}>
        <Row wrap gap="xs" style={styles.start}>
          <Text variant={unit ? 'heading' : 'strong'} color={color} style={styles.name}>
            {name}
          </Text>
          {flags.map((flag) => (
            <Chip key={flag} kind="accent" label={flag} />
          ))}
        </Row>
        <Text variant={unit ? 'figure' : 'heading'} color={color}>
          {formatFrequency(tuning.frequencyKhz)}
          <Text variant="label" color="muted">
            {' MHz'}
          </Text>
        </Text>
      </Row>
      <Row wrap gap="xs" style={styles.spread}>
        <Row wrap gap="xs" style={styles.start}>
          <ChannelChips tuning={tuning} />
        </Row>
        {code && <SwitchCode code={code} />}
      </Row>
      <Text variant="small" color="muted">
        {tuning.verdict}
      </Text>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  start: { flex: 1, minWidth: 120 },
  name: { marginRight: SPACE.xs },
});
