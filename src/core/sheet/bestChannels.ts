import { ESTIMATE_NAMES } from '../advisory/advisory';
import type { Outlook } from '../outlook/outlook';
import type { RankedChannel } from '../advisory/ranking';
import { channelRangeKhz } from '../regions/channels';
import { group, padded, paragraph, stack, type Box, type OptionalBox } from './boxes';
import { heading, isWide, paragraphs, rated, ratingWidth, rule, table, TYPE } from './parts';
import type { Column, Table } from './parts';
import type { Suggestion } from './suggestions';

const PLACES = ['Best', '2nd', '3rd'];
/** In a wide table, an item's name stands beside its channels. */
const SIDE_TITLE_WIDTH = 112;

const channelsOf = (suggestions: Suggestion[]): RankedChannel[] => [
  ...new Set(suggestions.flatMap(({ best }) => best)),
];

function verdictTable(
  channels: RankedChannel[],
  { rankedBy }: Outlook,
  width: number,
  air: number,
): Table<RankedChannel> {
  const range = ({ channel }: RankedChannel): string =>
    channelRangeKhz(channel)
      .map((khz) => khz / 1000)
      .join('–');
  const estimate = (title: string, key: 'terrainRating' | 'worstCaseRating'): Column<RankedChannel> => ({
    title,
    width: ratingWidth(channels.map((best) => best[key])),
    cell: (best) => rated(best[key]),
  });
  return table<RankedChannel>(
    [
      { title: 'Ch', width: 18, style: TYPE.figure, cell: ({ channel }) => String(channel) },
      { title: 'MHz', width: 37, cell: range },
      { title: 'Verdict', cell: ({ verdict }) => verdict },
      estimate(ESTIMATE_NAMES[rankedBy], 'terrainRating'),
      estimate(ESTIMATE_NAMES.worstCase, 'worstCaseRating'),
    ],
    width,
    air,
  );
}

function section(boxes: OptionalBox[], width: number): Box {
  return stack([heading('Best channels', width, 'Best first'), ...boxes]);
}

/** Each item's channels in full. */
export function bestInFull(suggestions: Suggestion[], outlook: Outlook, width: number, air: number): Box {
  const indent = isWide(width) && suggestions.some(({ title }) => title) ? SIDE_TITLE_WIDTH : 0;
  const channels = channelsOf(suggestions);
  const { head, row } = verdictTable(channels, outlook, width - indent, air);

  function beside(side: Box, main: Box): Box {
    const { height } = group([
      [0, 0, side],
      [0, 0, main],
    ]);
    const line = rule(width);
    return group([
      [0, 0, side],
      [indent, 0, main],
      [0, height - line.height, line],
    ]);
  }
  const items = suggestions.map(({ title, best, notes }) => {
    const small = notes.length > 0 && padded(paragraphs(notes, TYPE.small, width - indent), air + 1);
    const advice = stack([...best.map(row), small]);
    if (indent > 0) return beside(padded(paragraph(title, TYPE.strong, indent - 6), air + 1.9), advice);
    return stack([
      title !== '' && stack([padded(paragraph(title, TYPE.strong, width), air + 3, 1.5), rule(width)]),
      advice,
    ]);
  });
  return section([channels.length > 0 && beside(stack([]), head), ...items], width);
}

/** A line for each item, and then each channel's verdict once. Items that share a note share its number. */
export function bestInBrief(suggestions: Suggestion[], outlook: Outlook, width: number, air: number): Box {
  const notes = [...new Set(suggestions.flatMap((suggestion) => suggestion.notes))];
  const places = PLACES.map((title, index): Column<Suggestion> => ({
    title,
    width: 31,
    style: TYPE.strong,
    cell: ({ best }) => {
      if (index >= best.length) return index === 0 ? 'None' : '';
      const { rating, channel, grade } = best[index];
      return rated(rating, `${channel}${grade === 'inside' ? ' †' : ''}`, TYPE.strong);
    },
  }));
  const numbers = (suggestion: Suggestion): string =>
    suggestion.notes.map((note) => notes.indexOf(note) + 1).join(', ');
  const noteColumn = notes.length > 0 ? [{ title: 'Note', width: 22, style: TYPE.small, cell: numbers }] : [];
  const items = table<Suggestion>(
    [{ title: 'Gear', cell: ({ title }) => title }, ...places, ...noteColumn],
    width,
    air,
  );
  const channels = channelsOf(suggestions).sort((a, b) => a.channel - b.channel);
  const verdicts = verdictTable(channels, outlook, width, air / 2);
  const numbered = notes.map((note, index) => `${index + 1}. ${note}`);
  return section(
    [
      items.head,
      ...suggestions.map(items.row),
      padded(paragraphs(numbered, TYPE.small, width), 3),
      channels.length > 0 && stack([verdicts.head, ...channels.map(verdicts.row)]),
    ],
    width,
  );
}
