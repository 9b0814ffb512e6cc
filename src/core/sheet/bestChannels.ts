import { ESTIMATE_NAMES } from '../advisory/advisory';
import { BEST_COUNT } from '../advisory/gearAdvice';
import type { Outlook } from '../advisory/outlook';
import type { RankedChannel } from '../advisory/ranking';
import { channelRangeKhz } from '../spectrum/channels';
import { padded, paragraph, stack, type Box } from './boxes';
import { heading, paragraphs, rated, RATING_WIDTH, rule, table, TYPE } from './parts';
import type { Column, Table } from './parts';
import type { Suggestion } from './suggestions';

const PLACES = ['Best', '2nd', '3rd'].slice(0, BEST_COUNT);

function verdictTable({ rankedBy }: Outlook, width: number, air: number): Table<RankedChannel> {
  const range = ({ channel }: RankedChannel): string =>
    channelRangeKhz(channel)
      .map((khz) => khz / 1000)
      .join('–');
  return table<RankedChannel>(
    [
      { title: 'Ch', width: 18, style: TYPE.figure, cell: ({ channel }) => String(channel) },
      { title: 'MHz', width: 36, cell: range },
      { title: 'Verdict', cell: ({ verdict }) => verdict },
      { title: ESTIMATE_NAMES[rankedBy], width: RATING_WIDTH, cell: (best) => rated(best.terrainRating) },
      { title: ESTIMATE_NAMES.worstCase, width: RATING_WIDTH, cell: (best) => rated(best.worstCaseRating) },
    ],
    width,
    air,
  );
}

function notesBox({ notes }: Suggestion, width: number): Box | false {
  return notes.length > 0 && padded(paragraphs(notes, TYPE.small, width), 1.5);
}

function section(boxes: Box[], width: number): Box {
  return stack(boxes.length > 0 ? [heading('Best channels', width, 'Best first'), ...boxes] : []);
}

/** Each item's channels in full, under its name. */
export function bestInFull(suggestions: Suggestion[], outlook: Outlook, width: number, air: number): Box {
  const { head, row } = verdictTable(outlook, width, air);
  const groups = suggestions.map((suggestion) =>
    stack([
      suggestion.title !== '' &&
        stack([padded(paragraph(suggestion.title, TYPE.strong, width), air + 3, 1.5), rule(width)]),
      ...suggestion.best.map(row),
      notesBox(suggestion, width),
    ]),
  );
  return section(suggestions.some(({ best }) => best.length > 0) ? [head, ...groups] : groups, width);
}

/** A line for each item, and then each channel's verdict once. Items that share a note share its number. */
export function bestInBrief(suggestions: Suggestion[], outlook: Outlook, width: number, air: number): Box {
  const notes = [...new Set(suggestions.flatMap((suggestion) => suggestion.notes))];
  const places = PLACES.map((title, index): Column<Suggestion> => ({
    title,
    width: 31,
    style: TYPE.strong,
    cell: ({ best }) => {
      if (index >= best.length) return '';
      const { rating, channel, grade } = best[index];
      return rated(rating, `${channel}${grade === 'inside' ? ' †' : ''}`, TYPE.strong);
    },
  }));
  const numbers = (suggestion: Suggestion): string =>
    suggestion.notes.map((note) => notes.indexOf(note) + 1).join(', ');
  const items = table<Suggestion>(
    [
      { title: 'Gear', cell: ({ title }) => title },
      ...places,
      ...(notes.length > 0 ? [{ title: 'Note', width: 22, style: TYPE.small, cell: numbers }] : []),
    ],
    width,
    air,
  );
  const channels = [...new Set(suggestions.flatMap(({ best }) => best))].sort(
    (a, b) => a.channel - b.channel,
  );
  const verdicts = verdictTable(outlook, width, air / 2);
  const numbered = paragraphs(
    notes.map((note, index) => `${index + 1}. ${note}`),
    TYPE.small,
    width,
  );
  return section(
    suggestions.length > 0
      ? [
          items.head,
          ...suggestions.map(items.row),
          padded(numbered, 3),
          ...(channels.length > 0 ? [verdicts.head, ...channels.map(verdicts.row)] : []),
        ]
      : [],
    width,
  );
}
