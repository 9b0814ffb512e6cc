import { useCallback, useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { dragged, zoomed, type Camera, type Size } from '@/core/map/camera';
import type { CameraRig } from './cameraRig';
import { listenToWheel, type OnZoom } from './wheel';

/** How far past each edge of the view the map is drawn, so that a pan uncovers map and not a blank. */
export const OVERSCAN = 200;
/** A flick carries on as far as it would go in this time. */
const FLICK_S = 0.1;
const DRAG_FROM = 6;

interface Props {
  rig: CameraRig;
  /** The camera that the children were drawn for. */
  drawn: Camera;
  size: Size;
  children: ReactNode;
}

/** Shifts and scales the finished drawing to where the camera is now. */
function MovingSheet({ rig, drawn, children }: Omit<Props, 'size'>): ReactElement {
  const { x, y, scale } = useSyncExternalStore(rig.subscribe, rig.current);
  const transform = [
    { translateX: (drawn.x - x) * scale },
    { translateY: (drawn.y - y) * scale },
    { scale: scale / drawn.scale },
  ];
  return <View style={[styles.sheet, { transform }]}>{children}</View>;
}

/** Pans and zooms its children, which fill the view and the overscan round it. */
export function Viewport({ size: { width, height }, ...sheet }: Props): ReactElement {
  const { rig } = sheet;
  const view = useRef<View>(null);
  const zoom = useCallback<OnZoom>(
    (factor, { x, y }) => rig.jumpTo(zoomed(rig.current(), factor, { x: x - width / 2, y: y - height / 2 })),
    [rig, width, height],
  );
  useEffect(() => listenToWheel(view.current, zoom), [zoom]);

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .runOnJS(true)
      .minDistance(DRAG_FROM)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => rig.jumpTo(dragged(rig.current(), { x: changeX, y: changeY })))
      .onEnd(({ velocityX, velocityY }) => {
        rig.endDrag();
        rig.glideTo(dragged(rig.current(), { x: velocityX * FLICK_S, y: velocityY * FLICK_S }));
      });
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => zoom(scaleChange, { x: focalX, y: focalY }));
    return Gesture.Simultaneous(pan, pinch);
  }, [rig, zoom]);

  return (
    <View ref={view} style={styles.fill}>
      <GestureHandlerRootView>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={[styles.fill, styles.clipped]}>
            <MovingSheet {...sheet} />
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser scrolls a `hidden` box to show a focused marker, which would slide the map off its camera.
  clipped: Platform.select<object>({ web: { overflow: 'clip' }, default: { overflow: 'hidden' } }),
  sheet: {
    position: 'absolute',
    inset: -OVERSCAN,
    // A layer of its own, which the browser moves without painting it again.
    ...Platform.select<object>({ web: { willChange: 'transform' } }),
  },
});
