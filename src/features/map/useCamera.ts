import { startTransition, useEffect, useRef, useState } from 'react';
import type { Camera } from '@/core/map/camera';
import { createCameraRig, type CameraRig } from './cameraRig';

const SETTLE_MS = 100;

/**
 * The moving rig, and the camera to draw for, which catches up when the rig rests, in a render that the next
 * gesture can interrupt. `opening` changes with the view's size, and is followed until the user moves the map.
 */
export function useCamera(opening: Camera): { rig: CameraRig; camera: Camera } {
  const [rig] = useState(() => createCameraRig(opening));
  const [camera, setCamera] = useState(opening);
  const lastOpening = useRef(opening);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const unsubscribe = rig.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(() => startTransition(() => setCamera(rig.current())), SETTLE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      rig.stop();
    };
  }, [rig]);

  useEffect(() => {
    if (rig.target() === lastOpening.current) rig.jumpTo(opening);
    lastOpening.current = opening;
  }, [rig, opening]);

  return { rig, camera };
}
