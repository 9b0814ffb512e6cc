import { control, fill, tap, text } from './support/actions';
import { seed } from './support/seed';
import { expect, expectAccessible, keepNotices, test } from './support/test';

test('the browser’s Back button discards a form with an Undo that brings it back', async ({ page }) => {
  await page.goto('/gear');
  await tap(page, 'Add gear');
  await tap(page, 'Enter a custom range');
  await fill(page, 'From MHz', '470,1');
  await fill(page, 'To MHz', '534');
  await expectAccessible(page);
  await keepNotices(page);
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

test('names typed with Enter between them, and a pasted table, reach the plan', async ({ page }) => {
  const [path] = await seed(page, { places: ['Ely, NV'] });
  await page.goto('/gear/new?band=shure-blx-h11');
  await tap(page, 'More');
  await tap(page, /^Names and stars/);
  await fill(page, 'Unit 1', 'Pastor');
  await page.keyboard.press('Enter');
  await expect(control(page, 'Unit 2', 'textbox')).toBeFocused();
  await page.keyboard.type('Choir');
  await tap(page, 'Star Choir', 'checkbox');
  await expectAccessible(page);
  await tap(page, /^Groups and channels/);
  await fill(
    page,
    'Table from the manual',
    'Channel 1 2\nA 573.125 575.500\nb 579.250 581.750\nC 585.125 587.500\nd 591.250 593.750',
  );
  await expect(text(page, '4 groups, 8 channels')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Use this table');
  await control(page, 'Add to my gear').press('Enter');
  await expect(page).toHaveURL('/gear');
  await expect(text(page, 'Pastor, Choir (starred)')).toBeVisible();
  await page.goto(`${path}/plan`);
  await expect(control(page, /^Pastor/)).toContainText(/5[789][13579]\.(125|250|500|750)/);
});
