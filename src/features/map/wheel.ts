import type { View } from 'react-native';
import type { Point } from '@/core/map/camera';

export type OnZoom = (factor: number, at: Point) => void;

/** Phones have no wheel, and a trackpad's pinch reaches the pinch gesture. */
export function listenToWheel(_view: View | null, _onZoom: OnZoom): (() => void) | undefined {
  return undefined;
}
