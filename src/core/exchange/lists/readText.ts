import { noticingBrokenEnd } from './brokenEnd';
import { splitLines, splitRows } from './containers/delimited';
import type { Row } from './containers/row';
import type { Findings } from './frequencyFile';
import { isOwnMessage, isOwnTable, readOwnMessage, readOwnTable } from './readers/ownLists';
import { isSoundBaseReport, readSoundBaseReport } from './readers/soundBaseReport';
import { isHeadingRow } from './readers/tableColumns';
import { readTypedRows } from './readers/typedRows';
import { isWorkbenchReport, readWorkbenchReport } from './readers/workbenchReport';
import { isWsmList, readWsmList } from './readers/wsmList';

/** A program's CSV is still known after a spreadsheet has saved it in another form. */
export function readSheets(sheets: Row[][]): Findings {
  const filled = sheets.filter((rows) => rows.length > 0);
  if (filled.length === 1) {
    const [rows] = filled;
    if (isOwnTable(rows)) return readOwnTable(rows);
    if (isWsmList(rows)) return readWsmList(rows);
  }
  return isWorkbenchReport(filled.flat()) ? readWorkbenchReport(filled.flat()) : readTypedRows(filled);
}

function readByFormat(text: string, lines: string[]): Findings {
  if (isOwnMessage(lines)) return readOwnMessage(lines);
  const copied = lines.map((line) => line.replace(/\u00a0/g, ' '));
  if (isSoundBaseReport(copied)) return readSoundBaseReport(copied);
  return readSheets([splitRows(text, isHeadingRow)]);
}

export function readText(text: string): Findings {
  const lines = splitLines(text);
  return noticingBrokenEnd(readByFormat(text, lines), lines);
}
