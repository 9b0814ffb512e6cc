// Built on the core Animated API: the gesture library's swipeable rows made a long list stall as it scrolled.
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACE, useColors } from './theme';

const START_DISTANCE = 12;
const DELETE_DISTANCE = 130;

interface Props {
  /** It must be undoable, and offered by a button as well. Only the first one given is used. */
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const { ground, panel } = useColors();
  const [offset] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const [responder] = useState(() => {
    const settle = (): void =>
      Animated.spring(offset, { toValue: 0, bounciness: 0, useNativeDriver: false }).start(({ finished }) =>
        setSwiping(!finished),
      );
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => -dx > Math.max(START_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_, { dx }) => offset.setValue(Math.min(0, dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: settle,
      onPanResponderRelease: (_, { dx }) => {
        if (-dx > DELETE_DISTANCE) onDelete();
        settle();
      },
    });
  });
  return (
    <View style={styles.frame} {...responder.panHandlers}>
      {swiping && (
        <View style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: panel }]}>
          <Text variant="strong">Delete</Text>
        </View>
      )}
      {/* In a browser, letting go of a swipe would also click whatever is under the pointer. */}
      <Animated.View
        style={{
          backgroundColor: ground,
          pointerEvents: swiping ? 'none' : 'auto',
          transform: [{ translateX: offset }],
        }}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', userSelect: 'none' },
  behind: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: SPACE.xl },
});
