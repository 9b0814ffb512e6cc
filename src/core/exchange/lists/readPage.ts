import { parsePage } from './containers/html';
import type { Findings } from './frequencyFile';
import { damaged } from './limits';
import { readIasReport } from './readers/iasReport';
import { readWsmReport } from './readers/wsmReport';
import { readSheets } from './readText';

export function readPage(html: string): Findings {
  const { title, rows } = parsePage(html);
  if (/class=["']?Assignment\b/.test(html)) return readIasReport(rows);
  if (!rows.some(({ line }) => line === 'WSM Coordination Report')) return { title, ...readSheets([rows]) };
  if (!/<\/html>/i.test(html)) throw damaged('it is cut short');
  return readWsmReport(rows);
}
