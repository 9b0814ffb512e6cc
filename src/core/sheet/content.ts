// Everything that the sheet has to say, before any of it is given a place.
import { formatCoordinates, formatDate } from '../base/format';
import { unique } from '../base/lists';
import { coverage } from '../gear/coverage';
import { distinctBlocks, type NamedBlock } from '../gear/distinctBlocks';
import { cautionsOf, VHF_CAVEAT } from '../outlook/cautions';
import { tunesVhf, type Outlook } from '../outlook/outlook';
import { INSIDE_RULE } from '../outlook/prospects';
import type { StopReview } from '../plan/review/review';
import { suggestionsFor, type Suggestion } from './bestChannels';
import { channelLines, type ChannelLine } from './channelLines';
import type { Masthead } from './frame';
import type { Paper } from './page';

export interface SheetInput {
  outlook: Outlook;
  plan: StopReview | null;
  paper: Paper;
  now: Date;
}

export interface Content {
  outlook: Outlook;
  plan: StopReview | null;
  head: Masthead;
  warnings: string[];
  suggestions: Suggestion[];
  /** Those that tune some channel of the table. */
  blocks: NamedBlock[];
  /** They include VHF only if some gear tunes there. */
  lines: ChannelLine[];
  /** The small print. */
  notes: string[];
}

export function contentOf({ outlook, plan, now }: SheetInput): Content {
  const { name, advisory } = outlook.venue;
  const { place, createdAt, dataSnapshot } = advisory;
  const suggestions = suggestionsFor(outlook);
  const withVhf = tunesVhf(outlook);
  const lines = channelLines([...(withVhf ? outlook.vhfRows : []), ...outlook.rows], outlook);
  const tabledKhz = lines.flatMap(({ usableKhz }) => usableKhz);
  const suggestsInside = suggestions.some(({ best }) =>
    best.some(({ permission }) => permission === 'inside'),
  );
  const notes = [
    ...(suggestsInside ? [INSIDE_RULE] : []),
    ...(plan?.notes ?? []),
    ...(withVhf ? [VHF_CAVEAT] : []),
  ];
  return {
    outlook,
    plan,
    suggestions,
    lines,
    head: {
      kind: 'Wireless mic cheat sheet',
      name,
      subtitle: [...(name === place.label ? [] : [place.label]), formatCoordinates(place)].join(' · '),
      dates: [
        ...(plan?.stop.date ? [formatDate(plan.stop.date)] : []),
        `Run ${formatDate(createdAt)}`,
        `FCC data ${formatDate(dataSnapshot)}`,
      ],
    },
    warnings: [...(plan?.warnings ?? []), ...cautionsOf(outlook, now)],
    blocks: distinctBlocks(outlook.gear.map(({ item }) => item)).filter(
      ({ block }) => coverage(block, tabledKhz) !== 'none',
    ),
    notes: unique(notes).filter((note) => note !== outlook.powerLimit),
  };
}
