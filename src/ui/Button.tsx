import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACE, TOUCH_SIZE, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** `primary` is filled, and a screen has one at most. `plain` reads as a link. `stacked` is for action bars. */
  kind?: 'primary' | 'outline' | 'plain' | 'stacked';
  icon?: IconName;
  grow?: boolean;
}

export function Button({ label, kind = 'outline', icon, grow, style, ...rest }: Props): ReactElement {
  const colors = useColors();
  const ink = kind === 'primary' ? 'onAccent' : 'accent';
  const paint = {
    backgroundColor: kind === 'primary' ? colors.accent : undefined,
    borderColor: kind === 'primary' ? colors.accent : colors.outline,
  };
  return (
    <Touchable style={[styles.button, paint, styles[kind], grow && styles.grow, style]} {...rest}>
      {icon && <Icon name={icon} color={ink} />}
      <Text
        variant={kind === 'stacked' ? 'label' : 'strong'}
        color={ink}
        style={kind !== 'plain' && styles.centred}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const framed = { borderWidth: 1, paddingHorizontal: SPACE.md + 2, paddingVertical: SPACE.sm };

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm - 2,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    borderRadius: RADIUS,
  },
  primary: framed,
  outline: framed,
  plain: { alignSelf: 'flex-start' },
  stacked: { flexDirection: 'column', gap: 2, paddingHorizontal: SPACE.xs },
  grow: { flexGrow: 1 },
  centred: { textAlign: 'center' },
});
