import { PDFDocument } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { gearOf, marked, NOW, surveyed, venueAt, view } from '../../../tests/support/advisories';
import { realData } from '../../../tests/support/data';
import { later, linesAt, planned, reviewAt, sparesAt } from '../../../tests/support/plan';
import {
  bagKit,
  drawn,
  faultsOf,
  kit,
  linesOf,
  NAMES,
  sheetAt,
  sheetOf,
} from '../../../tests/support/sheets';
import { formatFrequency } from '../base/format';
import { loadCatalogue } from '../gear/catalogue';
import { cautionsOf, DISCLAIMER } from '../outlook/cautions';
import { layOutLabels } from './layOutLabels';
import { layOutPlanList } from './layOutPlanList';
import { layOutSheet } from './layOutSheet';
import { renderPdf } from './renderPdf';

const PLACES = ['Los Angeles', 'Chicago', 'El Paso', 'Boise', 'Kapaa', 'Moab'];
const venues = {};
let catalogue, bag, forty, thirty, big;
const smallestPrint = (...pages) => Math.min(...pages.flatMap(linesOf).map(({ size }) => size));

beforeAll(async () => {
  catalogue = await loadCatalogue(realData);
  for (const query of PLACES) venues[query] = await venueAt(query);
  bag = await bagKit();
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

test('forty frequencies fit on either paper with their spares, displays, retunes and marks', () => {
  const first = planned(venues.Moab, forty);
  const arrivals = first.show.stops[0].frequenciesKhz;
  const next = planned({ ...venues.Chicago, surroundings: 'indoors' }, forty, {
    insideContours: true,
    arrivals,
  });
  const retuned = linesAt(next).filter(({ fromKhz, tuning }) => fromKhz && tuning.tone !== 'good');
  expect([retuned.length > 10, retuned.some(({ mark }) => mark)]).toEqual([true, true]);
  for (const at of [first, next]) {
    const { tally, state, revision } = reviewAt(at);
    expect([tally.tuned, sparesAt(at).length > 0]).toEqual([40, true]);
    for (const paper of ['letter', 'a4']) {
      const sheet = sheetAt(at, { paper, now: new Date('2030-01-01') });
      expect([...sheet.leftOff, ...faultsOf(sheet)]).toEqual([]);
      expect(smallestPrint(sheet)).toBe(7);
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
        expect(smallestPrint(sheet, ...others)).toBeGreaterThanOrEqual(6.5);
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
