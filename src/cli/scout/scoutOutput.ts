import { SURROUNDINGS_NAMES } from '@/core/advisory/venue';
import { formatCoordinates, formatDate, listOf } from '@/core/base/format';
import { groupsOf, unique } from '@/core/base/lists';
import { coverage } from '@/core/gear/coverage';
import { distinctBlocks } from '@/core/gear/distinctBlocks';
import { cautionsOf, DISCLAIMER, VHF_CAVEAT } from '@/core/outlook/cautions';
import { fallbacksOf } from '@/core/outlook/fallbacks';
import { describePiece, type GearOutlook } from '@/core/outlook/gearOutlook';
import { tunesVhf, type Outlook } from '@/core/outlook/outlook';
import { verdictOf } from '@/core/outlook/prospects';
import { foldedRuns, type ChannelRow } from '@/core/outlook/rows';
import { table } from '../output';
import { planJson, planText } from '../planning/planOutput';
import type { ScoutPlan } from './scoutPlan';

interface ScoutResult {
  outlook: Outlook;
  plan: ScoutPlan | null;
  now: Date;
}

function gearJson(gear: GearOutlook, outlook: Outlook): object {
  const { item, best, line } = gear;
  return {
    id: item.catalogBlockId,
    best: best.map(({ channel }) => channel),
    note: [!line.verdict && `${line.where}.`, line.note].filter(Boolean).join(' ') || null,
    fallbacks: fallbacksOf(gear, outlook),
  };
}

export function scoutJson({ outlook, plan, now }: ScoutResult): object {
  const { name, surroundings, advisory } = outlook.venue;
  const { id, place, createdAt, dataSnapshot, radiusKm, transmitters, borders } = advisory;
  const { sentence, detail, shelter } = outlook.answer;
  return {
    id,
    name,
    place,
    createdAt,
    dataSnapshot,
    radiusKm,
    borders,
    surroundings,
    estimate: outlook.estimate,
    answer: { sentence, detail, shelter },
    channels: outlook.rows,
    vhfChannels: outlook.vhfRows,
    transmitters,
    best: outlook.best.map(({ channel }) => channel),
    verdicts: outlook.best.map((row) => ({
      channel: row.channel,
      verdict: verdictOf(row),
      reach: row.reach,
      permission: row.permission,
    })),
    gear: outlook.gear.map((gear) => gearJson(gear, outlook)),
    cautions: cautionsOf(outlook, now),
    ...(plan && { plan: { ...planJson(plan.review), options: plan.options } }),
  };
}

function gearText({ gear }: Outlook): string {
  const lines = gear.map(({ item, line }) => [
    `${item.nickname} × ${item.quantity}`,
    line.where,
    line.verdict ?? '',
  ]);
  const notes = groupsOf(gear, ({ line }) => line.note).flatMap((alike) => {
    const [{ line, standing }] = alike;
    const remedy = standing === 'mayBeBarred' ? ' For a compliant version, add --compliant.' : '';
    return line.note ? `${listOf(alike.map(({ item }) => item.nickname))}: ${line.note}${remedy}` : [];
  });
  return [table([], lines), ...notes].join('\n');
}

function channelTable(rows: ChannelRow[], { gear, basis }: Outlook): string {
  const blocks = distinctBlocks(gear.map(({ item }) => item));
  const lines = foldedRuns(rows).map((run) => {
    const [row, last] = [run[0], run[run.length - 1]];
    const chips = blocks.flatMap(({ label, block, barred }) => {
      const covers = coverage(block, row.usableKhz);
      return covers === 'none'
        ? []
        : `${label}${barred ? ' (barred)' : covers === 'partial' ? ' (partial)' : ''}`;
    });
    return [
      unique([row.channel, last.channel]).join('–'),
      `${row.freqLowMHz}–${last.freqHighMHz}`,
      verdictOf(row),
      row.rating,
      ...(blocks.length > 0 ? [chips.join(', ')] : []),
      [
        row.reason,
        ...row.pieces.map(describePiece),
        ...(row.measurement ? [`Scan: ${row.measurement}`] : []),
      ].join('. '),
    ];
  });
  return table(['TV', 'MHz', 'Reach', basis, ...(blocks.length > 0 ? ['Gear'] : []), 'Reason'], lines);
}

function optionsText({ options }: ScoutPlan): string {
  return table(
    ['Options', 'Gains', 'Add'],
    options.map(({ label, reaches, args }) => [label, reaches.join(', '), args.join(' ')]),
  );
}

export function scoutText({ outlook, plan, now }: ScoutResult): string {
  const {
    advisory: { place, dataSnapshot },
    surroundings,
  } = outlook.venue;
  const { sentence, detail, shelter } = outlook.answer;
  const heading = [
    ...unique([place.label, formatCoordinates(place)]),
    SURROUNDINGS_NAMES[surroundings],
    `FCC data ${formatDate(dataSnapshot)}`,
  ];
  return [
    [heading.join(' · '), ...cautionsOf(outlook, now)].join('\n'),
    [sentence, detail, shelter].filter(Boolean).join('\n'),
    outlook.gear.length > 0 && gearText(outlook),
    plan ? planText(plan.review) : outlook.powerLimit,
    plan &&
      plan.options.length > 0 &&
      [optionsText(plan), ...plan.options.map((option) => option.detail)].join('\n'),
    channelTable(outlook.rows, outlook),
    tunesVhf(outlook) && `${VHF_CAVEAT}\n${channelTable(outlook.vhfRows, outlook)}`,
    DISCLAIMER,
  ]
    .filter(Boolean)
    .join('\n\n');
}
