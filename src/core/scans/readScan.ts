import { InputError } from '../base/errors';
import { readDelimited } from './formats/delimited';
import { notAScan } from './formats/problems';
import type { RawScan } from './formats/rawScan';
import { readSdb2 } from './formats/sdb2';
import { readSdb3, SDB3_SIGNATURE } from './formats/sdb3';
import { textPieces } from './formats/textPieces';
import { toTrace } from './formats/toTrace';
import { checkScanSize } from './limits';
import type { Trace } from './trace';

export type { Trace };

/** The share of the progress bar for parsing. The rest is for sorting and thinning. */
const PARSING_SHARE = 0.9;

function readerFor(input: Uint8Array | string): Generator<number, RawScan> {
  const head = textPieces(input).next().value?.text.trimStart() ?? '';
  if (head === '') throw notAScan('it is empty');
  if (head.startsWith(SDB3_SIGNATURE)) {
    if (typeof input === 'string')
      throw notAScan('an .sdb3 file is not text, so pick it instead of pasting it');
    return readSdb3(input);
  }
  if (head.startsWith('PK\u0003\u0004') || head.startsWith('\u001f\ufffd')) {
    throw notAScan('it is an archive or a workbook. Unpack it, or save it as CSV');
  }
  return /^<[?!a-z]/i.test(head) ? readSdb2(input) : readDelimited(input);
}

/** Reads a scan in any known format, found from its content, and yields its progress from 0 to 1. */
export function* readScan(input: Uint8Array | string, name: string): Generator<number, Trace> {
  checkScanSize(input.length, name);
  try {
    const parsing = readerFor(input);
    let parsed = parsing.next();
    for (; !parsed.done; parsed = parsing.next()) yield parsed.value * PARSING_SHARE;
    const finishing = toTrace(parsed.value, name);
    let finished = finishing.next();
    for (; !finished.done; finished = finishing.next()) yield PARSING_SHARE;
    yield 1;
    return finished.value;
  } catch (error) {
    throw error instanceof InputError ? new InputError(`${name}: ${error.message}`) : error;
  }
}
