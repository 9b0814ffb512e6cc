import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { fromBrowserFile, type PickedFile } from './fileTypes';

export const CAN_DROP_FILES: boolean = true;

/** Only the latest takes a file, so that a dialog comes before the screen under it. */
const listeners = new Set<AbortController>();

export function useFileDrop(onDrop: (files: PickedFile[]) => void): boolean {
  const isFocused = useIsFocused();
  const [dragging, setDragging] = useState(false);
  const take = useEffectEvent(onDrop);
  useEffect(() => {
    if (!isFocused) return undefined;
    const listening = new AbortController();
    listeners.add(listening);
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      const listener = (event: DragEvent): void => {
        if (!event.dataTransfer?.types.includes('Files') || [...listeners].at(-1) !== listening) return;
        event.preventDefault();
        setDragging(type === 'dragover');
        if (type === 'drop') take(Array.from(event.dataTransfer.files, fromBrowserFile));
      };
      document.addEventListener(type, listener, { signal: listening.signal });
    }
    return () => {
      listeners.delete(listening);
      listening.abort();
    };
  }, [isFocused]);
  return dragging;
}
