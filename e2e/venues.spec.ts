import { scanCsv } from '../tests/support/scans';
import { showAt } from '../tests/support/shows';
import { byId, control, fill, tap, text, upload } from './support/actions';
import { seed } from './support/seed';
import { expect, expectAccessible, photograph, keepNotices, test } from './support/test';

const EARLIER = '2026-12-01T12:00:00.000Z';

test('a short swipe uncovers Rename and Delete, and a tap on the row only closes it', async ({ page }) => {
  async function swipe(name) {
    const { x, y } = await byId(page, `saved-${name}`).boundingBox();
    await page.mouse.move(x + 250, y + 30);
    await page.mouse.down();
    await page.mouse.move(x + 150, y + 30, { steps: 8 });
    await page.mouse.up();
    await expect(control(page, 'Delete')).toBeVisible();
    return { x, y };
  }
  await seed(page, { places: ['Moab'] });
  await page.goto('/saved');
  const { x, y } = await swipe('Moab, UT');
  await page.mouse.click(x + 20, y + 30);
  await expect(control(page, 'Delete')).toBeHidden();
  await expect(page).toHaveURL('/saved');

  await swipe('Moab, UT');
  await tap(page, 'Rename');
  await fill(page, 'Name', 'Arches');
  await tap(page, 'Save name');
  await swipe('Arches');
  await keepNotices(page);
  await tap(page, 'Delete');
  await expect(text(page, 'Deleted “Arches”')).toBeVisible();
  // A reload that comes before the database hears of the Undo.
  const reloaded = page.waitForEvent('load');
  await control(page, 'Undo').evaluate((undo: HTMLElement) => {
    Worker.prototype.postMessage = () => {};
    undo.click();
    location.reload();
  });
  await reloaded;
  await expect(byId(page, 'saved-Arches')).toBeVisible();
  await expectAccessible(page);
});

test('a finger swipes a row open, shut and away', async ({ page, hasTouch }) => {
  test.skip(!hasTouch, 'It needs a touch screen');
  await seed(page, { places: ['Moab'] });
  await page.goto('/saved');
  const session = await page.context().newCDPSession(page);
  const y = (await byId(page, 'saved-Moab, UT').boundingBox()).y + 40;
  const touch = (type, ...xs) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x) => ({ x, y })) });
  async function swipe(from, to) {
    await touch('touchStart', from);
    for (let step = 1; step <= 10; step++) await touch('touchMove', from + ((to - from) * step) / 10);
    await touch('touchEnd');
  }
  await swipe(280, 180);
  await expect(control(page, 'Rename')).toBeVisible();
  await swipe(80, 170);
  await expect(control(page, 'Delete')).toBeHidden();
  await swipe(330, 60);
  await expect(text(page, 'Deleted “Moab, UT”')).toBeVisible();
  await expect(page).toHaveURL('/saved');
});

test('Saved reviews only the plans of the rows in view', async ({ page }) => {
  await seed(page, {
    gear: [['shure-ulx-d-g50', 'Vocals', 2]],
    places: Array.from({ length: 20 }, (_, index) => ({ query: 'Marfa', name: `Day ${20 - index}` })),
    shows: (venues, gear) => venues.map((venue) => showAt([venue], gear)),
  });
  await page.goto('/saved');
  await expect(byId(page, 'saved-Day 3')).toContainText('2 of 2 tuned');
  await expect(byId(page, 'saved-Day 11')).toContainText('Checking plan');
  await byId(page, 'saved-Day 11').evaluate((row) => row.scrollIntoView({ block: 'end' }));
  await expect(byId(page, 'saved-Day 11')).toContainText('2 of 2 tuned');
  await expect(byId(page, 'saved-Day 20')).toContainText('Checking plan');
  for (const name of ['Day 20', 'Day 19']) {
    await fill(page, 'Filter', name);
    await expect(byId(page, `saved-${name}`)).toContainText('2 of 2 tuned');
  }

  await tap(page, /^Day 19/);
  await tap(page, 'On site');
  await upload(page, 'Import scan', {
    name: 'scan.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(scanCsv({ occupied: [14, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24] })),
  });
  await expect(byId(page, 'scan-trace')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Back');
  await expect(byId(page, 'saved-Day 19')).toContainText('2 not safe');
});

test('a note typed without a pause survives closing the tab, and so does a neighbour’s that is added to it', async ({
  page: first,
  context,
}) => {
  const survey = { scans: [], marks: [], note: { text: 'LED wall', writtenAt: EARLIER } };
  const [path] = await seed(first, {
    places: ['Ryman Auditorium', { query: 'Bridgestone Arena', name: 'Arena', survey }],
  });
  await first.goto(path);
  await tap(first, '1 finding from a nearby venue');
  await expect(control(first, /^Take Note/)).toBeInViewport();
  await control(first, 'Note on the venue', 'textbox').pressSequentially('Ask for Sam at the dock');
  await first.close();
  const page = await context.newPage();
  await page.goto(path);
  await expect(text(page, /^Note of .*: Ask for Sam at the dock$/)).toBeVisible();
  await tap(page, '1 finding from a nearby venue');
  const note = control(page, 'Note on the venue', 'textbox');
  await expect(note).toHaveValue('Ask for Sam at the dock');
  await expectAccessible(page);

  await tap(page, /^Take Note/);
  await expect(note).toHaveValue('Ask for Sam at the dock\n\nArena, 1 Dec 2026: LED wall');
  await expect(control(page, 'Undo')).toBeVisible();
  await page.goto(path);
  await expect(
    text(page, /^Note of .*: Ask for Sam at the dock\s+Arena, 1 Dec 2026: LED wall$/),
  ).toBeVisible();
});

test('zooming into a scan keeps its middle in view', async ({ page }) => {
  await page.goto(`${(await seed(page, { places: ['Los Angeles'] }))[0]}/site`);
  const buffer = Buffer.from(scanCsv({ occupied: [18, 22, 25, 28, 31, 35] }));
  await upload(page, 'Import scan', { name: 'stage.csv', mimeType: 'text/csv', buffer });
  await tap(page, 'Zoom in');
  await tap(page, 'Zoom in');
  await expect(control(page, 'TV 25: Inside TV area, busy')).toBeInViewport();
  await expect(control(page, /^TV 21:/)).not.toBeInViewport();
  await photograph(page, 'zoomed');
});

test('Compare and Which band follow the surroundings, which are kept', async ({ page }) => {
  const [path] = await seed(page, {
    gear: [['shure-ulx-d-g50', 'Vocals', 8]],
    places: ['Los Angeles', 'Chicago', 'Moab'],
  });
  await page.goto('/saved');
  await tap(page, 'Compare');
  for (const city of [/^Los Angeles/, /^Chicago/, /^Moab/]) await tap(page, city, 'checkbox');
  await tap(page, 'Compare 3');
  await tap(page, 'Street', 'radio');
  await tap(page, 'Indoors', 'radio');
  await expect(page.getByTestId('fit')).toHaveText([
    /^8 of 8 units fit8 with full reach/,
    /^0 of 8/,
    /^8 of 8/,
  ]);
  await expectAccessible(page);
  await photograph(page, 'compare');

  await page.goto(`${path}/bands`);
  await expect(byId(page, 'band')).toContainText('12 MHz with full reach');
  await tap(page, 'Street', 'radio');
  await tap(page, 'Maker: Shure');
  await tap(page, /^Sennheiser/);
  await expect(byId(page, 'band')).toContainText('12 MHz with half reach');
  await expectAccessible(page);
  await photograph(page, 'bands');
});
