import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { Page } from '@/core/sheet/page';

/** iOS rejects with this when the user closes the print dialog. Android says nothing. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** Both phones take the paper size in points and add no margin. */
async function writePdf(pages: Page[]): Promise<string> {
  const { renderHtml } = await import('@/core/sheet/renderHtml');
  const [{ width, height }] = pages;
  // Android would otherwise enlarge the text by the system's font setting, out of its places.
  const { uri } = await printToFileAsync({ html: renderHtml(pages), width, height, textZoom: 100 });
  return uri;
}

export async function makePdf(pages: Page[]): Promise<Uint8Array> {
  return new File(await writePdf(pages)).bytes();
}

/** Prints the PDF, not the HTML, which Android would lay out again for the printer's paper. */
export async function printPages(pages: Page[]): Promise<void> {
  await printAsync({ uri: await writePdf(pages) }).catch((error: { code?: string }) => {
    if (error.code !== CANCELLED) throw error;
  });
}
