import { PDFDocument } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { gearOf, marked, NOW, scanOf, surveyed, venueAt, view } from '../../../tests/support/advisories';
import { realData } from '../../../tests/support/data';
import { later, linesAt, planned, reviewAt, sparesAt } from '../../../tests/support/plan';
import { drawn, faultsOf, kit, linesOf, NAMES, sheetAt, sheetOf } from '../../../tests/support/sheets';
import { formatFrequency } from '../base/format';
import { finish } from '../base/steps';
import { loadCatalogue } from '../gear/catalogue';
import { cautionsOf, DISCLAIMER, VHF_CAVEAT } from '../outlook/cautions';
import { INSIDE_RULE, verdictOf } from '../outlook/prospects';
import { cardOf, partOfHouse } from '../plan/festival/parts';
import { reviewOf } from '../plan/review/review';
import { newStop } from '../plan/shows';
import { layOutLabels } from './layOutLabels';
import { layOutPlanList } from './layOutPlanList';
import { layOutSheet } from './layOutSheet';
import { layOutShow } from './layOutShow';
import { TONE_INKS } from './parts';
import { renderPdf } from './renderPdf';

const PLACES = ['Los Angeles', 'Chicago', 'El Paso', 'Boise', 'Kapaa', 'Moab'];
const venues = {};
let catalogue, bag, forty, thirty, big;
const showOf = ({ show, today }, advice = {}) =>
  layOutShow({
    review: reviewOf(show, today),
    outlookAt: (venue) => view(venue, {}, today.gear),
    advice,
    paper: 'letter',
    now: new Date(NOW),
  });
/** The show with more stops, each a copy of its first with these changes. */
const withStops = (at, stops, more = []) => ({
  ...at,
  show: { ...at.show, stops: [at.show.stops[0], ...stops.map((stop) => ({ ...at.show.stops[0], ...stop }))] },
  today: { ...at.today, venues: [...at.today.venues, ...more] },
});
const lineFor = (start, ...pages) =>
  pages.flatMap((page) => page.transcript).find((line) => line.startsWith(`${start} ·`));
const rowOf = (page, channel) => lineFor(`TV: ${channel}`, page);

