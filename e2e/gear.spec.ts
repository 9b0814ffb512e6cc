import { fill, tap, text } from './support/actions';
import { expect, expectAccessible, test } from './support/test';

test('the browser’s Back button discards a form with an Undo that brings it back', async ({ page }) => {
  await page.goto('/gear');
  await tap(page, 'Add gear');
  await tap(page, 'Enter a custom range');
  await fill(page, 'From MHz', '470,1');
  await fill(page, 'To MHz', '534');
  await expectAccessible(page);
  await page.goBack();
  await tap(page, 'Undo');
  await expect(page.getByRole('textbox', { name: 'From MHz' })).toHaveValue('470,1');
  await tap(page, 'Add to my gear');
  await expect(text(page, '470.1–534 MHz')).toBeVisible();
  await expect(page).toHaveURL('/gear');
});

test('gear added from a link survives a reload, and gets its answer for the UK', async ({ page }) => {
  await page.goto('/gear/new?maker=Shure');
  await tap(page, /^ULX-D X52/);
  await tap(page, 'Add to my gear');
  await expect(page).toHaveURL('/gear');
  await page.goto('/rules/UK');
  await expect(text(page, 'Can’t be used here')).toBeVisible();
});
