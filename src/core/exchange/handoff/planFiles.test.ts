// The review is all that a copy of a plan knows, so each of its faults is checked in the copies themselves.
import fc from 'fast-check';
import { gearOf, marked, NOW, scanOf, surveyed, venueAt, view } from '../../../../tests/support/advisories';
import { realData } from '../../../../tests/support/data';
import {
  after,
  later,
  linesAt,
  planned,
  retuned,
  reviewAt,
  sparesAt,
  stopAt,
} from '../../../../tests/support/plan';
import { oneLine } from '../../base/text';
import { gearItemFrom, loadCatalogue } from '../../gear/catalogue';
import { withQuantity } from '../../gear/units';
import { changeChoices } from '../../plan/choices';
import { planStop, repairStop } from '../../plan/planStop';
import { NO_CHOICES } from '../../plan/show';
import { newStop, placeOfStop, setLocked } from '../../plan/shows';
import { withStop } from '../../plan/today';
import { readFrequencyFile } from '../lists/readFrequencyFile';
import { planFile } from './planFiles';
import { planCsv, planMessage } from './planLists';

const A1 = 'lectrosonics-wideband-hybrid-a1';
const FORMATS = ['csv', 'workbench', 'workbenchExclusions', 'wsm', 'wsmExclusions'];
let burbank, lavs;

beforeAll(async () => {
  burbank = await venueAt('Burbank, CA');
  lavs = { ...(await gearOf(`${A1}:4`))[0], nickname: 'Lav' };
});

const fileOf = (format, at) => planFile(format, reviewAt(at), view(at.today.venues[0]), new Date(NOW));
const copiesOf = (at) => [planMessage(reviewAt(at)), planCsv(reviewAt(at))];
const expectAllSay = (at, words) => copiesOf(at).forEach((copy) => expect(copy).toMatch(words));

test('a message that loses its last unit says so when it is read back', async () => {
  const message = planMessage(reviewAt(planned(burbank, [lavs])));
  const inside = message.replace('4 of 4 tuned', '2 of 4 inside TV areas');
  for (const text of [message, inside]) {
    expect((await readFrequencyFile(text)).warnings).toEqual([]);
    const { warnings } = await readFrequencyFile(text.slice(0, text.indexOf('Lav 4: ')));
    expect(warnings).toEqual([expect.stringContaining('holds 4 frequencies, but lists 3')]);
  }
});

