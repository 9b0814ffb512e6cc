import { shortListOf } from '../base/format';
import { groupsOf } from '../base/lists';
import { gearTitle, blockLabel } from '../gear/coverage';
import type { GearLine } from '../outlook/gearOutlook';
import { BEST_COUNT } from '../outlook/lead';
import type { Outlook } from '../outlook/outlook';
import { toneOf, verdictOf } from '../outlook/prospects';
import type { ChannelRow } from '../outlook/rows';
import { baselineDrop, group, padded, paragraph, stack, type Box } from './boxes';
import { heading, MARK_ROOM, roomFor, signed, signOf, table, TYPE, type Column } from './parts';

const PLACES = ['Best', 'Second', 'Third'];
const CHANNEL_WIDTH = 25;
const INSET = 3;
const MAX_WHERE_WIDTH = 90;
const WHERE_STYLE = { ...TYPE.body, bold: true };

/** Where to tune the items of one band. */
export interface Suggestion {
  names: string[];
  title: string;
  best: ChannelRow[];
  /** Null when there is no gear. */
  line: GearLine | null;
}

export function suggestionsFor({ gear, best }: Outlook): Suggestion[] {
  if (gear.length === 0)
    return [{ names: [], title: 'Any UHF gear', best: best.slice(0, BEST_COUNT), line: null }];
  return groupsOf(gear, (each) =>
    JSON.stringify([blockLabel(each.item.block), each.line, each.best.map(({ channel }) => channel)]),
  ).map((alike) => ({
    names: alike.map(({ item }) => item.nickname),
    title: gearTitle(...alike.map(({ item }) => item)),
    best: alike[0].best,
    line: alike[0].line,
  }));
}

function channelCell(row: ChannelRow): Box {
  const verdict = signed(signOf(row.permission, toneOf(row)), verdictOf(row), TYPE.small);
  return group([
    [0, 0, paragraph(`TV ${row.channel}`, TYPE.strong, CHANNEL_WIDTH)],
    [CHANNEL_WIDTH, baselineDrop(TYPE.strong, TYPE.small), verdict],
  ]);
}

/** An item with no allowed channel says so first. */
function refusalOf({ line, best }: Suggestion): string {
  return best.some(({ permission }) => permission === 'allowed')
    ? ''
    : (line?.where ?? 'Nothing allowed here');
}

function refusal(each: Suggestion, room: number): Box {
  return signed(each.line ? each.line.tone : 'poor', refusalOf(each), WHERE_STYLE, room);
}

/** A line for each band, and then each note once. */
export function bestChannels(suggestions: Suggestion[], width: number, air: number): Box {
  const verdicts = suggestions.flatMap(({ best }) => best.map(verdictOf));
  const whereWidth =
    roomFor(suggestions.filter(({ best }) => best.length > 0).map(refusalOf), WHERE_STYLE, MAX_WHERE_WIDTH) +
    MARK_ROOM;
  const titleWidth = roomFor(
    suggestions.map(({ title }) => title),
    TYPE.body,
  );
  const placeWidth = Math.max(
    CHANNEL_WIDTH + MARK_ROOM + roomFor(verdicts, TYPE.small),
    (width - titleWidth - whereWidth - CHANNEL_WIDTH) / PLACES.length,
  );
  function gearCell(each: Suggestion, room: number): Box {
    if (!refusalOf(each) || each.best.length === 0) return paragraph(each.title, TYPE.body, room);
    return group([
      [0, 0, paragraph(each.title, TYPE.body, room - whereWidth - INSET)],
      [room - whereWidth, 0, refusal(each, whereWidth)],
    ]);
  }
  const places = PLACES.map((title, index): Column<Suggestion> => ({
    title,
    width: placeWidth,
    style: TYPE.strong,
    cell(each, room) {
      if (index < each.best.length) return channelCell(each.best[index]);
      return index === 0 ? refusal(each, room) : '';
    },
  }));
  const { row } = table([{ title: 'Gear', cell: gearCell }, ...places], width, air + 0.5);
  const notes = groupsOf(suggestions, ({ line }) => line?.note).flatMap((alike) => {
    const note = alike[0].line?.note;
    return note ? `${shortListOf(alike.flatMap(({ names }) => names))}: ${note}` : [];
  });
  return stack([
    heading('Best channels', width, 'Best first'),
    ...suggestions.map(row),
    notes.length > 0 && padded(paragraph(notes.join(' '), TYPE.small, width), 2, 0),
  ]);
}
