// Wireless Workbench 6 and 7 reports, as CSV or as text copied from their PDF. Workbench quotes no cell, so a comma
// in a name or a figure (`482,350 MHz`) shifts the cells after it.
import { plainWords } from '../../../base/text';
import { isBlank, type Row } from '../containers/row';
import type { Findings, FrequencyEntry, FrequencyFile, PassedOver } from '../frequencyFile';
import { passOverLine } from '../text/passOver';
import { channelsIn, splitCopiedRow, zoneStartedBy } from '../text/words';
import { shortfallWarning } from '../tidyFindings';

const LIST_HEADING = /^(primary frequencies|active channels|backup frequencies) \((\d+)\)/i;
const PARAMETERS_HEADING = /^(frequency coordination parameters|inclusions|exclusions)$/i;
const CLOSING_LINE = /generated using wireless workbench/i;
const NOT_CLOSED = 'It stops before the closing line that Workbench writes. Part of it may be missing.';
const FREQUENCY = /\b(\d{2,4})[.,](\d{3})\s?MHz/gi;
const PRESET = /\bG: ?\S+ Ch:/;
const DEVICE_ID = /,? ?\[[^[\]]*\]$/;

const textOf = ({ cells }: Row): string => cells.filter(Boolean).join(',').replace(/\s/g, ' ');

export function isWorkbenchReport(rows: Row[]): boolean {
  const has = (pattern: RegExp): boolean => rows.some((row) => pattern.test(textOf(row)));
  return (
    has(LIST_HEADING) &&
    has(/^(RF zone:|(coordination|inventory) report|generated using wireless workbench)/i)
  );
}

/** `lead` is the row's text before its frequency. */
function readUnit({ cells }: Row, lead: string, headings: string[]): Pick<FrequencyEntry, 'name' | 'gear'> {
  const columnOf = (pattern: RegExp): number => headings.findIndex((heading) => pattern.test(heading));
  if (columnOf(/^band$/i) < 0) {
    const { name, ...gear } = splitCopiedRow(lead.split(PRESET)[0].trim().replace(DEVICE_ID, ''));
    return { name, gear };
  }
  const nameColumn = columnOf(/^channel name$/i);
  const runsToPreset = /^(device id|group)/i.test(headings[nameColumn + 1] ?? '');
  const nameEnd = Math.max(nameColumn + 1, runsToPreset ? cells.findIndex((cell) => PRESET.test(cell)) : 0);
  const name = nameColumn < 0 ? '' : cells.slice(nameColumn, nameEnd).filter(Boolean).join(', ');
  return {
    name: columnOf(/^device id$/i) < 0 ? name : name.replace(DEVICE_ID, ''),
    gear: {
      // A type is a series and its mode, such as `AD/Standard`, or a series alone, such as `EM 2000/2050`.
      series: cells[columnOf(/^type$/i)]?.replace(/\/[a-z][^/]*$/i, ''),
      model: cells[columnOf(/^model$/i)],
      band: cells[columnOf(/^band$/i)],
    },
  };
}

function readLists(rows: Row[]): Pick<FrequencyFile, 'entries' | 'warnings' | 'passedOver'> {
  const entries: FrequencyEntry[] = [];
  const passedOver: PassedOver[] = [];
  let [zone, backup, statedCount] = ['', false, 0];
  let headings: string[] = [];
  for (const row of rows) {
    const text = textOf(row);
    const list = LIST_HEADING.exec(text);
    const newZone = zoneStartedBy(row.cells.filter(Boolean).join(', '));
    const figures = [...text.matchAll(FREQUENCY)];
    // Names come before the preset and tags after the frequency, and either may hold a figure.
    const figure = figures.find(({ index }) => index > text.search(PRESET)) ?? figures[0];
    if (list) [backup, statedCount] = [/^backup/i.test(list[1]), statedCount + Number(list[2])];
    else if (newZone) [zone, backup] = [newZone, false];
    else if (figure) {
      const { name, gear } = readUnit(row, text.slice(0, figure.index), headings);
      entries.push({ name, frequencyKhz: Number(figure[1] + figure[2]), zone, backup, gear });
      passedOver.push(...passOverLine(text.slice(figure.index + figure[0].length)));
    } else if (row.cells.some((cell) => /^frequency$/i.test(cell)))
      headings = row.cells.map((cell) => plainWords(cell).join(' '));
    else passedOver.push(...passOverLine(text));
  }
  return { entries, passedOver, warnings: shortfallWarning(statedCount, entries.length) };
}

/** The venue and the contact stand side by side, in either order, and an address runs over several lines. */
function readPlace(rows: Row[]): string {
  const text = rows.map(({ cells }) => cells.filter(Boolean).join(', ')).join('\n');
  const venue = /Venue:(.*?)(?:Point of contact:|$)/im.exec(text)?.[1] ?? '';
  const addresses = text.split(/^Phone:/m)[0].split('Address:');
  const address = addresses[/^Venue:/m.test(text) ? 1 : 2] ?? '';
  return `${venue},${address}`
    .split(/[,\n]/)
    .map((part) => part.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join(', ');
}

function readParameters(lines: string[]): { passedOver: PassedOver[]; excludedChannels: number[] } {
  const indexOf = (pattern: RegExp): number => {
    const index = lines.findIndex((line) => pattern.test(line));
    return index < 0 ? lines.length : index;
  };
  const exclusionsStart = indexOf(/^exclusions$/i);
  const television = lines
    .slice(indexOf(/^active TV channels/i) + 1, indexOf(/^(other exclusions|created on|generated using)/i))
    .join();
  return {
    passedOver: lines.flatMap((line, index) =>
      passOverLine(
        line,
        index < exclusionsStart
          ? 'In the inclusion list, which only offers frequencies'
          : 'In the list of exclusions',
      ),
    ),
    // Channels such as 12A show a report from abroad, whose numbers say nothing about ours.
    excludedChannels: /\b\d\d?[A-D]\b/.test(television) ? [] : channelsIn(television),
  };
}

export function readWorkbenchReport(allRows: Row[]): Findings {
  const rows = allRows.filter((row) => !isBlank(row));
  const lines = rows.map(textOf);
  const start = lines.findIndex((line) => zoneStartedBy(line) || LIST_HEADING.test(line));
  const parametersStart = lines.findIndex((line, index) => index > start && PARAMETERS_HEADING.test(line));
  const end = parametersStart < 0 ? rows.length : parametersStart;
  const lists = readLists(rows.slice(start, end));
  const parameters = readParameters(lines.slice(end));
  const hasTitle = start > 0 && !/^(coordination|inventory) report$|information\b/i.test(lines[0]);
  // Each zone counts only its own, so the counts can't show a zone that was cut off whole.
  const closing = lines.findLastIndex((line) => CLOSING_LINE.test(line));
  const isClosed = closing >= 0 && !lines.slice(closing + 1).some((line) => LIST_HEADING.test(line));
  return {
    format: 'Wireless Workbench report',
    ...lists,
    ...parameters,
    warnings: isClosed || lists.warnings.length > 0 ? lists.warnings : [NOT_CLOSED],
    passedOver: [
      ...lines.slice(0, start).flatMap((line) => passOverLine(line)),
      ...lists.passedOver,
      ...parameters.passedOver,
    ],
    place: readPlace(rows.slice(0, start)),
    title: hasTitle ? rows[0].cells.filter(Boolean).join(', ') : '',
  };
}
