import { finish } from '@/core/base/steps';
import { presetTableOf } from '@/core/gear/presets';
import { planStop } from '@/core/plan/planStop';
import { reviewOf } from '@/core/plan/review/review';
import { NO_CHOICES, showSchema } from '@/core/plan/show';
import { newShow, newStop, placeOfStop } from '@/core/plan/shows';
import { DEFAULT_PROFILES } from '@/core/solver/defaultProfiles';
import { NOW, rowOf, view } from './advisories';
import { bruteForceConflicts } from './coordination';

/** A show of one stop, not yet planned. */
export function stopAt(venue, gear, { licensed = false, arrivals = {}, ...choices } = {}) {
  const stop = { ...newStop('stop', placeOfStop(venue)), choices: { ...NO_CHOICES, ...choices } };
  const show = newShow({ id: `show-${venue.id}`, createdAt: NOW, stops: [stop], gear, arrivals });
  return { show, today: { venues: [venue], gear, licensed }, stopId: stop.id };
}

/** Runs a change to its end, whether or not it takes steps. */
export function after(at, change, ...rest) {
  const result = change(at, ...rest);
  return { ...at, show: result.next ? finish(result) : result };
}

export const planned = (venue, gear, options = {}) => after(stopAt(venue, gear, options), planStop);

/** The same show, with its venue, the gear or the licence changed. */
export const later = (at, { venue = {}, ...today }) => ({
  ...at,
  today: {
    ...at.today,
    ...today,
    venues: at.today.venues.map((each, index) => (index === 0 ? { ...each, ...venue } : each)),
  },
});

export const reviewAt = ({ show, today, stopId }) =>
  reviewOf(show, today).stops.find(({ stop }) => stop.id === stopId);
export const linesAt = (at) => reviewAt(at).groups.flatMap(({ lines }) => lines);
export const sparesAt = (at) => reviewAt(at).groups.flatMap(({ spares }) => spares);
export const khzAt = (at) => linesAt(at).map(({ tuning }) => tuning?.frequencyKhz);

export function retuned(before, now) {
  const oldKhz = new Map(linesAt(before).map(({ id, tuning }) => [id, tuning?.frequencyKhz]));
  return linesAt(now).flatMap(({ id, name, tuning }) =>
    tuning?.frequencyKhz === oldKhz.get(id) ? [] : name,
  );
}

export const otherOn = (frequencyKhz, fields = {}) => ({
  name: null,
  frequencyKhz,
  zone: 'Main',
  actId: null,
  profile: null,
  backup: false,
  ...fields,
});

/** The legal ranges, written out here so that they owe nothing to the planner's tables. */
const openKhz = (licensed) => [
  [174_000, 216_000],
  [470_000, 608_000],
  [614_000, 616_000],
  ...(licensed ? [[653_000, 657_000]] : []),
  [657_000, 663_000],
];

function faultsOf({ frequencyKhz: khz, permission }, item, stop, outlook) {
  const { block } = item;
  const within = ([low, high]) => khz >= low + 250 && khz <= high - 250;
  const channel =
    khz < 470_000 ? 7 + Math.floor((khz - 174_000) / 6000) : 14 + Math.floor((khz - 470_000) / 6000);
  const fromEdgeKhz = (khz - (channel < 14 ? 174_000 : 470_000)) % 6000;
  const row = rowOf(outlook, channel);
  const range = block.rangesKhz.find(within);
  const presets = presetTableOf(item)?.groups.flat();
  const near = (otherKhz, reachKhz) => Math.abs(otherKhz - khz) < reachKhz;
  const checks = {
    'not tunable': presets
      ? presets.every(({ frequencyKhz }) => frequencyKhz !== khz)
      : !range || (khz - range[0]) % block.stepKhz !== 0,
    'an envelope outside the UHF TV band': block.extent === 'envelope' && !within([470_000, 608_000]),
    'off the 25 kHz grid': khz % 25 !== 0,
    'outside the open bands': !openKhz(outlook.viewpoint.licensed).some(within),
    'near a channel edge': fromEdgeKhz < 250 || fromEdgeKhz > 5750,
    'barred or busy': row.permission === 'barred' || row.busy,
    'inside a service area unasked or unmarked':
      row.permission === 'inside' && !(stop.choices.insideContours && permission === 'inside'),
    'marked bad': stop.badKhz.includes(khz),
    'on a scanned signal': outlook.findings.carriers.some((each) =>
      near(each.frequencyKhz, each.widthKhz / 2 + 250),
    ),
    'on someone else': stop.others.some((other) => near(other.frequencyKhz, 400)),
  };
  return Object.keys(checks).flatMap((fault) => (checks[fault] ? `${khz}: ${fault}` : []));
}

/** Every frequency of a stop with one zone, spares too, is tunable, legal and free of conflicts, and the show can be stored. */
export function expectSound(at) {
  const { groups, stop, venue, tally } = reviewAt(at);
  const outlook = view(venue, { licensed: at.today.licensed });
  const held = groups.flatMap(({ lines, spares, item, profile }) =>
    [...lines, ...spares].flatMap(({ tuning }) => (tuning ? { ...tuning, item, profile } : [])),
  );
  expect(held.flatMap((tuning) => faultsOf(tuning, tuning.item, stop, outlook))).toEqual([]);
  const beside = stop.others.filter(({ zone, backup }) => zone === 'Main' && !backup);
  const carriers = [...held, ...beside].map(({ frequencyKhz, profile }) => ({
    frequencyKhz,
    profile: profile ?? DEFAULT_PROFILES.analogueMic,
  }));
  const factoryGroupOf = (index) =>
    held[index]?.preset && `${held[index].item.catalogBlockId} ${held[index].preset.group}`;
  const counts = ({ victim, sources }) =>
    Math.min(victim, ...sources) < held.length &&
    !sources.every((index) => factoryGroupOf(index) && factoryGroupOf(index) === factoryGroupOf(victim));
  expect(bruteForceConflicts(carriers).filter(counts)).toEqual([]);
  expect(tally.unsafe).toBe(0);
  expect(showSchema.parse(JSON.parse(JSON.stringify(at.show)))).toEqual(at.show);
}
