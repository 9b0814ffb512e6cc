import { marked, scanOf, surveyed, venueAt, view } from '../../../tests/support/advisories';
import { later, linesAt, planned, reviewAt } from '../../../tests/support/plan';
import { bagKit, drawn, kit, lineFor, sheetAt, sheetOf, withStops } from '../../../tests/support/sheets';
import { DISCLAIMER, VHF_CAVEAT } from '../outlook/cautions';
import { INSIDE_RULE, verdictOf } from '../outlook/prospects';
import { layOutLabels } from './layOutLabels';
import { layOutPlanList } from './layOutPlanList';
import { TONE_INKS } from './parts';

const rowOf = (page, channel) => lineFor(`TV: ${channel}`, page);

const venues = {};
let bag;

beforeAll(async () => {
  for (const query of ['Los Angeles', 'Chicago', 'Boise']) venues[query] = await venueAt(query);
  bag = await bagKit();
});

test('with no gear it gives the place, dates, the app’s answer, the best channels and every channel', () => {
  const outlook = view({ ...venues['Los Angeles'], surroundings: 'indoors' });
  const sheet = sheetOf(outlook);
  const musts = [
    'Los Angeles, CA',
    '34.0522° N',
    'Run 6 Jan 2027',
    'FCC data 15 Nov 2026',
    'TV 17 and 19: full reach',
    outlook.answer.detail,
    'Indoors · Power limit: 50 mW',
    '657–663 MHz: 20 mW EIRP, no licence',
    '653–657 MHz: 20 mW EIRP, licence needed',
    DISCLAIMER,
  ];
  for (const words of musts) expect(drawn(sheet)).toContain(words);
  expect(lineFor('Gear: Any UHF gear', sheet)).toMatch(
    /Best: TV 17 Full.*Second: TV 19 Full.*Third: TV \d+ Inside TV area/,
  );
  for (let channel = 14; channel <= 38; channel++) expect(rowOf(sheet, channel)).toBeDefined();
  expect(rowOf(sheet, 17)).toContain('Reach: Full reach · Rating: Avoid');
  expect(rowOf(sheet, 37)).toMatch(/Barred.*Avoid.*Reserved for radio astronomy/);
  expect(rowOf(sheet, 38)).toContain('614–616');
  expect(rowOf(sheet, 7)).toBeUndefined();
  expect(sheet.leftOff).toEqual([]);
});

test('each item has its best three channels with their permission, and its block in the table', () => {
  const outlook = view(venues['Los Angeles'], {}, bag);
  const sheet = sheetOf(outlook);
  for (const { item, best } of outlook.gear) {
    expect(lineFor(`Gear: ${item.nickname}`, sheet).match(/TV \d+ [^·]+\b/g)).toEqual(
      best.map((row) => `TV ${row.channel} ${verdictOf(row)}`),
    );
  }
  expect(lineFor('Gear: Boom', sheet)).toContain('Nothing allowed here · Best:');
  expect(drawn(sheet)).toContain(INSIDE_RULE);
  expect(rowOf(sheet, 17)).toMatch(/· Lectro A1$/);
  expect(rowOf(sheet, 25)).toMatch(/· Lectro A1 \(partial\) · Block 21 \(partial\)$/);
});

test('what is inside a TV area is hatched and never green, even with full reach', () => {
  const sheet = sheetAt(
    planned({ ...venues.Chicago, surroundings: 'indoors' }, bag, { insideContours: true }),
  );
  const isGreen = ({ color }) => {
    const [red, green, blue] = Buffer.from(color.slice(1), 'hex');
    return green > red && green > blue;
  };
  expect(rowOf(sheet, 16)).toContain('Inside TV area, full reach');
  expect(sheet.steps.filter(({ kind, width }) => kind === 'hatch' && width > 10)).toHaveLength(21);
  expect(isGreen({ color: TONE_INKS.good })).toBe(true);
  expect(sheet.steps.filter(isGreen)).toEqual([]);
});

