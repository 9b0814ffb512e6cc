import fc from 'fast-check';
import {
  gearOf,
  LOS_ANGELES,
  marked,
  NOW,
  rowOf,
  surveyed,
  venueAt,
  view,
  WICHITA,
} from '../../../tests/support/advisories';
import { fallbacksOf } from './fallbacks';
import { realData } from '../../../tests/support/data';
import { dataWithTransmitters } from '../../../tests/support/stations';
import { gearItemFrom, loadCatalogue } from '../gear/catalogue';
import { channelRangeKhz } from '../regions/channels';
import { briefAnswer } from './answer';
import { rankBands } from './bandRanking';
import { cautionsOf } from './cautions';
import { prospectsAt, toneOf } from './prospects';
import { barsOf, bracketLanes } from './strip';

const venues = {};
beforeAll(async () => {
  venues.empty = await venueAt(WICHITA, {}, dataWithTransmitters([]));
  venues.la = await venueAt(LOS_ANGELES);
  for (const city of ['Chicago', 'Denver', 'Moab', 'Boise']) venues[city] = await venueAt(city);
});

const channelsOf = (list) => list.map(({ channel }) => channel);
const indoors = (venue) => ({ ...venue, surroundings: 'indoors' });
const withGear = async (venue, spec, viewpoint = {}) => view(venue, viewpoint, await gearOf(spec));

async function custom(...rangesKhz) {
  const [item] = await gearOf('shure-ulx-d-g50');
  return { ...item, block: { ...item.block, rangesKhz } };
}

test('Los Angeles has an answer, and says what shelter would change', async () => {
  expect(view(venues.la).answer).toMatchObject({
    sentence: 'TV 17 and 19: short reach',
    shelter: 'Expect half reach in the street and full reach indoors.',
  });
  const { answer, gear } = await withGear(
    indoors(venues.la),
    'lectrosonics-wideband-hybrid-a1,lectrosonics-wideband-hybrid-b1',
  );
  expect(answer).toMatchObject({
    sentence: 'TV 17 and 19: full reach',
    detail: 'Everything else is inside a TV station’s area, or barred.',
    shelter: null,
  });
  expect(gear.map(({ line }) => [line.where, line.verdict, line.note])).toEqual([
    ['TV 17, 19', 'Full reach', null],
    ['Nothing allowed here', null, 'Another band could use TV 17 and 19.'],
  ]);
  expect(
    barsOf(view(venues.la).rows)
      .map(({ look }) => look[0])
      .join(''),
  ).toBe(`bbbaiab${'i'.repeat(16)}`);
});

test.each([
  ['la', 'shure-ulx-d-h50', 'Nothing allowed in your bands'],
  ['Chicago', 'shure-ulx-d-g50', 'No TV channel is allowed here'],
  ['Denver', 'shure-axient-digital-g57-plus', 'Only 614–616 MHz at 20 mW is allowed'],
  ['Moab', 'shure-uhf-r-j5', 'Your gear may be barred in the US'],
  ['Moab', 'lectrosonics-single-block-block-26', 'Your gear is barred in the US'],
  ['Moab', 'lectrosonics-single-block-block-944', 'Your gear works outside the TV channels'],
  ['empty', 'lectrosonics-ifb-vhf', 'TV 7, 8 and 9: full reach'],
])('at %s with %s: %s', async (venue, spec, sentence) => {
  expect((await withGear(venues[venue], spec)).answer.sentence).toBe(sentence);
});

test('barred gear has no good row, suggestion or bracket, until it is called compliant', async () => {
  const [item] = await gearOf('shure-uhf-r-j5');
  const outlook = view(venues.Moab, {}, [item]);
  const [barred] = outlook.gear;
  expect(new Set(barred.rows.map(({ rating, permission }) => `${rating} ${permission}`))).toEqual(
    new Set(['Avoid barred']),
  );
  expect([barred.best, fallbacksOf(barred, outlook), bracketLanes([item], () => 0)]).toEqual([[], [], []]);
  expect(view(venues.Moab, {}, [{ ...item, usCompliant: true }]).gear[0].line.verdict).toBe('Full reach');
});

test('a channel that only another band tunes is not called closed', async () => {
  const ryman = await withGear(await venueAt('Ryman Auditorium'), 'shure-ulx-d-g50');
  expect(rowOf(ryman, 34).permission).toBe('allowed');
  expect(ryman.answer.detail).toBe('All else in your bands is inside a TV station’s area, or barred.');
  const hops = await gearOf('lectrosonics-wideband-hybrid-b1');
  expect([venues.la, venues.Chicago].map((venue) => briefAnswer(view(venue).rows, hops).text)).toEqual([
    'Nothing allowed in your bands',
    'No TV channel allowed',
  ]);
});

