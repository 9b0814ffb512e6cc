import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Layout';
import { RADIUS, TOUCH_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  /** What is counted, for screen readers. */
  name: string;
  count: number;
  most: number;
  onChange: (count: number) => void;
}

/** Minus and plus, from none up to `most`. The count is shown by whatever it stands beside. */
export function Stepper({ name, count, most, onChange }: Props): ReactElement {
  const { outline } = useColors();
  return (
    <Row>
      {[-1, 1].map((by) => (
        <Touchable
          key={by}
          aria-label={`One ${by > 0 ? 'more' : 'fewer'} of ${name}`}
          disabled={count + by < 0 || count + by > most}
          style={[styles.step, { borderColor: outline }]}
          onPress={() => onChange(count + by)}
        >
          <Icon name={by > 0 ? 'plus' : 'minus'} color="accent" />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: {
    width: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
