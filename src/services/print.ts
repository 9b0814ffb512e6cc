import { fromBase64 } from '@exodus/bytes/base64.js';
import { printAsync, printToFileAsync, type FilePrintResult } from 'expo-print';
import type { Page } from '@/core/sheet/page';
import { failWith } from './failWith';

/** iOS rejects with this when the user closes the print dialog. Android says nothing. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';
const NO_PDF = 'Couldn’t make the PDF. Check that this device has free space, and try again.';

/** Both phones take the paper size in points and add no margin. */
async function writePdf(pages: Page[], { base64 = false } = {}): Promise<FilePrintResult> {
  const { renderHtml } = await import('@/core/sheet/renderHtml');
  const [{ width, height }] = pages;
  // Android would otherwise enlarge the text by the system's font setting, out of its places.
  return printToFileAsync({ html: renderHtml(pages), width, height, textZoom: 100, base64 }).catch(
    failWith(NO_PDF),
  );
}

/** Takes the bytes from expo-print itself, as Expo Go on Android doesn't let us read the file that it writes. */
export async function makePdf(pages: Page[]): Promise<Uint8Array> {
  const { base64 } = await writePdf(pages, { base64: true });
  if (!base64) throw new Error(NO_PDF);
  return fromBase64(base64);
}

/** Prints the PDF, not the HTML, which Android would lay out again for the printer's paper. */
export async function printPages(pages: Page[]): Promise<void> {
  const { uri } = await writePdf(pages);
  await printAsync({ uri }).catch((cause: { code?: string }) => {
    if (cause.code !== CANCELLED)
      throw new Error('Couldn’t print. Try again, or share the PDF instead.', { cause });
  });
}
