import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { SPACE, useColors } from './theme';
import { Touchable, type Action, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'covers'> {
  title?: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron. A row with `onPress` must hold no other control. */
  trailing?: ReactNode;
  /** Goes under the title and detail. */
  children?: ReactNode;
  onPress?: Action;
  disabled?: boolean;
  /** Set for a row that opens in place. */
  expanded?: boolean;
  testID?: string;
}

/** A ruled row of a list. */
export function ListItem(props: Props): ReactElement {
  const { title, detail, icon, leading, trailing, children, onPress, disabled, expanded, testID } = props;
  const style = [styles.row, { borderTopColor: useColors().rule }];
  const chevron = expanded === undefined ? 'next' : expanded ? 'up' : 'down';
  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <Column grow gap="xs">
        {title ? <Text variant="strong">{title}</Text> : null}
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing ?? (onPress && <Icon name={chevron} size={16} />)}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={onPress}
      covers={props.covers}
      disabled={disabled}
      aria-expanded={expanded}
      style={style}
      testID={testID}
    >
      {content}
    </Touchable>
  ) : (
    <View style={style} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
  },
});
