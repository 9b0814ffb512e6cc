import { gearOf, NOW, venueAt } from '../../../tests/support/advisories';
import { realData } from '../../../tests/support/data';
import {
  after,
  expectSound,
  khzAt,
  later,
  linesAt,
  otherOn,
  planned,
  retuned,
  reviewAt,
  sparesAt,
} from '../../../tests/support/plan';
import { finish } from '../base/steps';
import { planMessage } from '../exchange/handoff/planLists';
import { loadCatalogue } from '../gear/catalogue';
import { changeChoices } from './choices';
import { markBad } from './markBad';
import { planOptions } from './options';
import { addOthers, impactOf, previewOthers } from './others';
import { NO_CHOICES } from './show';
import { leavesOn, removeBadMark, revised, setDialled, setLocked, withGearEdits } from './shows';
import { checkFrequency, readFrequency, setFrequency } from './typedFrequency';

const [A1, B1] = ['lectrosonics-wideband-hybrid-a1', 'lectrosonics-wideband-hybrid-b1'];
const venues = {};
let catalogue;

beforeAll(async () => {
  catalogue = await loadCatalogue(realData);
  for (const city of ['Boise', 'Burbank', 'Chicago', 'Nashville', 'Moab']) venues[city] = await venueAt(city);
  venues.stage = { ...venues.Burbank, surroundings: 'indoors' };
});

const lavs = async (count) => (await gearOf(`${A1}:${count}`)).map((item) => ({ ...item, nickname: 'Lav' }));
function optionsAt(at) {
  const heard = [];
  const options = finish(planOptions(at, catalogue, { onFound: (sofar) => heard.push(sofar) }));
  expect(heard).toEqual(options.map((_, index) => options.slice(0, index + 1)));
  return options;
}
const replacing = (at, { id, tuning }) => finish(markBad(at, tuning.frequencyKhz, id));

describe('a way out', () => {
  test('tighter spacing comes first and the service areas last, each with its real result', async () => {
    const at = planned(venues.Nashville, await gearOf('shure-ulx-d-g50:24'));
    const options = optionsAt(at);
    expect(options.map(({ kind }) => kind)).toEqual(['tighter', 'otherBand', 'insideContours']);
    expect(options[0].label).toMatch(/^High Density: \d+ of 24$/);
    for (const { show, placed } of options) {
      expectSound({ ...at, show });
      expect(reviewAt({ ...at, show }).tally.tuned).toBe(placed);
      expect(placed).toBeGreaterThan(reviewAt(at).tally.tuned);
    }
  });

  test('a swapped unit keeps its name, and the user’s gear is left as it is', async () => {
    const at = planned(venues.stage, await gearOf(`${A1}:8,${B1}:6`));
    const { label, show } = optionsAt(at).find(({ kind }) => kind === 'otherBand');
    expect(label).toBe('Swap 6 B1 for A1: 14 of 14');
    expect(linesAt({ ...at, show }).map(({ name }) => name)).toEqual(linesAt(at).map(({ name }) => name));
    expect(leavesOn(show, at.today.gear[1].id, NOW)).toEqual({});
  });

  test('B1 in Chicago is blamed on the service areas', async () => {
    const at = planned(venues.Chicago, await gearOf(`${B1}:2`));
    expect(reviewAt(at).state).toBe('0 of 2 tuned · 2 need a choice');
    expect(reviewAt(at).groups[0].shortfall.text).toMatch(
      /^Nothing is allowed .* inside a TV station’s area/,
    );
    expect(reviewAt({ ...at, show: optionsAt(at).pop().show }).state).toMatch(/^2 of 2 inside TV areas/);
  });

  test('where the maker has no allowed band, another maker’s is offered, and low power is called so', async () => {
    const at = planned(await venueAt('Brooklyn'), await gearOf(`${A1}:3,${B1}:2`));
    const [swap, inside] = optionsAt(at);
    expect(swap).toMatchObject({
      label: 'Swap 3 Lectro A1 and 2 Lectro B1 for Axient Digital K54: 5 of 5',
      detail: 'Rent or borrow Shure Axient Digital K54.',
      reaches: [{ text: '5 at low power', tone: 'fair' }],
    });
    expectSound({ ...at, show: swap.show });
    expect(inside.kind).toBe('insideContours');
  });

  test('a reason is said once, however many groups share it', async () => {
    const closed = reviewAt(planned(venues.Chicago, await gearOf(`${A1}:2,${B1}:2`)));
    expect(closed.groups.map(({ shared }) => shared.text)).toEqual(['Nothing allowed', 'Nothing allowed']);
    expect(planMessage(closed).match(/.*inside a TV station’s area.*/g)).toEqual([
      'Every channel of Lectro A1 and Lectro B1 is inside a TV station’s area, or barred.',
    ]);
    const crowded = reviewAt(planned(venues.Nashville, await gearOf('shure-blx-h9:6,shure-blx-h9:6')));
    expect(planMessage(crowded).match(/No frequency for|No factory group/g)).toEqual([
      'No frequency for',
      'No factory group',
      'No frequency for',
    ]);
  });

  test('going inside at a new venue keeps what the units are tuned to', async () => {
    const [gear, indoors] = [await gearOf(`${A1}:4,${B1}:4`), { surroundings: 'indoors' }];
    const last = planned({ ...venues.Chicago, ...indoors }, gear, { insideContours: true });
    const arrivals = last.show.stops[0].frequenciesKhz;
    const at = planned(await venueAt('Evanston, IL', indoors), gear, { arrivals });
    expect(reviewAt({ ...at, show: optionsAt(at).pop().show }).retunes).toBe('Keep all 8');
  });

  test('only what fits nowhere else goes inside', async () => {
    const at = planned(venues.stage, await gearOf(`${A1}:4,${B1}:4`));
    const inside = after(at, changeChoices, { choices: { ...NO_CHOICES, insideContours: true } });
    expect(khzAt(inside).slice(0, 4)).toEqual(khzAt(at).slice(0, 4));
    expect(reviewAt(inside).tally).toMatchObject({ tuned: 8, inside: 4 });
  });

  test('taking a trial back gives the earlier frequencies', async () => {
    const at = planned(venues.stage, await lavs(20));
    const tight = after(at, changeChoices, {
      choices: { ...NO_CHOICES, tightGearIds: [at.today.gear[0].id] },
    });
    expect(khzAt(tight)).not.toEqual(khzAt(at));
    expect(khzAt(after(tight, changeChoices, { choices: NO_CHOICES }))).toEqual(khzAt(at));
  });
});

