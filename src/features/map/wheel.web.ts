import type { View } from 'react-native';
import type { OnZoom } from './wheel';

/** Wheel travel that doubles the scale. */
const PIXELS_PER_DOUBLING = 300;
const PIXELS_PER_LINE = 30;
/** Browsers report a trackpad's pinch as small wheel steps with the control key down. */
const PINCH_GAIN = 4;

/** Returns the function that stops listening. React's own wheel handlers are passive, and would let the page zoom. */
export function listenToWheel(view: View | null, onZoom: OnZoom): (() => void) | undefined {
  if (!(view instanceof HTMLElement)) return undefined;
  const zoom = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top } = view.getBoundingClientRect();
    const pixels = event.deltaY * (event.deltaMode ? PIXELS_PER_LINE : 1) * (event.ctrlKey ? PINCH_GAIN : 1);
    onZoom(2 ** (-pixels / PIXELS_PER_DOUBLING), { x: event.clientX - left, y: event.clientY - top });
  };
  view.addEventListener('wheel', zoom, { passive: false });
  return () => view.removeEventListener('wheel', zoom);
}
