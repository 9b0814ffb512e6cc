import { saveAct } from '@/core/plan/festival/acts';
import { unitsFor } from '@/core/plan/shows';
import { gearOf, marked, surveyed, venueAt } from './advisories';
import { after, stopAt } from './plan';

export const FIVE_CHANNELS = [15, 17, 20, 22, 24];
const STAGES = ['Main', 'Tent', 'Club'];
const [AXIENT, PSM] = ['shure-axient-digital-g57', 'shure-psm1000-g10'];

/** An empty stretch of Nevada, with every other channel marked busy. */
export async function venueWith(channels) {
  const rest = Array.from({ length: 45 }, (_, index) => index + 7).filter((each) => !channels.includes(each));
  return surveyed(await venueAt({ lat: 41.2, lon: -119.2 }), { marks: marked('busy', ...rest) });
}

/** An act with its gear, whose units arrive on these frequencies in turn. */
export function guest(name, gear, { zone = 'Main', set = null, arrivesKhz = [] } = {}) {
  const waiting = [...arrivesKhz];
  const kits = gear.map((item) => ({
    item: { ...item, id: `${name} ${item.id}` },
    arrivesKhz: Object.fromEntries(waiting.splice(0, item.quantity).map((khz, index) => [index + 1, khz])),
  }));
  return { act: { id: name, name, zone, set }, kits };
}

export const withGuest = (at, { act, kits }) => after(at, saveAct, act, kits);

/** Three stages with ten house units each, and 18 acts of nine whose sets overlap those on the other stages. */
export async function festival() {
  const kitWith = (mics) => gearOf(`${AXIENT}:${mics},${PSM}:4`);
  const [gear, units, guests] = [[], [], []];
  for (const [stage, zone] of STAGES.entries()) {
    const own = (await kitWith(6)).map((item) => ({
      ...item,
      id: `${zone} ${item.id}`,
      nickname: `${zone} ${item.kind}`,
    }));
    gear.push(...own);
    units.push(...unitsFor(own, { zone, actId: null }));
    for (let turn = 0; turn < 6; turn++) {
      const fromMinute = 14 * 60 + turn * 90 + stage * 30;
      const arrivesKhz = Array.from(
        { length: 9 },
        (_, unit) => 470_500 + (((guests.length * 9 + unit) * 937) % 2800) * 25,
      );
      const fields = { zone, set: { fromMinute, toMinute: fromMinute + 60 }, arrivesKhz };
      guests.push(guest(`${zone} act ${turn + 1}`, await kitWith(5), fields));
    }
  }
  const start = stopAt(await venueWith(FIVE_CHANNELS), gear);
  const house = { ...start, show: { ...start.show, zones: STAGES, units } };
  const itemsOf = ({ kits }) => kits.map(({ item }) => item);
  const show = {
    ...house.show,
    acts: guests.map(({ act }) => act),
    ownGear: guests.flatMap(itemsOf),
    units: [
      ...units,
      ...guests.flatMap((each) => unitsFor(itemsOf(each), { zone: each.act.zone, actId: each.act.id })),
    ],
  };
  return { house, guests, whole: { ...house, show } };
}
