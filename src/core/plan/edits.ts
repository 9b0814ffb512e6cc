// Changes to a plan that need no search.
import { InputError } from '../base/errors';
import { countOf } from '../base/format';
import type { GearItem } from '../gear/gearItem';
import { unitNameSchema, type OtherFrequency, type Plan, type PlanUnit, type Tuning } from './plan';

const MAX_UNITS = 1000;
const MAX_OTHERS = 300;
/** Their products grow with the cube of this, and past it leave no frequency free. */
const MAX_NEARBY_OTHERS = 60;

export function withUnit(plan: Plan, id: string, changes: Partial<PlanUnit>): Plan {
  return { ...plan, units: plan.units.map((unit) => (unit.id === id ? { ...unit, ...changes } : unit)) };
}

/** Changes every tuning, of units and spares alike. */
export function withTunings(plan: Plan, change: (tuning: Tuning) => Tuning): Plan {
  return {
    ...plan,
    units: plan.units.map((unit) => ({ ...unit, tuning: unit.tuning && change(unit.tuning) })),
    spares: plan.spares.map((spare) => ({ ...spare, tuning: change(spare.tuning) })),
  };
}

export function withItem(gear: readonly GearItem[], changed: GearItem): GearItem[] {
  return gear.map((item) => (item.id === changed.id ? changed : item));
}

export function renameUnit(plan: Plan, id: string, text: string): Plan {
  const { data: name, error } = unitNameSchema.safeParse(text);
  if (error) throw new InputError(error.issues[0].message);
  if (plan.units.some((unit) => unit.id !== id && unit.name === name)) {
    throw new InputError('Another unit has this name');
  }
  return withUnit(plan, id, { name });
}

/** Adds other people's frequencies. One that is listed already is replaced. No unit moves. */
export function addOthers(plan: Plan, added: readonly OtherFrequency[]): Plan {
  const others = [
    ...new Map([...plan.others, ...added].map((other) => [other.frequencyKhz, other])).values(),
  ];
  const nearbyCount = others.filter(({ distant }) => !distant).length;
  if (others.length > MAX_OTHERS) {
    throw new InputError(`That makes ${others.length} frequencies, and the limit is ${MAX_OTHERS}.`);
  }
  if (nearbyCount > MAX_NEARBY_OTHERS) {
    throw new InputError(
      `That makes ${nearbyCount} nearby frequencies, and the limit is ${MAX_NEARBY_OTHERS}. Add the rest as far away.`,
    );
  }
  return { ...plan, others: others.sort((a, b) => a.frequencyKhz - b.frequencyKhz) };
}

/** Whether a frequency that suits one version of an item is sure to be tunable and legal for the other. */
export function tunesAlike(a: GearItem, b: GearItem): boolean {
  const key = ({ block, usCompliant }: GearItem): string =>
    [block.rangesKhz, block.stepKhz, block.extent, usCompliant].join();
  return key(a) === key(b);
}

/** Sets the gear of the job. Units keep their names, and their frequencies unless what they tune has changed. */
export function withGear(plan: Plan, gear: GearItem[]): Plan {
  const total = gear.reduce((sum, { quantity }) => sum + quantity, 0);
  if (total > MAX_UNITS) {
    throw new InputError(
      `The gear has ${countOf(total, 'unit')}, and a plan holds ${MAX_UNITS}. Choose less gear.`,
    );
  }
  const unchanged = gear.filter((item) =>
    plan.gear.some((old) => old.id === item.id && tunesAlike(old, item)),
  );
  const keepsTuning = (gearId: string): boolean => unchanged.some(({ id }) => id === gearId);
  const oldUnits = new Map(plan.units.map((unit) => [unit.id, unit]));
  const names = new Set(plan.units.map(({ name }) => name));
  const unusedName = (nickname: string, from: number): string => {
    // After a name such as Block 21, a bare number would read as part of it.
    const stem = `${nickname} ${/\d$/.test(nickname) ? '#' : ''}`;
    let number = from;
    while (names.has(stem + number)) number++;
    names.add(stem + number);
    return stem + number;
  };
  const units = gear.flatMap(({ id: gearId, nickname, quantity }) =>
    Array.from({ length: quantity }, (_, index): PlanUnit => {
      const id = `${gearId}:${index + 1}`;
      const old = oldUnits.get(id);
      if (old && keepsTuning(gearId)) return old;
      const name = old?.name ?? unusedName(nickname, index + 1);
      return { id, gearId, name, tuning: null, locked: false, shortfall: null, suggested: [] };
    }),
  );
  return { ...plan, gear, units, spares: plan.spares.filter(({ gearId }) => keepsTuning(gearId)) };
}
