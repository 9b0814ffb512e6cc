// The phone, as tests set it up and look at it. The app meets it through `nativeModules.ts`.
import type { FilePrintOptions } from 'expo-print';

export type Content = string | Uint8Array;

const initial = () => ({
  online: true,
  /** The file system, by URI. */
  files: new Map<string, Content>(),
  /** What reached the share sheet. */
  shared: [] as { name: string; content: Content; mimeType?: string }[],
  /** What the file picker returns next. Empty means that the user cancels. */
  toPick: [] as { name: string; content: Content; lastModified?: number }[],
  clipboard: '',
  /** What was turned into a PDF. No renderer runs here, so the "PDF" is the HTML itself. */
  rendered: [] as FilePrintOptions[],
  /** What reached the print dialog. */
  printed: [] as Content[],
  /** The error code that a native function rejects with, by the function's name. */
  refusals: {} as Record<string, string | undefined>,
  /** Stands in for the bundled data. */
  data: undefined as undefined | ((name: string) => Promise<unknown>),
});

export const device = initial();
export const resetDevice = () => Object.assign(device, initial());
