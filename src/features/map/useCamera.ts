import { startTransition, useEffect, useState } from 'react';
import type { Camera } from '@/core/map/camera';
import type { CameraRig } from './cameraRig';

const SETTLE_MS = 100;

/** The camera to draw for. It catches up when the rig rests, in a render that the next gesture can interrupt. */
export function useSettledCamera(rig: CameraRig): Camera {
  const [camera, setCamera] = useState(rig.current);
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
  return camera;
}
