import { readFileSync } from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import { channelsBetween } from '@/core/regions/bandPlans';
import { stationAt } from '../tests/support/advisories';
import { dataWithTransmitters } from '../tests/support/stations';
import { byId, control, download, fill, restartInSaved, scout, tap, text } from './support/actions';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const row = (page, channel) => byId(page, `channel-${channel}`);
const NO_GEAR = 'Add your transmitters to see results in your blocks.';
const NO_SAVED = 'Run your first location from Scout.';

async function unfold(page) {
  await tap(page, /^TV 39–43/);
  await tap(page, /^TV 47–51/);
}

test('1. Empty app, Gear tab', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'Gear', 'tab');
  await expect(text(page, NO_GEAR)).toBeVisible();
  await tap(page, 'Saved', 'tab');
  await expect(text(page, NO_SAVED)).toBeVisible();
});

test('2. US advisory run', async ({ page }) => {
  await page.goto('/');
  await scout(page, 'Atlanta', 'Atlanta, GA');
  await unfold(page);
  for (const channel of channelsBetween(14, 51))
    await expect(row(page, channel)).toContainText(/Recommended|Caution|Avoid/);
  await expect(row(page, 37)).toContainText(/Avoid.*Reserved for radio astronomy and medical telemetry/);
});

test('3. Gear chips', async ({ page }) => {
  await page.goto('/gear');
  await tap(page, 'Add gear');
  await tap(page, /^Enter a custom range/);
  await fill(page, 'From MHz', '470');
  await fill(page, 'To MHz', '608');
  await fill(page, 'Nickname', 'Wideband');
  await tap(page, 'Add to my gear');
  await tap(page, 'Scout', 'tab');
  await scout(page, 'Atlanta', 'Atlanta, GA');
  await unfold(page);
  for (const channel of channelsBetween(14, 36)) await expect(row(page, channel)).toContainText('Wideband');
  for (const channel of channelsBetween(37, 51))
    await expect(row(page, channel)).not.toContainText('Wideband');
});

test('4. My gear only', async ({ page }) => {
  const gear = [
    ['shure-ulx-d-g50', 'Vocals'],
    ['lectrosonics-single-block-block-21', 'Booms'],
  ];
  await page.goto((await seed(page, { gear, places: ['Atlanta'] }))[0]);
  await tap(page, 'My gear only', 'switch');
  const startingWith = (first, last) =>
    channelsBetween(first, last).map((channel) => new RegExp(`^TV ${channel}`));
  await expect(byId(page, 'group-Vocals').getByTestId(/^channel-/)).toHaveText(startingWith(14, 24));
  await expect(byId(page, 'group-Booms').getByTestId(/^channel-/)).toHaveText(startingWith(25, 29));
});

for (const [levelDbm, neighbours] of [
  [-80, 'Recommended'],
  [-70, 'Caution'],
] as const) {
  test(`5. Rating thresholds: a station on 20 at ${levelDbm} dBm`, async ({ page }) => {
    const data = dataWithTransmitters([stationAt({ lat: 38, lon: -98 }, 20, levelDbm)]);
    await page.route('**/data/stations/*', async (route) =>
      route.fulfill({
        json: await data(
          route
            .request()
            .url()
            .match(/(stations\/.+)\.json$/)[1],
        ),
      }),
    );
    await page.goto('/');
    await scout(page, '38, -98', '38.0000° N, 98.0000° W');
    await expect(row(page, 20)).toContainText(`AvoidCo-channel station 42 km, est. −${-levelDbm} dBm`);
    for (const channel of [19, 21]) await expect(row(page, channel)).toContainText(neighbours);
  });
}

test('6. Offline reopen', async ({ page, context }) => {
  await page.goto('/');
  await scout(page, 'Los Angeles', 'Los Angeles, CA');
  await restartInSaved(page, 'Los Angeles, CA');
  await context.setOffline(true);
  await tap(page, /^Los Angeles, CA/);
  await expect(row(page, 35)).toContainText('KTLA');
  await tap(page, 'Map');
  await expect(byId(page, 'transmitter-list')).toBeVisible();
  await expect(page.getByTestId('map')).toHaveCount(0);
});

test('7. Offline search', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('textbox')).toBeEditable();
  await context.setOffline(true);
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await expect(text(page, 'No connection — saved advisories are in Saved')).toBeVisible();
  await page.getByRole('textbox').focus();
  await page.keyboard.type('Atlanta', { delay: 100 });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox')).toHaveValue('');
  expect(requests).toEqual([]);
});

test('8. Cheat sheet', async ({ page }) => {
  await page.goto('/');
  await scout(page, 'Atlanta', 'Atlanta, GA');
  await tap(page, 'Cheat sheet');
  const { name, path } = await download(page, 'Share/Save');
  expect((await PDFDocument.load(readFileSync(path))).getPageCount()).toBe(1);

  // Chromium on Linux has no share sheet, so this stands in for a browser that does.
  await page.evaluate(() => {
    Object.assign(navigator, {
      canShare: () => true,
      share: async ({ files }) => (document.title = files[0].name),
    });
  });
  await tap(page, 'Share/Save');
  await expect(page).toHaveTitle(name);
});

test('9. Region rules', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'UK', 'radio');
  await expect(control(page, 'Region Rules', 'heading')).toBeVisible();
  await expect(text(page, '863–865 MHz')).toBeVisible();
  await expect(page.getByText(/^(Recommended|Caution|Avoid)$/)).toHaveCount(0);
});

test('10. Map marker', async ({ page }) => {
  await page.goto('/');
  await scout(page, 'Los Angeles', 'Los Angeles, CA');
  await tap(page, /^TV 23:/);
  await expect(byId(page, 'detail-23')).toBeInViewport();
  const figures = await byId(page, 'detail-23')
    .getByRole('button', { name: /^KSMV-LD/ })
    .getByText(/ERP/)
    .innerText();
  expect(figures).toMatch(/^\d+ km \(\d+ mi\) · .* kW ERP · est\. −\d+ dBm/);
  await tap(page, 'Close');
  await tap(page, 'Map');
  await tap(page, /^KSMV-LD, channel 23/);
  await expect(byId(page, 'marker-card')).toContainText(figures);
});

test('11. Delete gear', async ({ page }) => {
  await seed(page, { gear: [['shure-ulx-d-g50', 'Vocals']], places: ['Atlanta'] });
  await page.goto('/saved');
  await tap(page, /^Atlanta, GA/);
  await expect(row(page, 14)).toContainText('ULX-D G50');
  await tap(page, 'Back');
  await tap(page, 'Gear', 'tab');
  await tap(page, /Vocals/);
  await tap(page, 'Delete');
  await expect(text(page, NO_GEAR)).toBeVisible();
  await tap(page, 'Saved', 'tab');
  await tap(page, /^Atlanta, GA/);
  await expect(row(page, 14)).not.toContainText('ULX-D G50');
});

test('12. Geocoder refusal', async ({ page }) => {
  await page.route('**/data/places/*', (route) => route.abort());
  await page.goto('/');
  await fill(page, 'Where is the job?', 'Atlanta');
  await expect(text(page, 'Part of the list of places didn’t load')).toBeVisible();
  await page.unrouteAll();
  await fill(page, 'Where is the job?', 'Qqzzxxj');
  await page.keyboard.press('Enter');
  await expect(text(page, "Couldn't find that place — try a city or full address")).toBeVisible();
  await tap(page, 'Saved', 'tab');
  await expect(text(page, NO_SAVED)).toBeVisible();
});
