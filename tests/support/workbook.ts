import { strToU8, zipSync } from 'fflate';

/** `{ days }` is a date, as Excel counts them. */
type Cell = string | number | { days: number };

export function sheetXml(rows: Cell[][]) {
  const cell = (value: Cell, at: string) =>
    typeof value === 'string'
      ? `<c r="${at}" t="inlineStr"><is><t>${value.replace(/&/g, '&amp;')}</t></is></c>`
      : typeof value === 'number'
        ? `<c r="${at}"><v>${value}</v></c>`
        : `<c r="${at}" s="1"><v>${value.days}</v></c>`;
  const row = (cells: Cell[], number: number) =>
    `<row r="${number}">${cells.map((value, column) => cell(value, String.fromCharCode(65 + column) + number)).join('')}</row>`;
  return rows.map((cells, index) => row(cells, index + 1)).join('');
}

/** An .xlsx file with these rows of XML on each sheet. */
export function workbook(...sheets: string[]) {
  const each = (write: (id: number) => string) => sheets.map((_, index) => write(index + 1)).join('');
  const types = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const files = [
    [
      'xl/workbook.xml',
      `<workbook><sheets>${each((id) => `<sheet name="S${id}" r:id="r${id}"/>`)}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each((id) => `<Relationship Id="r${id}" Type="${types}/worksheet" Target="s${id}.xml"/>`)}</Relationships>`,
    ],
    ['xl/styles.xml', '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>'],
    ...sheets.map((rows, index) => [
      `xl/s${index + 1}.xml`,
      `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)])));
}
