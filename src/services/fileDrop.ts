import type { PickedFile } from './fileTypes';

export const CAN_DROP_FILES: boolean = false;

/** Takes files dropped on the screen, and says whether some are being dragged over it. Phones have no such thing. */
export function useFileDrop(_onDrop: (files: PickedFile[]) => void): boolean {
  return false;
}
