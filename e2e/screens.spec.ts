import { scanCsv } from '../tests/support/scans';
import { byId, fill, tap, text, upload } from './support/actions';
import { seed } from './support/seed';
import { expect, expectAccessible, photograph, test } from './support/test';

const GEAR = [
  ['lectrosonics-wideband-hybrid-a1', 'Lav', 4],
  ['lectrosonics-single-block-block-21', `José's <boom> & "pole"`, 2],
  ['shure-axient-digital-g57-plus', 'Handheld', 2],
  ['lectrosonics-ifb-vhf', 'IFB', 1],
];

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme, axe finds nothing serious`, () => {
    test.use({ colorScheme });

    async function check(page, name, shows) {
      await expect(
        typeof shows === 'string' || shows instanceof RegExp ? text(page, shows) : shows,
      ).toBeVisible();
      await expectAccessible(page);
      await photograph(page, name);
    }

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
        ['/about', 'about', '15 Nov 2026'],
        ['/advisory/gone', 'missing', 'isn’t saved'],
        ['/nowhere', 'not-found', 'nothing at this address'],
      ]) {
        await page.goto(path);
        await check(page, name, words);
      }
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
      await check(page, 'compare', 'Channel by channel');
    });

    test('on an advisory and all that it leads to', async ({ page }) => {
      const [path] = await seed(page, { gear: GEAR, places: ['Los Angeles'] });
      await page.goto(path);
      await check(page, 'advisory', byId(page, 'channel-36'));
      await tap(page, 'Terrain', 'radio');
      await tap(page, /^TV 35:/);
      await expect(byId(page, 'detail-35')).toBeInViewport();
      await check(page, 'channel', byId(page, 'detail-35'));
      await byId(page, 'detail-35').getByRole('button', { name: /^KTLA/ }).click();
      await check(page, 'station', 'Show on map');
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
        ['bands', 'best first'],
        ['make-room', 'oldest first'],
        ['plan', 'Lav 1'],
        ['sheet', 'Read as text'],
      ]) {
        await page.goto(`${path}/${screen}`);
        await check(page, screen, shows);
      }
    });
  });
}
