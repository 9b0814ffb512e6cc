import { saveAct } from '@/core/plan/festival/acts';
import { marked, surveyed, venueAt } from './advisories';
import { after } from './plan';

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
