// On the web expo-print ignores its HTML and prints the app, so neither function can use it.
import type { Page } from '@/core/sheet/page';

const FRAME_ID = 'print-frame';

export async function makePdf(pages: Page[]): Promise<Uint8Array> {
  const { renderPdf } = await import('@/core/sheet/renderPdf');
  return renderPdf(pages);
}

/** Prints from an unseen frame. It stays until the next print, as browsers differ on when they are done with it. */
export async function printPages(pages: Page[]): Promise<void> {
  const { renderHtml } = await import('@/core/sheet/renderHtml');
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: renderHtml(pages) });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
