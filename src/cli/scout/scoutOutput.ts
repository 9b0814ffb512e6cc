import {
  BEST_COUNT,
  bestFor,
  rankedForAny,
  tunesVhf,
  whyNoBest,
  type GearAdvice,
} from '@/core/outlook/gearOutlook';
import { basisOf, type Outlook } from '@/core/outlook/outlook';
import type { RankedChannel } from '@/core/advisory/ranking';
import type { ChannelRow } from '@/core/outlook/rows';
import { powerLimitText, usablePieces } from '@/core/regions/usableSpectrum';
import * as wording from '@/core/outlook/cautions';
import { formatCoordinates, formatDate, formatFrequency, formatRanges } from '@/core/base/format';
import { coverage } from '@/core/gear/coverage';
import { distinctBlocks } from '@/core/gear/distinctBlocks';
import type { Plan } from '@/core/plan/plan';
import { planLeftovers, planNotes, planRows } from '@/core/plan/planRows';
import { channelRangeKhz, isAboveTv } from '@/core/regions/channels';
import { table } from '../output';

interface ScoutResult {
  outlook: Outlook;
  advice: GearAdvice[];
  plan: Plan | null;
  now: Date;
}

function planJson(plan: Plan): object {
  const idOf = (nickname: string): string =>
    plan.gear.find((item) => item.nickname === nickname)?.catalogBlockId ?? nickname;
  const rows = planRows(plan).map((row) => ({ ...row, group: idOf(row.group) }));
  return {
    assignments: rows.filter(({ spare }) => !spare),
    unplaced: planLeftovers(plan).map(({ name, group, text }) => ({
      name,
      group: idOf(group),
      reason: text,
    })),
    spares: rows.filter(({ spare }) => spare),
    notes: planNotes(plan),
  };
}

export function scoutJson({ outlook, advice, plan, now }: ScoutResult): object {
  const { id, name, place, createdAt, dataSnapshot, radiusKm, transmitters, borders } = outlook.advisory;
  const ranked = rankedForAny(advice, outlook);
  return {
    ...{ id, name, place, createdAt, dataSnapshot, radiusKm, borders },
    estimate: outlook.estimate,
    channels: outlook.rows,
    vhfChannels: outlook.vhfRows,
    transmitters,
    best: ranked.map(({ channel }) => channel),
    verdicts: ranked,
    gear: advice.map((each) => ({
      id: each.item.catalogBlockId,
      best: bestFor(each).map(({ channel }) => channel),
      note: bestFor(each).length === 0 ? whyNoBest(each) : each.legalStatus,
      fallbacks: each.fallbacks,
    })),
    cautions: wording.cautionsOf(outlook, now),
    ...(plan && { plan: planJson(plan) }),
  };
}

function bestTable(best: RankedChannel[]): string {
  const rows = best.map(({ channel, terrainRating, worstCaseRating, verdict }) => [
    channel,
    formatRanges([channelRangeKhz(channel)]),
    terrainRating,
    worstCaseRating,
    verdict,
  ]);
  return table(['Channel', 'Range', 'Terrain', 'Worst case', 'Verdict'], rows);
}

function gearText(advice: GearAdvice): string {
  const best = bestFor(advice);
  return [
    `${advice.item.nickname} × ${advice.item.quantity}`,
    best.length > 0 ? bestTable(best) : whyNoBest(advice),
    ...wording.alternativesOf(advice).map((line) => `Also legal: ${line}`),
  ].join('\n');
}

function channelTable(rows: ChannelRow[], advice: GearAdvice[]): string {
  const blocks = distinctBlocks(advice.map(({ item }) => item));
  const lines = rows.map(({ channel, freqLowMHz, freqHighMHz, rating, reason, usableKhz, measurement }) => {
    const chips = blocks.flatMap(({ label, block }) => {
      const covers = coverage(block, usableKhz);
      return covers === 'none' ? [] : `${label}${covers === 'partial' ? ' (partial)' : ''}`;
    });
    const pieces = isAboveTv(channel) ? usablePieces(channel).map(wording.describePiece) : [];
    const why = [reason, ...pieces, ...(measurement ? [`Scan: ${measurement}`] : [])].join('. ');
    return [
      channel,
      `${freqLowMHz}–${freqHighMHz}`,
      rating,
      ...(blocks.length > 0 ? [chips.join(', ')] : []),
      why,
    ];
  });
  return table(['Channel', 'MHz', 'Rating', ...(blocks.length > 0 ? ['Gear'] : []), 'Reason'], lines);
}

function planText(plan: Plan): string {
  const rows = planRows(plan).map(({ name, frequencyKhz, switchCode, channel, verdict }) => [
    name,
    formatFrequency(frequencyKhz),
    switchCode ?? '',
    channel ?? '',
    verdict,
  ]);
  return [
    'Plan',
    ...(rows.length > 0 ? [table(['Unit', 'MHz', 'Switches', 'Channel', 'Verdict'], rows)] : []),
    ...planLeftovers(plan).map(({ name, text }) => `${name}: ${text}`),
    ...planNotes(plan),
  ].join('\n');
}

export function scoutText({ outlook, advice, plan, now }: ScoutResult): string {
  const { place, dataSnapshot } = outlook.advisory;
  const { title, detail, isFull } = wording.headlineFor(outlook, advice);
  return [
    `${[...new Set([place.label, formatCoordinates(place)])].join(' · ')}\nRated by ${basisOf(outlook)}, from FCC data of ${formatDate(dataSnapshot)}`,
    `${title}. ${detail}`,
    ...(advice.length > 0 ? advice.map(gearText) : [bestTable(outlook.ranked.slice(0, BEST_COUNT))]),
    isFull && wording.CONTOUR_EXCEPTIONS,
    plan && planText(plan),
    channelTable(outlook.rows, advice),
    tunesVhf(advice) && `${wording.VHF_CAVEAT}\n${channelTable(outlook.vhfRows, advice)}`,
    [
      ...wording.cautionsOf(outlook, now),
      wording.WHY_ESTIMATES_DIFFER,
      powerLimitText(outlook.viewpoint.licensed),
      wording.DISCLAIMER,
    ].join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
