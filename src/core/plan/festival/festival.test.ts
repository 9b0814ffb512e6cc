import { randomUUID } from 'node:crypto';
import { gearOf, NOW, venueAt } from '../../../../tests/support/advisories';
import { realData } from '../../../../tests/support/data';
import { guest, venueWith, withGuest } from '../../../../tests/support/festival';
import { after, linesAt, otherOn, planned, retuned, reviewAt } from '../../../../tests/support/plan';
import { finish } from '../../base/steps';
import { planCsv, planMessage } from '../../exchange/handoff/planLists';
import { readFrequencyFile } from '../../exchange/lists/readFrequencyFile';
import { asKits } from '../../exchange/takeIn/asKits';
import { loadCatalogue } from '../../gear/catalogue';
import { withQuantity } from '../../gear/units';
import { layOutPlanList } from '../../sheet/layOutPlanList';
import { changeChoices } from '../choices';
import { planOptions } from '../options';
import { addOthers } from '../others';
import { NO_CHOICES } from '../show';
import { setFrequency } from '../typedFrequency';
import { removeAct, saveAct, setChangeover } from './acts';
import { readmit } from './admit';
import { answerFor } from './answer';
import { kitsOf } from './kits';
import { cardOf, partOfAct, partsOf } from './parts';
import { moveTo } from './posts';
import { describeSet, readSet } from './setTimes';
import { kitFromText, withPlainNames, withTyped } from './typedKits';
import { addZone, removeZone, renameZone, setApart } from './zones';

const ULXD = 'shure-ulx-d-g50';
const mics = async (nickname, count) =>
  (await gearOf(`${ULXD}:${count}`)).map((item) => ({ ...item, nickname }));
const band = async (name, set, arrivesKhz, { count = arrivesKhz.length, zone } = {}) =>
  guest(name, await mics('Vocal', count), { set: readSet(set), arrivesKhz, zone });
const edited = (at, change, ...rest) => ({ ...at, show: change(at.show, ...rest) });
const answerTo = (at, { act }) => answerFor(at, cardOf(at, partOfAct(act)));
const khzOf = (at) => at.show.stops[0].frequenciesKhz;

let house;
beforeAll(async () => {
  house = planned(await venueWith([15, 17, 20]), await mics('Host', 2));
  house = after(after(house, setFrequency, 'gear-1:1', 477_000), setFrequency, 'gear-1:2', 478_000);
});

describe('set times', () => {
  test.each([
    ['19:30-20:15', '19:30–20:15'],
    ['7:30pm – 8:15 PM', '19:30–20:15'],
    ['7.30 to 8.15 p.m.', '19:30–20:15'],
    ['7:30pm-8:15', '19:30–20:15'],
    ['1930 2015', '19:30–20:15'],
    ['19h30-21h', '19:30–21:00'],
    ['11-1pm', '11:00–13:00'],
    ['10:00-23:00', '10:00–23:00'],
    ['10:30-11:15am', '10:30–11:15am'],
    ['11am-noon', '11:00–12:00pm'],
    ['11pm till midnight', '23:00–00:00'],
    ['23:30-25:00', '23:30–01:00'],
    ['day 2 12:30am-2am', 'Day 2, 00:30–02:00'],
    ['8-9pm, Day 3', 'Day 3, 20:00–21:00'],
    [' ', 'All day'],
  ])('%s is %s, and reads back', (typed, shown) => {
    expect(describeSet(readSet(typed))).toBe(shown);
    expect(readSet(shown)).toEqual(readSet(typed));
  });

  test('a set after midnight ends its day', () => {
    expect(readSet('11:30pm-1am')).toEqual({ fromMinute: 1410, toMinute: 1500 });
    expect(readSet('00:30-01:30')).toEqual({ fromMinute: 1470, toMinute: 1530 });
    expect(readSet('Day 2 19:00-20:00')).toEqual({ fromMinute: 2580, toMinute: 2640 });
  });

  test.each([
    ['7:30-8:15', /am or pm/],
    ['19:30', /a start and an end/],
    ['19:75-20:00', /a start and an end/],
    ['13pm-14pm', /a start and an end/],
    ['Sat 19:30-20:15', /a start and an end/],
    ['19:30-19:30', /end after/],
    ['day 0 19:30-20:00', /1 to 31/],
  ])('%s is not guessed at', (typed, message) => expect(() => readSet(typed)).toThrow(message));
});