describe('Mark bad', () => {
  test('takes a spare, whose name is never used again, and the mark can be removed', async () => {
    const at = planned(venues.Moab, await lavs(8));
    const { show, needsAsking } = replacing(at, linesAt(at)[0]);
    const swapped = { ...at, show };
    expect([khzAt(swapped)[0], needsAsking]).toEqual([sparesAt(at)[0].tuning.frequencyKhz, false]);
    expect(sparesAt(swapped).map(({ name }) => name)).toEqual(['Lav spare 2', 'Lav spare 3']);
    expect(sparesAt(swapped)[0]).toEqual(sparesAt(at)[1]);
    expect(after(swapped, removeBadMark, khzAt(at)[0]).show.stops[0].badKhz).toEqual([]);
  });

  test('finds a move for every unit of a full bag, and asks when others must retune', async () => {
    const at = planned(venues.stage, await lavs(14));
    for (const line of linesAt(at)) {
      const { show, moves, needsAsking } = replacing(at, line);
      expect(reviewAt({ ...at, show }).tally).toMatchObject({ tuned: 14, unsafe: 0 });
      expect(needsAsking || moves.length === 1).toBe(true);
    }
  });

  test('where every move costs reach, it retunes a few and not the whole bag', async () => {
    const first = planned(venues.Burbank, await gearOf(`${A1}:8,${B1}:6`));
    const at = { ...first, show: optionsAt(first)[0].show };
    for (const line of linesAt(at).slice(0, 2)) {
      const { show, moves, drawback } = replacing(at, line);
      expect(reviewAt({ ...at, show }).tally).toMatchObject({ tuned: 14, unsafe: 0 });
      expect(moves.length).toBeLessThanOrEqual(3);
      expect(drawback).toMatch(/would have/);
    }
  });

  test('takes another group’s lawful spare before going inside a service area', async () => {
    const at = planned(
      venues.Nashville,
      await gearOf(`shure-ulx-d-g50:5,shure-qlx-d-g50:4,lectrosonics-single-block-block-21:2`),
      { insideContours: true },
    );
    expect(sparesAt(at).some(({ tuning }) => tuning.permission === 'allowed')).toBe(true);
    for (const line of linesAt(at).slice(0, 9)) {
      expect(reviewAt({ ...at, show: replacing(at, line).show }).tally).toMatchObject({
        tuned: 11,
        inside: 2,
      });
    }
  });

  test('says so first when the replacement is worse', async () => {
    let at = planned(venues.Burbank, await lavs(1));
    let replacement;
    while (!(replacement = replacing(at, linesAt(at)[0])).needsAsking) {
      at = { ...at, show: replacement.show };
      expect(linesAt(at)[0].tuning.reach).toBe('half');
    }
    expect(replacement.drawback).toBe('Lav 1 would have short reach, not half reach.');
  });
});

