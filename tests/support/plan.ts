import { outlookOf } from '@/core/advisory/outlook';
import { runAdvisory } from '@/core/advisory/runAdvisory';
import { DEFAULT_PROFILES } from '@/core/solver/defaultProfiles';
import { profileOf } from '@/core/gear/profiles';
import { makePlan } from '@/core/plan/makePlan';
import { planSchema } from '@/core/plan/plan';
import { finish } from '@/core/base/steps';
import { EMPTY_SURVEY } from '@/core/survey/survey';
import { bruteForceConflicts } from './coordination';
import { realData } from './data';

export const NOW = '2027-01-06T09:00:00.000Z';

export const advisoryAt = (place) => runAdvisory(realData, place, { id: place.label, createdAt: NOW });

export const view = (advisory, { survey = {}, ...viewpoint } = {}) =>
  outlookOf(
    advisory,
    { ...EMPTY_SURVEY, ...survey },
    { model: 'worstCase', indoors: false, licensed: false, units: 'km', ...viewpoint },
  );

export const planFor = (outlooks, gear, fields = {}) =>
  finish(makePlan({ outlooks: [outlooks].flat(), gear, insideContours: false, createdAt: NOW, ...fields }));

/** The legal ranges, written out here so that they owe nothing to the planner's tables. */
const openKhz = (licensed) => [
  [174_000, 216_000],
  [470_000, 608_000],
  [614_000, 616_000],
  ...(licensed ? [[653_000, 657_000]] : []),
  [657_000, 663_000],
];

function faultsOf({ frequencyKhz: khz, grade }, { block }, plan, outlook) {
  const within = ([low, high]) => khz >= low + 250 && khz <= high - 250;
  const channel =
    khz < 470_000 ? 7 + Math.floor((khz - 174_000) / 6000) : 14 + Math.floor((khz - 470_000) / 6000);
  const fromEdgeKhz = (khz - (channel < 14 ? 174_000 : 470_000)) % 6000;
  const row = [...outlook.vhfRows, ...outlook.rows].find((each) => each.channel === channel);
  const range = block.rangesKhz.find(within);
  const near = (otherKhz, reachKhz) => Math.abs(otherKhz - khz) < reachKhz;
  const vhfAvoid =
    channel < 14 && outlook.rankedVhf.find((each) => each.channel === channel)?.rating === 'Avoid';
  const isInside = channel <= 36 && (Boolean(row.insideContourOf) || vhfAvoid);
  const checks = {
    'not tunable': !range || (khz - range[0]) % block.stepKhz !== 0,
    'an envelope outside the UHF TV band': block.extent === 'envelope' && !within([470_000, 608_000]),
    'off the 25 kHz grid': khz % 25 !== 0,
    'outside the open bands': !openKhz(outlook.viewpoint.licensed).some(within),
    'near a channel edge': fromEdgeKhz < 250 || fromEdgeKhz > 5750,
    'restricted or busy': row.offLimits || row.evidence?.state === 'busy',
    'inside a contour unasked or unmarked': isInside && !(plan.insideContours && grade === 'inside'),
    'marked bad': plan.badKhz.includes(khz),
    'on a scanned signal': outlook.findings.carriers.some((each) =>
      near(each.frequencyKhz, each.widthKhz / 2 + 250),
    ),
    'on someone else': plan.others.some((other) => near(other.frequencyKhz, 400)),
  };
  return Object.keys(checks).flatMap((fault) => (checks[fault] ? `${khz}: ${fault}` : []));
}

/** Every frequency, spares too, is tunable, legal at each location and free of conflicts, and the plan can be stored. */
export function expectSound(plan, outlooks) {
  const held = [...plan.units, ...plan.spares]
    .filter(({ tuning }) => tuning)
    .map(({ gearId, tuning }) => ({ tuning, item: plan.gear.find(({ id }) => id === gearId) }));
  const faults = [outlooks]
    .flat()
    .flatMap((outlook) => held.flatMap(({ tuning, item }) => faultsOf(tuning, item, plan, outlook)));
  expect(faults).toEqual([]);
  const carriers = [
    ...held.map(({ tuning, item }) => ({
      frequencyKhz: tuning.frequencyKhz,
      profile: profileOf(item).profile,
    })),
    ...plan.others
      .filter(({ distant }) => !distant)
      .map((other) => ({ ...other, profile: DEFAULT_PROFILES.analogueMic })),
  ];
  const isOurs = ({ victim, sources }) => Math.min(victim, ...sources) < held.length;
  expect(bruteForceConflicts(carriers).filter(isOurs)).toEqual([]);
  expect(plan.units.filter(({ tuning, shortfall }) => Boolean(tuning) === Boolean(shortfall))).toEqual([]);
  expect(planSchema.parse(JSON.parse(JSON.stringify(plan)))).toEqual(plan);
}
