import { scanCsv } from '../tests/support/scans';
import { byId, control, fill, tap, text, upload } from './support/actions';
import { backupOf } from './support/backups';
import { seed } from './support/seed';
import { expect, sweep, test } from './support/test';

const GEAR = [
  ['lectrosonics-wideband-hybrid-a1', 'Lav', 4],
  ['lectrosonics-single-block-block-21', `José's <boom> & "pole"`, 2],
  ['shure-axient-digital-g57-plus', 'Handheld', 2],
  ['lectrosonics-ifb-vhf', 'IFB', 1],
];

async function check(page, name, shows) {
  await expect(
    typeof shows === 'string' || shows instanceof RegExp ? text(page, shows) : shows,
  ).toBeVisible();
  await sweep(page, name);
}

const dialog = (page, name) => page.getByRole('dialog', { name });

test.describe('in both themes, axe finds nothing serious', () => {
  test('on an empty app', async ({ page }) => {
    for (const [path, name, words] of [
      ['/', 'scout', 'Where can I tune here?'],
      ['/saved', 'saved', 'Run your first location'],
      ['/gear', 'gear', 'Add your transmitters'],
      ['/gear/new', 'gear-makers', 'Lectrosonics'],
      ['/gear/new?maker=Shure', 'gear-bands', 'ULX-D'],
      ['/gear/new?band=custom', 'gear-custom', 'From MHz'],
      ['/notes', 'notes', /channel 37/i],
      ['/note/duplex-gap', 'note', /657/],
      ['/advisory/gone', 'missing', 'isn’t saved'],
      ['/nowhere', 'not-found', 'nothing at this address'],
      ['/about', 'about', '15 Nov 2026'],
    ]) {
      await page.goto(path);
      await check(page, name, words);
    }
    await upload(page, 'Restore', await backupOf({ gear: GEAR, places: ['Marfa'] }));
    await check(page, 'import-preview', 'Import now');
  });

  test('on the lists, the rules and Compare', async ({ page }) => {
    await seed(page, { gear: GEAR, places: ['Nashville', 'Boise', 'Denver'] });
    await page.goto('/');
    await fill(page, 'Where is the job?', 'London');
    await check(page, 'suggestions', 'Suggestions');
    await tap(page, /^London, England/);
    await check(page, 'switch-country', 'Switch country');
    await tap(page, 'Switch country');
    for (const country of ['UK', 'CA', 'MX', 'US']) {
      await tap(page, country, 'radio');
      await check(page, `rules-${country}`, 'Licence notes');
    }
    await page.goto('/gear');
    await check(page, 'gear', 'Handheld');
    await tap(page, /Handheld/);
    await check(page, 'gear-edit', 'Edit gear');
    await page.goto('/saved');
    await check(page, 'saved', 'Boise, ID');
    await tap(page, 'Compare');
    for (const place of [/Nashville/, /Boise/, /Denver/]) await tap(page, place, 'checkbox');
    await check(page, 'saved-choosing', 'Compare 3');
    await tap(page, 'Compare 3');
    await check(page, 'compare', page.getByTestId('fit').nth(2));
  });

  test('on an advisory and all that it leads to', async ({ page }) => {
    const [path] = await seed(page, { gear: GEAR, places: ['Los Angeles'] });
    await page.goto(path);
    await check(page, 'advisory', byId(page, 'channel-36'));
    await tap(page, 'Terrain', 'switch');
    await tap(page, /^TV 35:/);
    await expect(byId(page, 'detail-35')).toBeInViewport();
    await check(page, 'channel', byId(page, 'detail-35'));
    await byId(page, 'detail-35').getByRole('button', { name: /^KTLA/ }).click();
    await check(page, 'station', control(page, /^The ground from KTLA/, 'img'));
    await tap(page, 'Show on map');
    await check(page, 'map', byId(page, 'marker-card'));
    await tap(page, 'Show list');
    await check(page, 'map-list', byId(page, 'transmitter-list'));

    await page.goto(`${path}/site`);
    await check(page, 'site', 'Channel marks');
    const buffer = Buffer.from(
      scanCsv({ occupied: [18, 22, 23, 25, 28, 29, 31, 33, 34, 35, 36], carriersKhz: [490_100] }),
    );
    await upload(page, 'Import scan', { name: 'stage.csv', mimeType: 'text/csv', buffer });
    await check(page, 'site-scan', 'Plans avoid');
    await page.goto(path);
    await tap(page, 'My gear only', 'switch');
    await byId(page, 'group-Lav').scrollIntoViewIfNeeded();
    await check(page, 'my-gear-only', byId(page, 'group-Lav'));
    for (const [screen, shows] of [
      ['bands', byId(page, 'band')],
      ['make-room', 'oldest first'],
      ['plan', 'Lav 1'],
      ['sheet', 'Read as text'],
    ]) {
      await page.goto(`${path}/${screen}`);
      await check(page, screen, shows);
    }
  });

  test('on a plan and all that it leads to', async ({ page }) => {
    const gear = [
      ['lectrosonics-wideband-hybrid-a1', 'Lav', 2],
      ['lectrosonics-wideband-hybrid-b1', 'Hop', 1],
    ];
    const [path] = await seed(page, { gear, places: ['burbank ca'] });
    await page.goto(`${path}/plan?options=1`);
    await check(page, 'options', byId(page, 'option'));
    await tap(page, /^Swap/);
    await check(page, 'plan', '3 of 3 tuned');
    await page.goto(`${path}/plan`);
    for (const [name, closer, ...openers] of [
      ['Share the plan', 'Close', 'Share', 'Workbench and WSM'],
      ['Plan settings', 'Close', 'Settings'],
      ['Spacing', 'Close', 'Settings', /^Spacing/],
      ['Gear in this plan', 'Cancel', 'Settings', /^Gear in this plan/],
      ['Lav 1', 'Cutting out?', /^Lav 1,/],
    ]) {
      for (const opener of openers) await tap(page, opener);
      await check(page, name, dialog(page, name));
      await tap(page, closer);
    }
    await expect(page).toHaveURL(/cutting-out/);
    await check(page, 'cutting-out', control(page, 'Mark bad'));

    await page.goto(`${path}/tune`);
    await check(page, 'tune', 'Tune 1 of 3');
    for (const unit of [1, 2, 3]) {
      await expect(text(page, `Tune ${unit} of 3`)).toBeVisible();
      await tap(page, 'Next');
    }
    await check(page, 'all-on-test', control(page, 'Done'));
    await tap(page, 'Done');

    await tap(page, 'Others');
    await fill(page, 'Frequencies', 'Pastor 489.200\nChoir 518.200');
    await check(page, 'others-typed', control(page, 'Preview'));
    await tap(page, 'Preview');
    await check(page, 'others-preview', byId(page, 'impact'));
    await tap(page, 'Add 2 frequencies');
    await tap(page, 'Others (2)');
    await check(page, 'others', control(page, 'Add a list'));
  });
});