describe('an act', () => {
  test('keeps what will do, says why the rest must change, and leaves the house and Gear alone', async () => {
    const rivets = await band(
      'Rivets',
      '7-8pm',
      [489_100, 491_350, 507_700, 477_100, 479_000, 500_000, 560_000],
    );
    const at = withGuest(house, rivets);
    const { headline, rows } = answerTo(at, rivets);
    expect(headline).toBe('Keep these three, change these four');
    expect(rows.map(({ why }) => why)).toEqual([
      ...['', '', '', 'Too close to Host 1.', 'Hit by a mix of Host 2 and Host 1.'],
      ...['Marked busy on site.', 'Outside the gear’s band.'],
    ]);
    expect(khzOf(at)).toMatchObject(khzOf(house));
    expect(at.show.ownGear).toEqual([rivets.kits[0].item]);
    expect(reviewAt(at).state).toBe('9 of 9 tuned');
  });

  test('keeps half reach though full is free, but leaves a service area', async () => {
    const half = await band('Half', '', [533_000]);
    const { rows } = answerTo(withGuest(planned(await venueWith([15, 24]), []), half), half);
    expect(rows).toMatchObject([{ verdict: 'keep', line: { tuning: { reach: 'half' } } }]);
    const inside = await band('Inside', '', [509_000]);
    const city = planned(await venueAt('Nashville'), [], { insideContours: true });
    expect(answerTo(withGuest(city, inside), inside).rows).toMatchObject([
      {
        verdict: 'change',
        why: expect.stringMatching(/^Inside/),
        line: { tuning: { permission: 'allowed' } },
      },
    ]);
  });

  test('outranks a spare, but its new frequencies keep off the spares', async () => {
    const { spares } = house.show.stops[0];
    const onSpare = await band('Rivets', '', [spares[0].frequencyKhz]);
    expect(answerTo(withGuest(house, onSpare), onSpare).headline).toBe('Keep this one');
    const blank = withGuest(house, await band('Blank', '', [], { count: 6 }));
    expect(blank.show.stops[0].spares).toEqual(expect.arrayContaining(spares));
  });

  test('shares frequencies until the changeover overlaps, which moves nobody and spoils no other card', async () => {
    const acts = [
      await band('First', '7-8pm', [489_100]),
      await band('Second', '8:20-9pm', [489_100]),
      await band('Last', '11pm-1am', [489_100]),
    ];
    const at = acts.reduce(withGuest, house);
    expect(acts.map((each) => answerTo(at, each).headline)).toEqual(Array(3).fill('Keep this one'));
    const slow = edited(at, setChangeover, 21);
    expect(retuned(at, slow)).toEqual([]);
    expect(reviewAt(slow).warnings).toEqual([
      'Clashing with other frequencies: Vocal 1 (First) and Vocal 1 (Second).',
    ]);
    expect(answerTo(slow, acts[0])).toMatchObject({
      headline: 'This one is not safe',
      rows: [{ why: 'Too close to Vocal 1 (Second).' }],
    });
    expect(retuned(slow, after(slow, readmit, 'First'))).toEqual(['Vocal 1 (First)']);
    expect(cardOf(slow, partOfAct(acts[0].act)).warnings.join()).not.toContain('Second');
    const card = cardOf({ ...slow, today: { ...slow.today, gear: [] } }, partOfAct(acts[2].act));
    expect(card).toMatchObject({
      warnings: [],
      clashes: [],
      repair: { moving: [], gone: [] },
      state: '1 of 1 tuned',
    });
    for (const copy of [planMessage(card), planCsv(card), JSON.stringify(layOutPlanList(card, 'letter'))]) {
      expect(copy).toMatch(/Last · Test/);
      expect(copy).not.toMatch(/First|Second|Host/);
    }
  });

  test('can be edited, which retunes only a unit that arrives on something new, and removed', async () => {
    const rivets = await band('Rivets', '7-8pm', [489_100, 477_100]);
    const lent = after(
      withGuest(edited(house, addZone, 'Tent'), rivets),
      moveTo,
      { unitIds: ['gear-1:2'], others: [] },
      { zone: 'Main', actId: 'Rivets' },
    );
    const [{ item, arrivesKhz }, ...rest] = kitsOf(lent, 'Rivets');
    expect(rest).toEqual([]);
    const act = { ...rivets.act, zone: 'Tent' };
    const at = after(lent, saveAct, act, [
      { item: withQuantity(item, 3), arrivesKhz: { ...arrivesKhz, 1: 492_725 } },
    ]);
    expect(khzOf(at)).toEqual({
      ...khzOf(lent),
      [`${item.id}:1`]: 492_725,
      [`${item.id}:3`]: expect.any(Number),
    });
    expect(at.show.units.map(({ zone }) => zone)).toEqual(['Main', 'Tent', 'Tent', 'Tent', 'Tent']);
    const left = after(at, removeAct, act);
    expect(left.show).toMatchObject({ acts: [], ownGear: [], units: [{ actId: null }, { actId: null }] });
    expect(khzOf(left)).toEqual(khzOf(house));
    expect(() => withGuest(at, { act: { ...act, id: 'new', name: ' rivets' }, kits: [] })).toThrow(
      'Another act is called Rivets',
    );
  });

  test('that doesn’t fit gets options which spare the acts that it never meets', async () => {
    const [early, big] = [
      await band('Early', '1-2pm', [], { count: 2 }),
      await band('Big', '7-8pm', [], { count: 18 }),
    ];
    const at = [early, big].reduce(withGuest, planned(await venueWith([15]), []));
    expect(answerTo(at, big).headline).toMatch(/^Tune these \d+, no frequency for th/);
    const { show } = finish(planOptions(at, await loadCatalogue(realData))).find(
      ({ kind }) => kind === 'tighter',
    );
    expect(show.stops[0].choices.tightGearIds).toEqual([big.kits[0].item.id]);
    expect(retuned(at, { ...at, show }).join()).not.toContain('Early');
    expect(answerTo({ ...at, show }, big).headline).toBe('Tune all 18');
  });

  test('keeps its frequencies when a choice from before it came is taken back', async () => {
    const chosen = after(house, changeChoices, { choices: { ...NO_CHOICES, insideContours: true } });
    const at = withGuest(chosen, await band('Rivets', '', [489_100]));
    expect(retuned(at, after(at, changeChoices, { choices: NO_CHOICES }))).toEqual([]);
  });
});

