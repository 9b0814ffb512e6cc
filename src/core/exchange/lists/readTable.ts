import { openFile } from './containers/openFile';
import { isBlank, type Row } from './containers/row';
import { checkFrequencyFileSize, FileFault, namingFaults } from './limits';

async function readSheets(input: Uint8Array | string): Promise<Row[][]> {
  const content = await openFile(input);
  switch (content.kind) {
    case 'workbook':
      return content.sheets;
    case 'html':
      return [(await import('./containers/html')).parsePage(content.text).rows];
    case 'text':
      return [(await import('./containers/delimited')).splitRows(content.text)];
    default:
      throw new FileFault(`is ${content.kind.toUpperCase()}, and not a table. Save it as CSV or .xlsx.`);
  }
}

/**
 * The trimmed cells of delimited text, a web page, or each sheet of a workbook. Blank rows are
 * left out, and a workbook's dates are ISO text. Throws `InputError`.
 */
export async function readTable(input: Uint8Array | string, name = 'The table'): Promise<string[][][]> {
  checkFrequencyFileSize(input.length, name);
  const sheets = await namingFaults(name, () => readSheets(input));
  return sheets.map((rows) => rows.filter((row) => !isBlank(row)).map(({ cells }) => cells));
}
