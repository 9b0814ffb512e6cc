// Built on the core Animated API: the gesture library's swipeable rows made a long list stall as it scrolled.
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { useColors } from './theme';

const START_DISTANCE = 12;
const BUTTON_WIDTH = 76;
const OPEN_DISTANCE = 2 * BUTTON_WIDTH;
const DELETE_DISTANCE = OPEN_DISTANCE + 44;

type Phase = 'closed' | 'open' | 'deleting';

interface Props {
  onRename: () => void;
  /** It must be undoable. Only the first one given is used. */
  onDelete: () => void;
  children: ReactNode;
}

/** A short swipe uncovers Rename and Delete, and a long one deletes. Offer both in a menu as well. */
export function SwipeActions({ onRename, onDelete, children }: Props): ReactElement {
  const { ground, panel } = useColors();
  const [phase, setPhase] = useState<Phase>('closed');
  const [{ offset, settle, responder }] = useState(() => {
    const offset = new Animated.Value(0);
    const resting = { distance: 0 };
    function settle(distance: number): void {
      resting.distance = distance;
      Animated.timing(offset, { toValue: -distance, duration: 160, useNativeDriver: false }).start(
        ({ finished }) => finished && setPhase(distance === 0 ? 'closed' : 'open'),
      );
    }
    const responder = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        (resting.distance > 0 ? Math.abs(dx) : -dx) > Math.max(START_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setPhase('open'),
      onPanResponderMove: (_, { dx }) => {
        offset.setValue(Math.min(0, dx - resting.distance));
        setPhase(resting.distance - dx > DELETE_DISTANCE ? 'deleting' : 'open');
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: () => settle(0),
      onPanResponderRelease: (_, { dx }) => {
        const distance = resting.distance - dx;
        if (distance > DELETE_DISTANCE) onDelete();
        settle(dx < 0 && distance > BUTTON_WIDTH / 2 && distance <= DELETE_DISTANCE ? OPEN_DISTANCE : 0);
      },
    });
    return { offset, settle, responder };
  });
  const closing = (action?: () => void) => (): void => {
    settle(0);
    action?.();
  };
  return (
    <View style={styles.frame} {...responder.panHandlers}>
      {phase !== 'closed' && (
        <View style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: panel }]}>
          {phase === 'open' && (
            <Button
              kind="stacked"
              icon="edit"
              label="Rename"
              style={styles.button}
              onPress={closing(onRename)}
            />
          )}
          <Button
            kind="stacked"
            icon="trash"
            label="Delete"
            style={styles.button}
            onPress={closing(onDelete)}
          />
        </View>
      )}
      <Animated.View style={{ backgroundColor: ground, transform: [{ translateX: offset }] }}>
        {children}
        {/* It also takes the click that a browser makes of letting go. */}
        {phase !== 'closed' && (
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={closing()} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser that takes the swipe for a scroll holds moves back, and delivers them during the next one.
  frame: {
    overflow: 'hidden',
    userSelect: 'none',
    ...(Platform.OS === 'web' && { touchAction: 'pan-y pinch-zoom' }),
  },
  behind: { flexDirection: 'row', justifyContent: 'flex-end' },
  button: { width: BUTTON_WIDTH },
});
