import { between, type Camera } from '@/core/map/camera';

const GLIDE_MS = 280;
/** On the web, the click that ends a drag arrives within this time. */
const CLICK_AFTER_DRAG_MS = 100;

/** The camera as it moves, kept outside React so that a frame of a gesture renders one view. */
export interface CameraRig {
  current: () => Camera;
  /** Where the camera is heading, so that quick taps on a zoom button add up. */
  target: () => Camera;
  subscribe: (listener: () => void) => () => void;
  jumpTo: (camera: Camera) => void;
  glideTo: (camera: Camera) => void;
  stop: () => void;
  endDrag: () => void;
  wasJustDragged: () => boolean;
}

export function createCameraRig(initial: Camera): CameraRig {
  const listeners = new Set<() => void>();
  let current = initial;
  let target = initial;
  let frame: number | undefined;
  let dragEndedAt = -Infinity;

  function show(camera: Camera): void {
    current = camera;
    listeners.forEach((listener) => listener());
  }

  function stop(): void {
    if (frame !== undefined) cancelAnimationFrame(frame);
    target = current;
  }

  return {
    current: () => current,
    target: () => target,
    stop,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    jumpTo(camera) {
      show(camera);
      stop();
    },
    glideTo(camera) {
      stop();
      target = camera;
      const from = current;
      const startedAt = Date.now();
      const step = (): void => {
        const left = 1 - (Date.now() - startedAt) / GLIDE_MS;
        show(left > 0 ? between(from, camera, 1 - left ** 3) : camera);
        if (left > 0) frame = requestAnimationFrame(step);
      };
      frame = requestAnimationFrame(step);
    },
    endDrag() {
      dragEndedAt = Date.now();
    },
    wasJustDragged: () => Date.now() - dragEndedAt < CLICK_AFTER_DRAG_MS,
  };
}