describe('every copy follows today’s', () => {
  test('scans and marks', () => {
    const scanned = planned(surveyed(burbank, { scans: [scanOf({ occupied: [18, 25, 35] })] }), [lavs]);
    expectAllSay(scanned, /Full reach/);
    copiesOf(later(scanned, { venue: burbank })).forEach((copy) =>
      expect(copy).not.toMatch(/Full reach|scan/),
    );
    const busy = later(scanned, { venue: surveyed(burbank, { marks: marked('busy', 17, 19) }) });
    expectAllSay(busy, /Marked busy on site: Lav 1, Lav 2, Lav 3 and Lav 4/);
    expect([linesAt(busy).map(({ mark }) => mark), sparesAt(busy)]).toEqual([
      Array(4).fill({ text: 'Busy', tone: 'poor' }),
      [],
    ]);
    FORMATS.forEach((format) =>
      expect(fileOf(format, busy).ending).toMatch(/-rev1-\djan2027-\d{4}-NOT-SAFE\./),
    );
  });

  test('licence', () => {
    const at = planned(burbank, [lavs], { licensed: true });
    expectAllSay(at, /250 mW/);
    copiesOf(later(at, { licensed: false })).forEach((copy) => expect(copy).not.toMatch(/250 mW/));
  });

  test('gear', async () => {
    const at = planned(burbank, [lavs]);
    const withBand = async (id) => later(at, { gear: [{ ...lavs, block: (await gearOf(id))[0].block }] });
    expectAllSay(await withBand('lectrosonics-single-block-block-21'), /Outside the gear’s band: Lav 1/);
    expectAllSay(await withBand('shure-uhf-r-j5'), /may be barred in the US: Lav 1/);
    const fewer = later(at, { gear: [withQuantity(lavs, 3, [4])] });
    expectAllSay(fewer, /No longer in the gear: Lav 3\./);
    const mended = after(fewer, repairStop);
    expect([reviewAt(mended).warnings, retuned(fewer, mended)]).toEqual([[], []]);
  });

  test('choices, where a lock holds a unit inside a service area', async () => {
    const inside = planned(burbank, await gearOf('lectrosonics-single-block-block-21:2'), {
      insideContours: true,
    });
    expectAllSay(inside, /Inside TV area/);
    FORMATS.forEach((format) => expect(fileOf(format, inside).ending).toContain('INSIDE-TV-AREA'));
    const left = after(after(inside, setLocked, linesAt(inside)[0].id, true), changeChoices, {
      choices: NO_CHOICES,
    });
    expectAllSay(left, /Inside a TV station’s area: Block 21 #1\./);
    expect(reviewAt(left).repair.heldByLock).toEqual(['Block 21 #1']);
  });

  test('other stops, even once one is deleted', async () => {
    const longBeach = await venueAt('Long Beach, CA');
    const first = planned(burbank, [lavs]);
    const show = { ...first.show, stops: [...first.show.stops, newStop('second', placeOfStop(longBeach))] };
    const at = (...venues) => ({ ...first, today: { ...first.today, venues } });
    const both = after({ ...at(burbank, longBeach), show, stopId: 'second' }, planStop).show;
    expectAllSay(
      { ...at(burbank, surveyed(longBeach, { marks: marked('busy', 17, 19) })), show: both },
      /At Long Beach, CA, 4 units are not safe/,
    );
    expectAllSay({ ...at(burbank), show: both }, /Long Beach, CA was deleted/);
  });
});

test('exclusions hold the public-safety channels and channel 37, and none of the plan', async () => {
  const at = planned(burbank, await gearOf(`${A1}:4,shure-axient-digital-k54:2,lectrosonics-ifb-vhf`), {
    insideContours: true,
  });
  const lines = fileOf('wsmExclusions', at).content.trim().split('\n').slice(1);
  const ranges = lines.map((line) => line.split(';').slice(4, 6).map(Number));
  const isExcluded = (khz) => ranges.some(([low, high]) => khz > low && khz < high);
  expect(
    [473_000, 485_000, 509_000, 611_000, 616_500, 655_000, 656_500, 681_000].filter(
      (khz) => !isExcluded(khz),
    ),
  ).toEqual([]);
  expect(linesAt(at).filter(({ tuning }) => isExcluded(tuning.frequencyKhz))).toEqual([]);
});

test('every list reads back the same, for every catalogue band and any names', async () => {
  const awkward = [
    '田中',
    'Lectro 470',
    '518.200',
    'a: 500.100 MHz',
    '=Ana;',
    "'=x",
    'Zoë, "B"',
    'Spare 2',
    'Frequency',
    'Total (TV 5)',
    'x: 500.250 MHz (spare)',
    'Frequency plan: 2',
    'RF zone: A',
    '"Al", <b>',
    'a|b|c;d;e',
  ];
  const name = fc
    .oneof(
      fc.constantFrom(...awkward),
      fc.string({ maxLength: 20 }),
      fc.string({ unit: 'grapheme', maxLength: 8 }),
    )
    .map((text) => oneLine(text) || 'x');
  const catalogue = await loadCatalogue(realData);
  const samples = fc.sample(fc.tuple(name, fc.option(name, { nil: undefined, freq: 2 }), name), {
    seed: 15,
    numRuns: catalogue.length,
  });
  for (const [index, block] of catalogue.entries()) {
    const [unitName, nickname, venueName] = samples[index];
    const item = {
      ...gearItemFrom(block, { id: 'g', createdAt: NOW, quantity: 3, nickname }),
      units: [{ number: 1, name: unitName, starred: false }],
    };
    const lowKhz = block.rangesKhz[0][0];
    const at = after(stopAt({ ...burbank, name: venueName }, [item]), withStop, {
      frequenciesKhz: { 'g:1': lowKhz, 'g:2': lowKhz + 500 },
    });
    const sent = linesAt(at)
      .slice(0, 2)
      .map((line) => ({ name: line.name, frequencyKhz: line.tuning.frequencyKhz, backup: false }));
    for (const copy of copiesOf(at))
      expect([copy, (await readFrequencyFile(copy)).entries]).toMatchObject([copy, sent]);
    for (const format of ['workbench', 'wsm']) {
      const { entries } = await readFrequencyFile(fileOf(format, at).content);
      expect(entries.map(({ frequencyKhz }) => frequencyKhz)).toEqual([lowKhz, lowKhz + 500]);
    }
  }
});

test('spares read back as backups, in their zones', async () => {
  const start = stopAt(burbank, [{ ...lavs, quantity: 2 }]);
  const zones = ['Hall (east), spare', 'Spare'];
  const units = start.show.units.map((unit, index) => ({ ...unit, zone: zones[index] }));
  for (const copy of copiesOf(after({ ...start, show: { ...start.show, zones, units } }, planStop))) {
    expect((await readFrequencyFile(copy)).entries).toMatchObject(
      zones.flatMap((zone) => [
        { zone, backup: false },
        { zone, backup: true },
      ]),
    );
  }
});

test('a copy with no frequency gives no carrier, and a line added by hand is passed over', async () => {
  const at = stopAt(burbank, await gearOf('lectrosonics-single-block-block-470'));
  for (const copy of [...copiesOf(at), fileOf('wsmExclusions', at).content])
    expect((await readFrequencyFile(copy)).entries).toEqual([]);
  expect(
    (await readFrequencyFile(`${copiesOf(after(at, planStop))[0]}Guest 484.9`)).passedOver,
  ).toMatchObject([{ frequencyKhz: 484_900 }]);
});