test('all that is in a zone follows it, and nothing is lost when it goes', async () => {
  let at = edited(edited(house, addZone, 'Tent'), setApart, 'Main', 'Tent', true);
  at = withGuest(at, await band('Rivets', '7-8pm', [477_000], { zone: 'Tent' }));
  at = after(at, addOthers, [
    otherOn(510_000, { name: 'News', zone: 'Tent' }),
    otherOn(510_000, { name: 'Radio', backup: true }),
  ]);
  expect(linesAt(at).map(({ tuning }) => tuning.frequencyKhz)).toEqual([477_000, 478_000, 477_000]);
  expect(reviewAt(at).warnings).toEqual([]);
  expect(partsOf(at.show).map(({ name }) => name)).toEqual(['Main', 'Rivets']);
  expect(JSON.stringify(renameZone(at.show, 'Tent', ' Big  top'))).toBe(
    JSON.stringify(at.show).replaceAll('Tent', 'Big top'),
  );
  expect(() => renameZone(at.show, 'Tent', 'main')).toThrow('Another zone is called Main');

  const one = edited(at, removeZone, 'Tent', 'Main');
  expect(JSON.stringify(one.show)).not.toContain('Tent');
  expect(retuned(at, one)).toEqual([]);
  expect(reviewAt(one).clashes).toHaveLength(1);
  expect(one.show.stops[0].others).toMatchObject([
    { name: expect.stringMatching(/News.*Radio|Radio.*News/), backup: false },
  ]);

  const moved = after(
    at,
    moveTo,
    { unitIds: ['gear-1:1', 'gear-1:2'], others: [] },
    { zone: 'Tent', actId: null },
  );
  expect(moved.show.stops[0].spares).toEqual(
    at.show.stops[0].spares.map((spare) => ({ ...spare, zone: 'Tent' })),
  );
});

test('a list fills the gear that tunes it, and gear of an unknown band moves as little as it can', async () => {
  const item = { ...(await gearOf(ULXD))[0], id: 'theirs' };
  const { entries } = await readFrequencyFile('Vocal 489.100\nSax 491.350\nIEM 1 477.100\nIEM 2 509.725');
  const newIdentity = () => ({ id: randomUUID(), createdAt: NOW });
  const typed = withPlainNames(
    asKits(entries, [{ item, arrivals: {} }], await loadCatalogue(realData), newIdentity),
  );
  expect(typed).toMatchObject([
    { item: { nickname: 'Mic', catalogBlockId: ULXD, quantity: 2 } },
    { item: { nickname: 'IEM', catalogBlockId: null, kind: 'iem', quantity: 2 } },
  ]);
  const rivets = { ...guest('Rivets', []), kits: typed.map(kitFromText) };
  const at = withGuest(house, rivets);
  const [changed, ...rest] = answerTo(at, rivets).rows.filter(({ verdict }) => verdict !== 'keep');
  expect(rest).toEqual([]);
  expect(changed.line.tuning.frequencyKhz).toBe(478_500);
  expect(planMessage(cardOf(at, partOfAct(rivets.act)))).toMatch(
    /Vocal: 489.100 MHz \(TV 17, keep\)[^]*The band of IEM is not known/,
  );
});

test('frequencies pasted into one field spread over the units, and a mistyped one is refused', async () => {
  const kit = { item: (await gearOf(ULXD))[0], arrivals: {} };
  const read = (text) => kitFromText(withTyped(kit, 1, text))?.arrivesKhz;
  for (const text of ['518.2,519.4', '518,2; 519,4', '518.200 MHz\n519400'])
    expect(read(text)).toEqual({ 1: 518_200, 2: 519_400 });
  expect(read('518,2')).toEqual({ 1: 518_200 });
  expect(read('518.2 5l9.4')).toBeUndefined();
});

test('a guest gives up a good frequency rather than leave a unit out', async () => {
  const empty = planned(await venueWith([15]), []);
  const evenly = (await gearOf('sennheiser-ew-dx-q1-9:10')).map((item) => ({ ...item, nickname: 'Vocal' }));
  // Ten fit only on steps of 600 kHz from the channel's edge, and this lies between two.
  const guests = guest('The Rivets', evenly, { set: readSet('19:00-20:00'), arrivesKhz: [477_150] });
  expect(reviewAt(withGuest(empty, guests)).state).toBe('10 of 10 tuned');
});
