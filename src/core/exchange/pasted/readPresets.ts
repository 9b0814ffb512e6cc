// Reads the table of groups and channels from a manual. A frequency under the wrong label would have a unit set to
// one that nobody checked, so whatever could be read in two ways is refused or asked about.
import { InputError } from '../../base/errors';
import { countOf, formatFrequency, formatRanges } from '../../base/format';
import { isWithin, type RangeKhz } from '../../base/ranges';
import { MAX_PRESETS, type Preset } from '../../gear/gearItem';
import { presetLinesOf, type Label, type PresetLine } from './presetLines';

const MAX_LENGTH = 50_000;

export type GroupsIn = 'columns' | 'rows';

/** The table does not say whether its groups are the columns or the rows. */
export class UnclearLayout extends InputError {}

const fault = ({ number }: PresetLine, text: string): InputError => new InputError(`Line ${number} ${text}`);
const isLetter = ({ text }: Label): boolean => !/\d/.test(text);

function isHeading({ labels, isProse }: PresetLine): boolean {
  return !isProse && (labels.length > 1 || labels[0]?.axis === 'group');
}

/** By the words beside the labels, or else by the custom that letters are groups and numbers are channels. */
function layoutOf(columns: Label[], rows: Label[]): GroupsIn | undefined {
  const [{ axis }] = columns;
  if (axis && columns.every((label) => label.axis === axis)) return axis === 'group' ? 'columns' : 'rows';
  if (rows[0].axis) return rows[0].axis === 'group' ? 'rows' : 'columns';
  if (columns.every(isLetter) === rows.every(isLetter)) return undefined;
  return columns.every(isLetter) ? 'columns' : 'rows';
}

interface Found extends Preset {
  line: PresetLine;
}

function readGrid(heading: PresetLine, lines: PresetLine[], told: GroupsIn | undefined): Found[] {
  const columns = heading.labels;
  const widthOf = ({ slotsKhz }: PresetLine): number => slotsKhz.findLastIndex(Boolean) + 1;
  const isFilled = lines.some((line) => widthOf(line) === columns.length);
  for (const line of lines) {
    if (line.labels.length !== 1) throw fault(line, 'must start with one group or channel.');
    const counts = `has ${countOf(widthOf(line), 'frequency', 'frequencies')} under ${countOf(columns.length, 'heading')}`;
    if (widthOf(line) > columns.length || !isFilled)
      throw fault(line, `${counts}. Check line ${heading.number}.`);
    if (line.slotsKhz.length < columns.length && !line.isDelimited) {
      throw fault(line, `${counts}. Type a dash in each empty place.`);
    }
  }
  const layout =
    layoutOf(
      columns,
      lines.map(({ labels }) => labels[0]),
    ) ?? told;
  if (!layout) throw new UnclearLayout('Are the groups this table’s columns or its rows?');
  return lines.flatMap((line) =>
    line.slotsKhz.flatMap((frequencyKhz, index) => {
      if (!frequencyKhz) return [];
      const pair = [columns[index].text, line.labels[0].text];
      const [group, channel] = layout === 'columns' ? pair : pair.reverse();
      return { group, channel, frequencyKhz, line };
    }),
  );
}

/** A preset to a line. A line that names no group is in that of the line above. */
function readList(lines: PresetLine[], isChannelFirst: boolean): Found[] {
  let group: string | undefined;
  return lines.map((line) => {
    const [frequencyKhz, ...more] = line.slotsKhz.filter((khz) => khz !== null);
    const isReversed = line.labels[0]?.axis ? line.labels[0].axis === 'channel' : isChannelFirst;
    const labels = isReversed ? [...line.labels].reverse() : line.labels;
    if (labels.length === 2) group = labels[0].text;
    if (!group || more.length > 0 || ![1, 2].includes(labels.length)) {
      throw fault(line, 'needs a group and a channel for each frequency. Copy the table with its headings.');
    }
    return { group, channel: labels[labels.length - 1].text, frequencyKhz, line };
  });
}

function findAll(all: PresetLine[], told: GroupsIn | undefined): Found[] {
  const parts: { heading?: PresetLine; lines: PresetLine[] }[] = [{ lines: [] }];
  for (const line of all) {
    if (line.isMixed) throw fault(line, 'has something else among its frequencies. Take that out.');
    if (line.slotsKhz.some(Boolean)) parts[parts.length - 1].lines.push(line);
    else if (isHeading(line)) parts.push({ heading: line, lines: [] });
  }
  return parts.flatMap(({ heading, lines }) => {
    if (lines.length === 0) return [];
    if (heading && lines[0].labels.length < 2) return readGrid(heading, lines, told);
    const titles = all.slice(0, lines[0].number - 1).findLast(({ axes }) => axes.length > 1);
    return readList(lines, titles?.axes[0] === 'channel');
  });
}

/** Throws `InputError`, naming the line. `groupsIn` is used only where the table does not say. */
export function readPresets(text: string, rangesKhz: readonly RangeKhz[], groupsIn?: GroupsIn): Preset[] {
  const tooMuch = `That is too much. Paste the table of one band, with up to ${MAX_PRESETS} frequencies.`;
  if (text.length > MAX_LENGTH) throw new InputError(tooMuch);
  const lines = presetLinesOf(text, rangesKhz);
  for (const line of lines) {
    const stray = line.slotsKhz.find((khz) => khz && !isWithin(rangesKhz, khz));
    if (stray)
      throw fault(line, `has ${formatFrequency(stray)}, outside this band’s ${formatRanges(rangesKhz)}.`);
  }
  const presets = new Map<string, Preset>();
  for (const { line, ...preset } of findAll(lines, groupsIn)) {
    const name = `group ${preset.group}, channel ${preset.channel}`;
    const earlier = presets.get(name) ?? preset;
    if (earlier.frequencyKhz !== preset.frequencyKhz) throw fault(line, `gives ${name} a second frequency.`);
    presets.set(name, preset);
  }
  if (presets.size === 0) throw new InputError('No frequencies were found. They look like 542.125.');
  if (presets.size > MAX_PRESETS) throw new InputError(tooMuch);
  return [...presets.values()];
}
