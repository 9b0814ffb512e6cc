// Everything that the sheet has to say, before any of it is given a place.
import { adviseOn, tunesVhf } from '../outlook/gearOutlook';
import type { Outlook } from '../outlook/outlook';
import { powerLimitText } from '../regions/usableSpectrum';
import {
  cautionsOf,
  CONTOUR_EXCEPTIONS,
  headlineFor,
  VHF_CAVEAT,
  WHY_ESTIMATES_DIFFER,
  type Headline,
} from '../outlook/cautions';
import { countOf } from '../base/format';
import { coverage } from '../gear/coverage';
import { distinctBlocks, type NamedBlock } from '../gear/distinctBlocks';
import type { GearItem } from '../gear/gearItem';
import type { Plan } from '../plan/plan';
import { planLeftovers, planNotes, planRows } from '../plan/planRows';
import { clashingUnits, licenceWarnings } from '../plan/planWarnings';
import { staleUnits } from '../plan/staleUnits';
import { channelLines, type ChannelLine } from './channelLines';
import type { Paper } from './page';
import { STALE_MARK, type PlanContent } from './planTable';
import { suggestionsFor, type Suggestion } from './suggestions';

export interface SheetInput {
  outlook: Outlook;
  gear: GearItem[];
  plan: Plan | null;
  paper: Paper;
  now: Date;
}

export interface Content {
  outlook: Outlook;
  headline: Headline;
  powerLimit: string;
  warnings: string[];
  suggestions: Suggestion[];
  /** Those that tune some channel of the table. */
  blocks: NamedBlock[];
  uhf: ChannelLine[];
  /** Empty unless some gear tunes there. */
  vhf: ChannelLine[];
  plan: PlanContent | null;
  /** The small print of the sheet, and of the plan's own list. */
  notes: string[];
  planNotes: string[];
}

function staleWarning(stale: string[]): string[] {
  if (stale.length === 0) return [];
  return [
    `The plan is out of date for ${countOf(stale.length, 'unit')}, marked “${STALE_MARK}”. Plan again before transmitting.`,
  ];
}

export function contentOf({ outlook, gear, plan, now }: SheetInput): Content {
  const advice = gear.map((item) => adviseOn(item, outlook));
  const suggestions = suggestionsFor(advice, outlook);
  const uhf = channelLines(outlook.rows, outlook);
  const vhf = channelLines(tunesVhf(advice) ? outlook.vhfRows : [], outlook);
  const tabledKhz = [...uhf, ...vhf].flatMap(({ usableKhz }) => usableKhz);
  const planned = plan?.units.length
    ? {
        rows: planRows(plan),
        leftovers: planLeftovers(plan),
        stale: [...new Set([...staleUnits(plan, outlook), ...clashingUnits(plan)])],
      }
    : null;
  const powerLimit = powerLimitText(outlook.viewpoint.licensed);
  const plansInside = planned?.rows.some(({ insideContour }) => insideContour);
  const suggestsInside = suggestions.some(({ best }) => best.some(({ grade }) => grade === 'inside'));
  const ofPlan = plan ? planNotes(plan) : [];
  return {
    outlook,
    headline: headlineFor(outlook, advice),
    powerLimit,
    warnings: [
      ...staleWarning(planned?.stale ?? []),
      ...(plan ? licenceWarnings(plan, outlook) : []),
      ...cautionsOf(outlook, now),
    ],
    suggestions,
    blocks: distinctBlocks(gear).filter(({ block }) => coverage(block, tabledKhz) !== 'none'),
    uhf,
    vhf,
    plan: planned,
    notes: [
      WHY_ESTIMATES_DIFFER,
      ofPlan.filter((note) => note !== powerLimit).join(' '),
      ...(suggestsInside || plansInside ? [CONTOUR_EXCEPTIONS] : []),
      ...(vhf.length > 0 ? [VHF_CAVEAT] : []),
    ],
    planNotes: [...ofPlan, ...(plansInside ? [CONTOUR_EXCEPTIONS] : [])],
  };
}
