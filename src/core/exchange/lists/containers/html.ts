import { Parser } from 'htmlparser2';
import { checkCount, damaged } from '../limits';
import { rowOf, type Row } from './row';

const BREAKS_LINE = /^(br|p|div|li|h[1-6]|pre|caption|section|dt|hr)$/;
const UNSEEN = /^(script|style|title)$/;
const MAX_SPAN = 1000;

function spanOf(attribute: string | undefined): number {
  return Math.min(Math.max(parseInt(attribute ?? '', 10) || 1, 1), MAX_SPAN);
}

function oneLine(text: string): string {
  checkCount(text.length, 'characters on one line');
  return text.replace(/\s+/g, ' ').trim();
}

/** A page in reading order: a row for each row of a table, and one of a single cell for each other line. */
export function parsePage(html: string): { title: string; rows: Row[] } {
  const rows: Row[] = [];
  const open: string[] = [];
  let [title, text] = ['', ''];
  let cells: string[] = [];
  let cellCount = 0;
  let span = { columns: 1, rows: 1 };
  /** By column, the cells that reach down from rows above. */
  let hanging: { text: string; rows: number }[] = [];

  function addCell(content: string): void {
    checkCount(++cellCount, 'cells');
    cells.push(content);
  }
  function addHangingCells(): void {
    for (let above = hanging[cells.length]; above?.rows > 0; above = hanging[cells.length]) {
      above.rows--;
      addCell(above.text);
    }
  }
  function endCell(): void {
    addHangingCells();
    for (let column = 0; column < span.columns; column++, text = '') {
      hanging[cells.length] = { text, rows: span.rows - 1 };
      addCell(text);
    }
    span = { columns: 1, rows: 1 };
  }
  function endRow(): void {
    if (text.trim()) addCell(text);
    // A row of one cell is there for layout, and may hold many lines.
    const lines = cells.length === 1 ? cells[0].split('\n').map((line) => [line]) : [cells];
    for (const row of lines.map((line) => rowOf(line.map(oneLine)))) {
      if (row.line) checkCount(rows.push(row), 'rows');
    }
    [cells, text] = [[], ''];
  }
  function atTag(name: string): void {
    if (BREAKS_LINE.test(name)) text += '\n';
    if (name === 'tr' || name === 'table') endRow();
    if (name === 'table') hanging = [];
  }

  const parser = new Parser({
    onopentag(name, { colspan, rowspan }) {
      checkCount(open.push(name), 'levels of nesting');
      if (name === 'td' || name === 'th') span = { columns: spanOf(colspan), rows: spanOf(rowspan) };
      atTag(name);
    },
    ontext(part) {
      const parent = open[open.length - 1] ?? '';
      if (parent === 'title') title += part;
      if (!UNSEEN.test(parent)) text += open.includes('pre') ? part : part.replace(/\s+/g, ' ');
    },
    onclosetag(name) {
      open.pop();
      if (name === 'td' || name === 'th') endCell();
      if (name === 'tr') addHangingCells();
      atTag(name);
    },
  });
  parser.write(html);
  if (open.includes('table')) throw damaged('it is cut short');
  parser.end();
  endRow();
  return { title: oneLine(title), rows };
}