beforeAll(async () => {
  catalogue = await loadCatalogue(realData);
  for (const query of PLACES) venues[query] = await venueAt(query);
  bag = await kit('lectrosonics-wideband-hybrid-a1:6,lectrosonics-single-block-block-21:2', 'Lav', 'Boom');
  forty = await kit(
    'shure-ulx-d-h50:14,shure-ulx-d-g50:12,shure-axient-digital-g57:8,lectrosonics-wideband-hybrid-a1:4,shure-psm1000-g10:2',
    ...['Band', 'Choir', 'Vocals', 'Lav', 'IEM'],
  );
  const current = catalogue.filter(({ currentInUs }) => currentInUs).filter((_, index) => index % 3 === 0);
  const ids = current.slice(0, 30).map(({ id }) => id);
  thirty = await kit(ids.join(), ...ids.map((_, index) => `Item${index}x`));
  const racks = (await kit('shure-ulx-d-g50:60,shure-ulx-d-h50:60')).map((item) => ({
    ...item,
    id: item.nickname,
  }));
  big = later(planned(venues.Moab, racks), { gear: [...racks, ...thirty] });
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

test('forty frequencies fit on either paper with their spares, displays, retunes and marks', () => {
  const first = planned(venues.Moab, forty);
  const arrivals = first.show.stops[0].frequenciesKhz;
  const next = planned({ ...venues.Chicago, surroundings: 'indoors' }, forty, {
    insideContours: true,
    arrivals,
  });
  expect(linesAt(next).filter(({ fromKhz, mark }) => fromKhz && mark).length).toBeGreaterThan(10);
  for (const at of [first, next]) {
    const { tally, state, revision } = reviewAt(at);
    expect([tally.tuned, sparesAt(at).length > 0]).toEqual([40, true]);
    for (const paper of ['letter', 'a4']) {
      const sheet = sheetAt(at, { paper, now: new Date('2030-01-01') });
      expect([...sheet.leftOff, ...faultsOf(sheet)]).toEqual([]);
      expect(drawn(sheet)).toMatch(RegExp(`The FCC data is old.*${state}.*${revision}`));
      for (const { name, fromKhz, tuning, mark } of [...linesAt(at), ...sparesAt(at)]) {
        const cells = [
          name,
          fromKhz && formatFrequency(fromKhz),
          formatFrequency(tuning.frequencyKhz),
          tuning.display,
          mark?.text.replace(' TV area', ''),
        ];
        expect(drawn(sheet)).toContain(cells.filter(Boolean).join(' '));
      }
    }
  }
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

test('the venue note shows, and says so when it is cut', () => {
  const noted = (text, gear) =>
    drawn(sheetOf(view(surveyed(venues.Boise, { note: { text, writtenAt: NOW } }), {}, gear)));
  expect(noted('LED wall\nstage left', bag)).toContain('LED wall · stage left');
  expect(noted('Hash from the LED wall. '.repeat(160), thirty)).toContain('cut short');
});

test.each([
  ['letter', 612, 792],
  ['a4', 595, 842],
])('120 units make one %s page, with a list and labels that omit nothing', async (paper, width, height) => {
  const [sheet, plan] = [sheetAt(big, { paper }), reviewAt(big)];
  expect(sheet.leftOff[0]).toContain('see its own frequency list');
  for (const line of sheet.leftOff) expect(drawn(sheet)).toContain(line);
  const missing = thirty.filter(
    ({ nickname }) => !sheet.transcript.some((line) => line.startsWith('Gear:') && line.includes(nickname)),
  );
  expect(Number(/best channels for (\d+)/.exec(drawn(sheet))?.[1] ?? 0)).toBe(missing.length);

  const labels = layOutLabels(plan, paper);
  const [listed, labelled] = [drawn(...sheet.planPages), drawn(...labels)];
  for (const { name, tuning } of linesAt(big)) {
    const words = [name, tuning && formatFrequency(tuning.frequencyKhz), tuning?.display]
      .filter(Boolean)
      .join(' ');
    for (const text of tuning ? [listed, labelled] : [listed]) expect(text).toContain(words);
  }
  expect(labelled.split(plan.revision)).toHaveLength(plan.tally.tuned + 1);
  expect([...sheet.planPages, ...labels].flatMap(faultsOf)).toEqual([]);
  for (const page of sheet.planPages) {
    for (const note of [...plan.notes, plan.revision, DISCLAIMER]) expect(drawn(page)).toContain(note);
  }
  const pages = [sheet, ...sheet.planPages];
  const pdf = await PDFDocument.load(await renderPdf(pages));
  expect(pdf.getPages().map((page) => page.getSize())).toEqual(pages.map(() => ({ width, height })));
});

test('a zone’s card goes under its name and has its units alone', () => {
  const at = planned(venues.Moab, bag);
  const units = at.show.units.map((unit) => (unit.gearId === bag[1].id ? { ...unit, zone: 'Tent' } : unit));
  const show = { ...at.show, units, zones: ['Main', 'Tent'] };
  const pages = layOutPlanList(cardOf({ ...at, show }, partOfHouse(show, 'Tent')), 'letter');
  expect(pages.map(({ title }) => title)).toEqual(['Tent · Moab, UT: wireless mic frequency list']);
  expect(drawn(...pages)).toMatch(/Moab, UT.*Boom 2 \d{3}\.\d{3}/);
  expect(drawn(...pages)).not.toContain('Lav');
});

test('a show lists every stop, marks each retune in its grid, and has a sheet for each venue', () => {
  const [at, there] = [planned(venues.Moab, bag), planned(venues['Los Angeles'], bag)];
  const stops = [
    newStop('abroad', { venueId: null, label: 'Toronto', country: 'CA' }),
    newStop('lost', { venueId: null, label: 'Nowhere', country: null }),
    { ...there.show.stops[0], id: 'hard', date: '2027-03-04' },
  ];
  const tour = withStops(at, stops, there.today.venues);
  const [overview, ...sheets] = finish(showOf(tour, { hard: 'Rent 2 Lectro A1.' }));
  expect(sheets.map(({ title }) => title.split(':')[0])).toEqual(['Moab, UT', 'Los Angeles, CA']);
  expect(lineFor('Stop: 2', overview)).toContain('Toronto · Plan: Outside the US');
  expect(lineFor('Stop: 3', overview)).toContain('Nowhere · Plan: Place not found');
  expect(lineFor('Stop: 4', overview)).toMatch(/4 Mar 2027.*2 need a choice Rent 2 Lectro A1.*etune \d/);
  expect(lineFor('Unit: Boom 1', overview)).toMatch(/Los Angeles, CA: none$/);
  const moved = linesAt({ ...tour, stopId: 'hard' }).filter(({ fromKhz }) => fromKhz);
  expect(overview.transcript.filter((line) => /^Unit: .*, retune/.test(line))).toHaveLength(moved.length);
  for (const { name, fromKhz, tuning } of moved) {
    const [from, to] = [fromKhz, tuning.frequencyKhz].map(formatFrequency);
    expect(lineFor(`Unit: ${name}`, overview)).toMatch(RegExp(`Moab, UT: ${from}.*CA: ${to}, retune`));
    expect(lineFor(`Unit: ${name}`, sheets[1])).toContain(`From: ${from} · MHz: ${to}`);
  }
});

test('a long show’s grid is split both ways and loses no cell, with a pause for each page', async () => {
  const at = planned({ ...venues.Moab, name: 'W'.repeat(120) }, await kit('shure-ulx-d-h50:60', NAMES[5]));
  const steps = showOf(
    withStops(
      at,
      Array.from({ length: 10 }, (_, index) => ({ id: `stop-${index}` })),
    ),
  );
  const shares = [];
  let step = steps.next();
  for (; !step.done; step = steps.next()) shares.push(step.value);
  const overview = step.value.filter(({ title }) => title.endsWith('show plan'));
  expect(drawn(...overview).match(/\d{3}\.\d{3}/g)).toHaveLength(60 * 11);
  expect(overview.flatMap(faultsOf)).toEqual([]);
  expect(overview.length).toBeGreaterThan(3);
  expect(shares.length).toBeGreaterThanOrEqual(overview.length + 11);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBeCloseTo(1);
});

test('warnings that outgrow the page shrink the type and are not cut', () => {
  const note = 'This place was matched loosely. '.repeat(300).trim();
  const { advisory } = venues.Moab;
  const sheet = sheetAt(
    later(big, { venue: { advisory: { ...advisory, place: { ...advisory.place, note } } } }),
  );
  for (const page of [sheet, ...sheet.planPages]) {
    expect(drawn(page)).toContain(note);
    expect(faultsOf(page)).toEqual([]);
  }
});

test('nothing overlaps or leaves the page, and no safety wording is cut', async () => {
  const words = (maxLength) =>
    fc.oneof(
      fc.constantFrom(...NAMES, 'W'.repeat(maxLength)),
      fc.string({ maxLength, size: 'max' }),
      fc.string({ unit: 'binary', maxLength: maxLength / 2, size: 'max' }),
    );
  const everything = await gearOf(catalogue.map(({ id }) => id).join());
  const arrivals = planned(venues.Boise, bag).show.stops[0].frequenciesKhz;
  const shows = [null, null, planned(venues['Los Angeles'], bag, { arrivals }), planned(venues.Moab, forty)];
  const input = fc.record({
    place: fc.constantFrom(...PLACES),
    name: words(120),
    surroundings: fc.constantFrom('open', 'street', 'indoors'),
    items: fc.array(fc.tuple(fc.nat(catalogue.length - 1), words(40)), { maxLength: 32, size: 'max' }),
    showIndex: fc.nat(shows.length - 1),
    unitName: fc.option(words(48)),
    note: fc.option(words(4000)),
    marks: fc.array(fc.tuple(fc.constantFrom('busy', 'clear'), fc.integer({ min: 14, max: 46 })), {
      maxLength: 30,
    }),
    viewpoint: fc.record({ model: fc.constantFrom('worstCase', 'terrain'), licensed: fc.boolean() }),
    paper: fc.constantFrom('letter', 'a4'),
    now: fc.constantFrom(new Date(NOW), new Date('2030-01-01')),
  });
  fc.assert(
    fc.property(
      input,
      ({ place, items, showIndex, unitName, note, marks, viewpoint, paper, now, ...fields }) => {
        const at = shows[showIndex];
        const venue = surveyed(
          { ...venues[place], ...fields, id: at?.show.stops[0].venueId },
          {
            note: note ? { text: note, writtenAt: NOW } : null,
            marks: marks.flatMap((mark) => marked(...mark)),
          },
        );
        const outlook = view(
          venue,
          viewpoint,
          items.map(([index, nickname]) => ({ ...everything[index], nickname })),
        );
        const gear = at?.today.gear.map((item) => ({
          ...item,
          units: [{ number: 1, name: unitName, starred: false }],
        }));
        const plan = at && reviewAt(later(at, { venue, gear, licensed: viewpoint.licensed }));
        const sheet = layOutSheet({ outlook, plan, paper, now });
        const others = plan ? [...layOutPlanList(plan, paper), ...layOutLabels(plan, paper)] : [];
        expect([sheet, ...sheet.planPages, ...others].flatMap(faultsOf)).toEqual([]);
        expect(Math.min(...linesOf(sheet).map(({ size }) => size))).toBeGreaterThan(5.4);
        const problems = plan?.warnings.map((warning) => warning.split(':')[0]) ?? [];
        const musts = [
          DISCLAIMER,
          outlook.answer.sentence,
          outlook.powerLimit,
          ...cautionsOf(outlook, now),
          ...problems,
        ];
        const text = drawn(sheet);
        expect(musts.filter((must) => !text.includes(must))).toEqual([]);
        if (outlook.rows.some(({ cause }) => cause.kind === 'publicSafety'))
          expect(text).toContain('Used by public safety');
      },
    ),
    { seed: 3, numRuns: 15, endOnFailure: true },
  );
});
