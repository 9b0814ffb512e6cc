import { copyFileSync, readFileSync } from 'node:fs';
import { writeBackup } from '../src/core/exchange/backup/backup';
import { actByAct, threeStages } from '../bench/threeStages';
import { byId, control, download, fill, tap, text, upload } from './support/actions';
import { seed } from './support/seed';
import { expect, photograph, sweep, test } from './support/test';

test('two guests arrive on the same frequencies, until a late set makes them clash', async ({ page }) => {
  const [path] = await seed(page, { gear: [['shure-ulx-d-g50', 'Host', 2]], places: ['41.2, -119.2'] });
  await page.goto(`${path}/plan`);
  const [host] = (await byId(page, 'unit').innerText()).match(/\d{3}\.\d{3}/);
  await tap(page, 'Settings');
  await photograph(page, '01-menu');
  await tap(page, /^Add an act/);
  await fill(page, 'Name', 'The Rivets');
  await fill(page, 'Set time', '7:30-8:15pm');
  await tap(page, 'Paste or open a list');
  await fill(page, 'Frequencies', `Vocal 477.100\nGuitar ${host}\nSax 479.350\nIEM 1 491.725\nIEM 2 610.200`);
  await tap(page, 'Preview');
  await tap(page, 'Use 5 frequencies');
  await tap(page, 'Choose band of Mic');
  await photograph(page, '02-search');
  await tap(page, /^Shure ULX-D G50/);
  await sweep(page, '03-form');
  await tap(page, 'Add the act');
  await expect(byId(page, 'answer')).toHaveText('Keep these three, change these two');
  await expect(text(page, /Its band is not known: check that it tunes this/)).toBeVisible();
  await sweep(page, '04-answer');
  await tap(page, 'Done');

  await tap(page, 'Acts');
  await tap(page, 'Add an act');
  await fill(page, 'Name', 'Night Shift');
  await fill(page, 'Set time', '11pm-1am');
  await tap(page, 'Add gear');
  await fill(page, 'Search all makers', 'qlxd g50');
  await tap(page, /^Shure QLX-D G50/);
  await fill(page, 'Mic 1', '477.1, 479.35');
  await tap(page, 'Add the act');
  await expect(byId(page, 'answer')).toHaveText('Keep both');
  await tap(page, 'Edit');
  await fill(page, 'Set time', '20:20-21:30');
  await tap(page, 'Save');
  await expect(byId(page, 'answer')).toHaveText('These two are not safe');
  await photograph(page, '05-clash');
  await tap(page, 'Retune them');
  await expect(byId(page, 'answer')).toHaveText('Change both');
  await expect(text(page, /^Plan updated/)).toBeVisible();
  await tap(page, 'Done');
  await sweep(page, '06-acts');
  await tap(page, 'Close');

  await page.reload();
  await expect(control(page, /^Vocal \(The Rivets\), 477.100 MHz$/)).toBeVisible();
  await sweep(page, '07-plan');
  await tap(page, 'Tune: Night Shift');
  await expect(text(page, 'Tune 1 of 2')).toBeVisible();
});

test('a festival of 192 units folds to its acts, and each has a card', async ({ page }) => {
  const { show, today } = actByAct(await threeStages());
  const backup = writeBackup({ ...today, settings: {}, shows: [show] }, show.createdAt);
  await page.goto('/about');
  await upload(page, 'Restore', {
    name: 'show.json',
    mimeType: 'application/json',
    buffer: Buffer.from(backup),
  });
  await tap(page, 'Import now');
  await expect(text(page, /^Imported/)).toBeVisible();
  await page.goto(`/advisory/${today.venues[0].id}/plan`);
  await expect(byId(page, 'plan-state')).toHaveText('192 of 192 tuned');
  await expect(page.getByTestId('fold')).toHaveCount(21);
  await photograph(page, '10-folded');
  await tap(page, /^Main act 1/);
  await expect(page.getByTestId('unit')).toHaveCount(9);
  await photograph(page, '11-opened');

  await tap(page, 'Share');
  await photograph(page, '12-whose');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Tent act 2/ })
    .click({ position: { x: 6, y: 20 } });
  await photograph(page, '13-card');
  const csv = readFileSync((await download(page, 'CSV')).path, 'utf8');
  expect(csv.match(/,Unit,/g)).toHaveLength(9);
  expect(csv).not.toMatch(/Main|Club|act [^2]/);
  const pdf = await download(page, 'PDF');
  expect(pdf.name).toMatch(/^tent-act-2-.*card-rev/);
  copyFileSync(pdf.path, test.info().outputPath('card.pdf'));
  await page.reload();

  await page.emulateMedia({ colorScheme: 'dark' });
  await tap(page, 'Acts');
  await photograph(page, '14-timetable');
  await tap(page, 'Changeover 20 min');
  await fill(page, 'Minutes', '45');
  await tap(page, 'Save');
  await expect(byId(page, 'act')).toContainText('not safe');
  await tap(page, 'Close');
  await expect(text(page, /^Changeover set to 45 min. \d+ units now clash/)).toBeVisible();
  await photograph(page, '15-clashing');
  await tap(page, 'Undo the last edit');
  await expect(byId(page, 'plan-state')).toHaveText('192 of 192 tuned');

  await tap(page, 'Settings');
  await tap(page, /^Zones/);
  await sweep(page, '16-zones');
  await tap(page, /^Club 64 units/);
  await sweep(page, '17-zone');
  await tap(page, 'Move units here');
  await tap(page, 'All of Tent house · Tent IEM');
  await sweep(page, '18-move');
  await tap(page, 'Move 4 here');
  await expect(text(page, '68 units · 6 acts')).toBeVisible();
  await tap(page, 'Done');
  await tap(page, 'Close');
  await tap(page, 'Undo the last edit');
  await expect(byId(page, 'plan-state')).toHaveText('192 of 192 tuned');

  await tap(page, 'Acts');
  await tap(page, 'Add an act');
  await fill(page, 'Set time', '7-8');
  await tap(page, 'Add gear');
  await tap(page, /PSM1000 G10/);
  await fill(page, 'IEM 1', '477 478.1 479.5 489 490.2 507 508.3 510 52x');
  await tap(page, 'Add the act');
  await sweep(page, '19-errors');
  await fill(page, 'Name', 'The Surprise Guests and Their Very Large Orchestra');
  await fill(page, 'Set time', '7-8pm');
  await fill(page, 'IEM 1', '');
  await fill(page, 'IEM 1', '477 478.1 479.5 489 490.2 507 508.3 510');
  await tap(page, 'Add the act');
  await expect(byId(page, 'answer')).toContainText(/no frequency for/i);
  await photograph(page, '20-short');
  await page.getByRole('dialog').getByRole('button', { name: 'See options' }).click();
  await expect(page.getByRole('dialog', { name: 'Options' })).toBeVisible();
});
