import { byId, control, fill, tap, text } from './support/actions';
import { seed } from './support/seed';
import { expect, expectAccessible, test } from './support/test';

async function openMap(page, place = 'los angeles') {
  const [path] = await seed(page, { places: [place] });
  await page.goto(`${path}/map`);
  await expect(byId(page, 'map')).toBeVisible();
}

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const marker = (page) => control(page, /^KSMV-LD, channel 23/);

/** Screen points from the pin to one lone marker, which grow with the scale. */
async function spread(page) {
  const { x, y, width, height } = await byId(page, 'pin').boundingBox();
  const other = await middleOf(page.locator('[aria-label^="KTBV-LD, channel"]'));
  return Math.hypot(x + width / 2 - other.x, y + height - other.y);
}

test('a drag that starts on a marker pans the map and does not pick it', async ({ page }) => {
  await openMap(page);
  const home = await middleOf(byId(page, 'pin'));
  const from = await middleOf(marker(page));
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + 80, from.y + 60, { steps: 20 });
  expect((await middleOf(byId(page, 'pin'))).x - home.x).toBeGreaterThan(60);
  await page.mouse.up();
  await tap(page, 'Recentre');
  await expect.poll(async () => (await middleOf(byId(page, 'pin'))).x).toBeCloseTo(home.x, 0);
  await expect(page.getByTestId('marker-card')).toHaveCount(0);
});

test('the buttons, the wheel and a pinch each zoom', async ({ page }) => {
  await openMap(page);
  const atHome = await spread(page);
  const expectZoom = (factor) =>
    expect.poll(async () => (await spread(page)) / atHome).toBeCloseTo(factor, 1);
  await tap(page, 'Zoom in');
  await expectZoom(2);
  await tap(page, 'Zoom out');
  await expectZoom(1);

  const { x, y } = await middleOf(byId(page, 'pin'));
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -300);
  await expect.poll(async () => (await spread(page)) / atHome).toBeGreaterThan(1.2);
  await tap(page, 'Recentre');
  await expectZoom(1);

  const browser = await page.context().newCDPSession(page);
  const touch = (type, gap?) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: gap ? [-gap, gap].map((step, id) => ({ x: x + step, y: y + 100, id })) : [],
    });
  await touch('touchStart', 50);
  for (let gap = 55; gap <= 120; gap += 5) await touch('touchMove', gap);
  await touch('touchEnd');
  await expect.poll(async () => (await spread(page)) / atHome).toBeGreaterThan(1.5);
});

test('a marker leads to its station’s path, and back to its contour', async ({ page }) => {
  await openMap(page);
  await marker(page).click();
  await expect(byId(page, 'marker-card')).toContainText(/\d+ km \(\d+ mi\).* kW ERP · est\. −\d+ dBm/);
  await expectAccessible(page);
  await tap(page, 'Path and details');
  await expect(control(page, /^The ground from KSMV-LD to here/, 'img')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Show on map');
  await expect(byId(page, 'contour')).toBeInViewport({ ratio: 1 });
  await expect(byId(page, 'pin')).toBeInViewport({ ratio: 1 });
  await expect(byId(page, 'marker-card')).toContainText('KSMV-LD');
});

for (const [whose, goBack] of [
  ['the app’s', (page) => tap(page, 'Back')],
  ['the browser’s', (page) => page.goBack()],
] as const) {
  test(`after trips between the list, a station and the map, ${whose} Back leaves at once`, async ({
    page,
  }) => {
    const [path] = await seed(page, { places: ['los angeles'] });
    await page.goto(path);
    await tap(page, 'Map');
    for (const callsign of ['ktla', 'ktla-tv', 'kabc']) {
      await tap(page, 'Show list');
      await fill(page, 'Find a call sign', callsign);
      await byId(page, 'transmitter-list').getByRole('button').first().click();
      await tap(page, 'Show on map');
      await expect(byId(page, 'marker-card')).toContainText(callsign.slice(0, 4).toUpperCase());
    }
    await expect(page).toHaveURL(/\/map\?station=/);
    await goBack(page);
    await expect(page).toHaveURL(path);
    await expect(page.getByText('Transmitter Map')).toHaveCount(0);
  });
}

test('the filter and the list are accessible, and the list reaches its last station', async ({ page }) => {
  await openMap(page, 'boise');
  await tap(page, 'All channels');
  await expectAccessible(page);
  await tap(page, 'Cancel');
  await tap(page, 'Show list');
  await expectAccessible(page);
  await expect(async () => {
    await byId(page, 'transmitter-list').evaluate((list) => list.scrollBy(0, 2000));
    await expect(text(page, /^1[45]\d km /)).toBeVisible({ timeout: 300 });
  }).toPass();
});

for (const [part, address] of [
  ['outlines', /\/data\/outlines\//],
  ['code', /\/drawing[^/]*\.(js|bundle)/],
] as const) {
  test(`without the map’s ${part} the list shows, and Retry brings the map`, async ({ page }) => {
    const [path] = await seed(page, { places: ['boise'] });
    await page.route(address, (route) => route.abort());
    await page.goto(`${path}/map`);
    await expect(text(page, 'Map unavailable')).toBeVisible();
    await expect(byId(page, 'transmitter-list')).toContainText('kW ERP');
    await page.unroute(address);
    await tap(page, 'Retry');
    await expect(byId(page, 'map')).toBeVisible();
  });
}
