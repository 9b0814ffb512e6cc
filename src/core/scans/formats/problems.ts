import { InputError } from '../../base/errors';

const MAX_QUOTED_LENGTH = 40;

export function notAScan(reason: string): InputError {
  return new InputError(`This is not a scan that can be read: ${reason}.`);
}

/** `Line 3: "500.250.000" is not a frequency.` */
export function badValue(line: number, value: string, problem: string): InputError {
  const shown = value
    .trim()
    .slice(0, MAX_QUOTED_LENGTH)
    .replace(/[\u0000-\u001f\u007f-\u009f]/g, '?');
  return new InputError(`Line ${line}: "${shown}" ${problem}.`);
}