test('a gear name too long for its bracket is marked, so that it can stand clear of it', async () => {
  const [item] = await gearOf('shure-ulx-d-g50');
  const hidesEnd = (nickname) =>
    bracketLanes([{ ...item, nickname }], (label) => label.length / 44)[0][0].hidesEnd;
  expect(['Lavs', 'Second unit lavs and plant mics'].map(hidesEnd)).toEqual([false, true]);
});

test('an outer limit that reaches the mobile bands is warned of', async () => {
  expect((await withGear(venues.Moab, 'sound-devices-a20-tx-spectraband')).gear[0].line.note).toMatch(
    /may be barred/,
  );
});

test('a sliver keeps its row but is not suggested', async () => {
  const [gear] = view(venues.empty, {}, [await custom([475_500, 484_000])]).gear;
  expect([channelsOf(gear.rows), channelsOf(gear.best)]).toEqual([
    [14, 15, 16],
    [15, 16],
  ]);
});

test('licensed-only spectrum is offered only with a licence', async () => {
  const item = await custom([614_000, 616_000], [653_000, 663_000]);
  const [without, licensed] = [false, true].map((holds) => view(venues.empty, { licensed: holds }, [item]));
  expect(without.gear[0].line.where).toBe('Only 614–616, 657–663 MHz');
  expect(licensed.gear[0].line.where).toBe('Only 614–616, 653–663 MHz');
  expect([without, licensed].map((outlook) => rowOf(outlook, 44).permission)).toEqual(['barred', 'allowed']);
});

test('a run that lacked Canada’s stations goes on saying so', () => {
  const old = { ...venues.Moab, advisory: { ...venues.Moab.advisory, borders: ['CA'] } };
  expect(cautionsOf(view(old, { units: 'mi' }), new Date(NOW))).toEqual([
    expect.stringContaining('Within 99 mi of Canada'),
  ]);
});

test('for any gear, marks and surroundings, the answer is tunable and allowed, and Saved agrees with it', async () => {
  const catalogue = await loadCatalogue(realData);
  const cases = fc.record({
    name: fc.constantFrom('la', 'Chicago', 'Denver', 'Moab', 'Boise'),
    surroundings: fc.constantFrom('open', 'street', 'indoors'),
    blocks: fc.array(fc.constantFrom(...catalogue), { minLength: 1, maxLength: 3 }),
    channels: fc.uniqueArray(fc.integer({ min: 7, max: 36 }), { maxLength: 8 }),
  });
  const property = fc.property(cases, ({ name, surroundings, blocks, channels }) => {
    const marks = [...marked('busy', ...channels.slice(0, 4)), ...marked('clear', ...channels.slice(4))];
    const venue = { ...surveyed(venues[name], { marks }), surroundings };
    const gear = blocks.map((block, index) => gearItemFrom(block, { id: `${index}`, createdAt: NOW }));
    const outlook = view(venue, {}, gear);
    const { sentence, detail, channels: named } = outlook.answer;
    for (const number of `${sentence} ${detail}`
      .match(/TV \d+(, \d+| and \d+)*/g)
      ?.join()
      .match(/\d+/g) ?? []) {
      const [low, high] = channelRangeKhz(Number(number));
      expect(blocks.some(({ rangesKhz }) => rangesKhz.some(([from, to]) => from < high && to > low))).toBe(
        true,
      );
    }
    expect(
      named
        .map((channel) => rowOf(outlook, channel))
        .filter(({ permission, busy }) => permission !== 'allowed' || busy),
    ).toEqual([]);
    expect((briefAnswer(prospectsAt(venue), gear).text.match(/\d+/g) ?? []).map(Number)).toEqual(named);
    expect(outlook.rows.map(({ permission }) => permission)).toEqual(
      view(venues[name]).rows.map(({ permission }) => permission),
    );
    expect(outlook.rows.filter((row) => row.permission !== 'allowed' && toneOf(row) === 'good')).toEqual([]);
  });
  fc.assert(property, { seed: 12, numRuns: 150 });
});

test('in Los Angeles the bands to bring are those that hold 17 and 19, and IEM bands stand apart', async () => {
  const bands = rankBands(await loadCatalogue(realData), view(indoors(venues.la)));
  const shure = (name) =>
    bands.find(({ blocks: [{ maker, blockName }] }) => maker === 'Shure' && blockName === name);
  expect([channelsOf(shure('G50').allowed), shure('H50').allowed]).toEqual([[17, 19], []]);
  expect([shure('G10').isIem, shure('H50').outlook.line.where]).toEqual([true, 'Nothing allowed here']);
  expect(bands.indexOf(shure('G50'))).toBeLessThan(bands.findIndex(({ allowed }) => allowed.length < 2));
});
