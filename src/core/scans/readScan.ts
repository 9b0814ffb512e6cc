import { InputError } from '../base/errors';
import { ANRITSU_SIGNATURE, readAnritsu } from './formats/anritsu';
import { readDelimited } from './formats/delimited';
import { notAScan } from './formats/problems';
import type { RawScan } from './formats/rawScan';
import { readSdb2 } from './formats/sdb2';
import { readSdb3, SDB3_SIGNATURE } from './formats/sdb3';
import { textPieces } from './formats/textPieces';
import { toTrace } from './formats/toTrace';
import { writtenDaysIn } from './formats/writtenDays';
import { checkScanSize } from './limits';
import type { Trace } from './trace';

/** The share of the progress bar for parsing. The rest is for sorting and thinning. */
const PARSING_SHARE = 0.9;
/** An .rfe file starts with this, after a byte for its length. Any other binary file is known by that name. */
const RFE_SIGNATURE = /^.?RFExplorer PC Client/;

function readerFor(input: Uint8Array | string, head: string, name: string): Generator<number, RawScan> {
  if (head === '') throw notAScan('it is empty');
  if (head.startsWith(SDB3_SIGNATURE)) {
    if (typeof input === 'string')
      throw notAScan('an .sdb3 file is not text, so pick it instead of pasting it');
    return readSdb3(input);
  }
  const isArchive = head.startsWith('PK\u0003\u0004') || head.startsWith('\u001f\ufffd');
  if (RFE_SIGNATURE.test(head) || (/\.rfe$/i.test(name) && (isArchive || head.includes('\0')))) {
    throw notAScan(
      "it is RF Explorer's own .rfe file. Open it in RF Explorer for Windows, and export it as CSV",
    );
  }
  if (isArchive) throw notAScan('it is an archive or a workbook. Unpack it, or save it as CSV');
  if (ANRITSU_SIGNATURE.test(head)) return readAnritsu(input);
  return /^<[?!a-z]/i.test(head) ? readSdb2(input) : readDelimited(input);
}

/** Reads a scan in any known format, found from its content, and yields its progress from 0 to 1. */
export function* readScan(input: Uint8Array | string, name: string): Generator<number, Trace> {
  checkScanSize(input.length, name);
  try {
    const head = textPieces(input).next().value?.text.trimStart() ?? '';
    const parsing = readerFor(input, head, name);
    let parsed = parsing.next();
    for (; !parsed.done; parsed = parsing.next()) yield parsed.value * PARSING_SHARE;
    const finishing = toTrace(parsed.value, name, writtenDaysIn(head));
    let finished = finishing.next();
    for (; !finished.done; finished = finishing.next()) yield PARSING_SHARE;
    yield 1;
    return finished.value;
  } catch (error) {
    throw error instanceof InputError ? new InputError(`${name}: ${error.message}`) : error;
  }
}