describe('a typed frequency', () => {
  test.each([
    ['518.2', 518_200],
    ['518,225 MHz', 518_225],
    ['518225', 518_225],
    ['518', 518_000],
    ['5', null],
    ['518.2251', null],
    ['x', null],
  ])('%s reads as %s kHz', (text, khz) => expect(readFrequency(text)).toBe(khz));

  test('is refused when barred or off the grid, and the nearest good one is offered', async () => {
    const at = planned(venues.stage, await lavs(3));
    const { id } = linesAt(at)[0];
    for (const [khz, words] of [
      [487_000, /public safety/],
      [488_050, /public safety/],
      [502_010, /25 kHz steps/],
      [560_000, /Outside/],
    ]) {
      const { refused, tuning, nearestKhz } = checkFrequency(at, id, khz);
      expect([refused, tuning.problem.text]).toEqual([true, expect.stringMatching(words)]);
      expect(() => after(at, setFrequency, id, khz)).toThrow(words);
      expectSound(after(at, setFrequency, id, nearestKhz));
    }
    expect(checkFrequency(at, id, 504_010).nearestKhz).toBe(504_000);
  });

  test('shows what it clashes with, is locked, and moves nobody', async () => {
    const at = planned(venues.stage, await lavs(3));
    const [{ id }, neighbour] = linesAt(at);
    const khz = neighbour.tuning.frequencyKhz + 100;
    expect(checkFrequency(at, id, khz).clashes[0]).toMatch(/Lav 2 .* and Lav 1 .* 100 kHz apart/);
    const typed = after(at, setFrequency, id, khz);
    expect(retuned(at, typed)).toEqual(['Lav 1']);
    expect(reviewAt(typed)).toMatchObject({ repair: { moving: ['Lav 2'] }, clashes: [{ name: 'Lav 1' }] });
    expect(checkFrequency(at, id, 504_000)).toMatchObject({
      clashes: [],
      nearestKhz: null,
      tuning: { reach: 'full', problem: null },
    });
  });
});

describe('other crews', () => {
  test('our own list is known for ours, and a stranger on our frequency is not', async () => {
    const at = planned(venues.Boise, await lavs(6));
    const ours = [...linesAt(at), ...sparesAt(at)].map(({ tuning }) => otherOn(tuning.frequencyKhz));
    expect(previewOthers(at, ours).filter(({ isOurs }) => !isOurs)).toEqual([]);
    expect(
      previewOthers(at, [{ ...ours[0], name: 'Host' }, otherOn(600_000)]).map(({ isOurs }) => isOurs),
    ).toEqual([false, false]);
  });

  test('clashes are told by the transmitter that causes them, worst first', async () => {
    const at = planned(venues.Moab, await lavs(10));
    const khz = khzAt(at).sort((a, b) => a - b);
    const guests = [otherOn(2 * khz[9] - khz[0], { name: 'Far' }), otherOn(khz[3] + 50, { name: 'Near' })];
    const { clashes, moving } = impactOf(at, guests);
    expect(clashes.map(({ name }) => name)).toEqual(['Near', 'Far']);
    expect(clashes[0].summary).toMatch(/^Too close to Lav \d+\./);
    expect(moving).toEqual(reviewAt(after(at, addOthers, guests)).repair.moving);
  });

  test('too many in our own zone are refused, and the same in another are taken', async () => {
    const at = planned(venues.Boise, await lavs(1));
    const list = (zone) => Array.from({ length: 101 }, (_, i) => otherOn(500_000 + 500 * i, { zone }));
    expect(() => after(at, addOthers, list('Main'))).toThrow('the limit is 100');
    expect(after(at, addOthers, list('Hall')).show.stops[0].others).toHaveLength(101);
  });
});

test('a new venue keeps what it can, and shows old and new until each is ticked', async () => {
  const gear = await gearOf(`${A1}:3,${B1}:3`);
  const yesterday = planned({ ...venues.Boise, surroundings: 'indoors' }, gear);
  const at = planned(venues.stage, gear, {
    insideContours: true,
    arrivals: yesterday.show.stops[0].frequenciesKhz,
  });
  expect(reviewAt(at).retunes).toBe('Keep 3, retune 3');
  const moved = linesAt(at)[5];
  expect([moved.fromKhz, moved.dialled]).toEqual([khzAt(yesterday)[5], false]);
  expect(linesAt(after(at, setDialled, moved.id, true))[5].dialled).toBe(true);
});

test('each change raises the revision, undoing it and editing the gear too, and a tick does not', async () => {
  const at = planned(venues.Moab, await lavs(2));
  const [{ id }] = linesAt(at);
  const soon = '2027-01-07T12:00:00.000Z';
  const locked = revised(at.show, setLocked(at, id, true), soon);
  expect([locked.revision, locked.revisedAt, revised(locked, at.show, soon).revision]).toEqual([2, soon, 3]);
  expect(revised(at.show, setDialled(at, id, true), soon).revision).toBe(1);
  const { gear } = later(at, { gear: [{ ...at.today.gear[0], editedAt: soon }] }).today;
  expect(withGearEdits(withGearEdits(at.show, gear), gear).revision).toBe(2);
});
