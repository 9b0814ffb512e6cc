import { setTimeout as delay } from 'node:timers/promises';
import { expect, type FileChooser, type Page } from '@playwright/test';

export type Role = Parameters<Page['getByRole']>[0];

/** Screens lower in the stack stay in the page, hidden, so every look-up asks for what shows. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true }).first();
export const byId = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true }).first();

export const control = (page: Page, name: string | RegExp, role: Role = 'button') =>
  page.getByRole(role, { name, exact: true }).filter({ visible: true }).first();

/** The app ignores a tap this soon after one that was this near, on a control that has gone. */
const DOUBLE_TAP = { ms: 450, points: 24 };
const taps: { x: number; y: number; at: number }[] = [];

/** A deliberate tap, which however fast the machine is never passes for the second half of a double one. */
export async function tap(page: Page, name: string | RegExp, role: Role = 'button') {
  const target = control(page, name, role);
  const { x, y, mayScroll } = await target.evaluate(async (node) => {
    // A toast slides in across the buttons at the foot, where it would take half of a press.
    const toast = document.querySelector('[data-testid=toastAnimatedContainer]');
    const foot = innerHeight - 60;
    for (let frames = 0; frames < 30; frames++) {
      if (!toast?.textContent || [node, toast].some((each) => each.getBoundingClientRect().bottom < foot))
        break;
      await new Promise(requestAnimationFrame);
    }
    const { x, y, width, height } = node.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2, mayScroll: y < 0 || y + height > innerHeight };
  });
  const near = taps.findLast(
    (made) => mayScroll || Math.hypot(x - made.x, y - made.y) < 2 * DOUBLE_TAP.points,
  );
  if (near) await delay(Math.max(0, near.at + DOUBLE_TAP.ms - Date.now()));
  await target.click();
  taps.push({ x, y, at: Date.now() });
}

export const fill = (page: Page, label: string | RegExp, value: string) =>
  page.getByRole('textbox', { name: label }).filter({ visible: true }).first().fill(value);

/** From Scout: searches, picks the suggestion and waits for the whole advisory. Returns its path. */
export async function scout(page: Page, query: string, suggestion: string | RegExp) {
  await fill(page, 'Where is the job?', query);
  await expect(text(page, 'Suggestions')).toBeVisible();
  await text(page, suggestion).click();
  await expect(byId(page, 'spectrum-strip')).toBeVisible();
  return new URL(page.url()).pathname;
}

/** Restarts the instant that a new advisory shows, and finds it in Saved. */
export async function restartInSaved(page: Page, name: string) {
  await page.goto('/saved');
  await expect(page.getByTestId(/^saved-/).filter({ hasText: name })).toBeVisible();
}

/** Taps a button and returns the file that it downloads. */
export async function download(page: Page, name: string | RegExp) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return { name: file.suggestedFilename(), path: await file.path() };
}

/** Taps a button and gives its file picker these files. */
export async function upload(
  page: Page,
  name: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, name)]);
  await chooser.setFiles(files);
}