test('barred gear is crossed out with no bar or channel, and VHF gear brings its rows', async () => {
  const [barred, vhf] = await kit('sennheiser-ew-100-g4-b,shure-ulx-d-v50', 'Old');
  const barsOf = (item) =>
    sheetOf(view(venues.Boise, {}, [item])).steps.filter(
      ({ kind, width }) => kind === 'rectangle' && width === 3,
    );
  expect(barsOf(barred)).toEqual([]);
  expect(barsOf(vhf).length).toBeGreaterThan(6);
  const sheet = sheetOf(view(venues.Boise, {}, [barred, vhf]));
  expect(lineFor('Gear: Old', sheet)).toMatch(/May be barred in the US$/);
  expect(rowOf(sheet, 45)).toContain('ew 100 G4 B (barred)');
  expect(rowOf(sheet, 7)).toContain('ULX-D V50');
  expect(drawn(sheet)).toContain(VHF_CAVEAT);
});

test('a group’s shortfall is said once', () => {
  const text = drawn(sheetAt(planned(venues['Los Angeles'], bag)));
  expect(text).toContain('No frequency: Boom 1 and Boom 2');
  expect(text.match(/Every channel of Boom is inside/g)).toHaveLength(1);
});

test('trouble at another stop is on the sheet, and deleting that venue does not clear it', async () => {
  const [burbank, longBeach] = [await venueAt('Burbank, CA'), await venueAt('Long Beach, CA')];
  const at = planned(burbank, bag);
  const { channel } = linesAt(at)[0].tuning;
  const stops = [{ id: 'second', venueId: longBeach.id, label: longBeach.name }];
  const busy = withStops(at, stops, [surveyed(longBeach, { marks: marked('busy', channel) })]);
  for (const page of [
    sheetAt(busy),
    ...layOutPlanList(reviewAt(busy), 'a4'),
    ...layOutLabels(reviewAt(busy), 'a4'),
  ])
    expect(drawn(page)).toMatch(/At Long Beach, CA, \d units? (is|are) not safe/);
  expect(drawn(sheetAt(withStops(at, stops)))).toContain('Long Beach, CA was deleted');
});

test('the sheet follows the scan, marks, licence and gear of today, not those of the plan’s day', () => {
  const scanned = surveyed(venues['Los Angeles'], { scans: [scanOf({}, { confirmed: true })] });
  const at = planned(scanned, bag, { licensed: true });
  const [{ name, tuning }] = linesAt(at);
  const after = (changes) => sheetAt(later(at, changes));
  expect(drawn(sheetAt(at))).toMatch(/250 mW.*Clear in the scan/);
  expect(drawn(after({ venue: venues['Los Angeles'] }))).not.toContain('in the scan');
  expect(drawn(after({ licensed: false }))).not.toContain('250 mW');

  const busy = after({ venue: surveyed(scanned, { marks: marked('busy', tuning.channel) }) });
  expect(lineFor(`Unit: ${name}`, busy)).toContain('Mark: Busy');
  expect(drawn(busy)).toMatch(/Marked busy on site: Lav 1.*not safe/);

  const barred = after({
    gear: [{ ...bag[0], block: { ...bag[0].block, rangesKhz: [[470_100, 640_000]] } }, bag[1]],
  });
  expect(lineFor(`Unit: ${name}`, barred)).toContain('Mark: May be barred');
});

test('a locked unit that is left inside a TV area is warned of', () => {
  const at = planned(venues['Los Angeles'], bag, { insideContours: true });
  const [stop] = at.show.stops;
  const held = {
    ...stop,
    lockedIds: Object.keys(stop.frequenciesKhz),
    choices: { ...stop.choices, insideContours: false },
  };
  const sheet = sheetAt({ ...at, show: { ...at.show, stops: [held] } });
  expect(drawn(sheet)).toContain('Inside a TV station’s area: Boom 1 and Boom 2.');
  expect(lineFor('Unit: Boom 1', sheet)).toContain('Mark: Inside TV area');
});
