import fc from 'fast-check';
import { fixture } from '../../../../../tests/support/fixtures';
import { castOf } from '../../../plan/groups';
import { showSchema } from '../../../plan/show';
import { planSchema, upgradedGearSchema, upgradePlans } from './upgradePlans';

const { gear: oldGear, jobs } = JSON.parse(String(fixture('backup-v1.json')));
const oldPlan = jobs.find(({ plan }) => plan).plan;
const WIDE = { spacingKhz: 900, im3TwoKhz: 100, im3ThreeKhz: 0, im5TwoKhz: 0 };

/** A plan's copy of an item, perhaps since edited, and the names of its units. */
const copyOf = (item) =>
  fc
    .record({
      edit: fc.constantFrom(
        {},
        {},
        {},
        { nickname: `Old ${item.nickname}` },
        { profile: WIDE },
        { block: { ...item.block, rangesKhz: [[500_000, 520_000]] } },
      ),
      names: fc.array(fc.constantFrom(null, null, 'Anna', 'Ben'), { minLength: 1, maxLength: 4 }),
    })
    .map(({ edit, names }) => {
      const copy = { ...item, ...edit, quantity: names.length };
      const units = names.map((name, index) => ({
        id: `${item.id}:${index + 1}`,
        gearId: item.id,
        locked: name === 'Ben',
        name: [name, copy.nickname, index + 1].filter(Boolean).join(' '),
        tuning: { frequencyKhz: 500_000 + 1000 * index + 25 * oldGear.indexOf(item) },
      }));
      return { copy, units };
    });

const plans = fc.array(
  fc.record({ day: fc.integer({ min: 1, max: 3 }), copies: fc.tuple(...oldGear.map(copyOf)) }),
  { maxLength: 5 },
);

test('however plans and gear disagree, each show has its plan’s units, in whatever order the plans come', () => {
  fc.assert(
    fc.property(plans, fc.subarray(oldGear), (drawn, owned) => {
      const venues = drawn.map(({ day, copies }, index) => ({
        id: `${index}0000000-0000-4000-8000-00000000000${index}`,
        name: `Venue ${index}`,
        plan: planSchema.parse({
          ...oldPlan,
          createdAt: `2027-01-0${day}T00:00:00.000Z`,
          gear: copies.map(({ copy }) => copy),
          units: copies.flatMap(({ units }) => units),
        }),
      }));
      const items = owned.map((item) => upgradedGearSchema.parse(item));
      const { gear, shows } = upgradePlans(items, venues);
      expect(upgradePlans(items, [...venues].reverse())).toEqual({ gear, shows });
      expect(gear.map((item) => ({ ...item, units: [] }))).toEqual(items);
      for (const { id, plan } of venues) {
        const show = showSchema.parse(shows.find(({ stops }) => stops[0].venueId === id));
        const [stop] = show.stops;
        const described = ({ nickname, block, profile }) => ({ nickname, block, profile });
        const shown = castOf({ show, today: { gear }, stopId: stop.id }).groups.flatMap(({ item, units }) =>
          units.map((unit) => [
            unit.name,
            stop.frequenciesKhz[unit.id],
            stop.lockedIds.includes(unit.id),
            described(item),
          ]),
        );
        expect(shown).toEqual(
          plan.units.map(({ name, tuning, locked, gearId }) => [
            name,
            tuning.frequencyKhz,
            locked,
            described(plan.gear.find((item) => item.id === gearId)),
          ]),
        );
      }
    }),
    { seed: 11, numRuns: 80 },
  );
});
