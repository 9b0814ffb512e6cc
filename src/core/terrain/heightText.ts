// Heights as ASCII that JSON need not escape. Each is stored as its difference from the one before, folded to
// a whole number: any leading digits from `]` to `~`, then one last digit from `#` to `[`. Most take one.
const LAST_DIGIT_CODE = 35;
const LAST_DIGITS = 57;
const LEADING_DIGIT_CODE = 93;
const LEADING_DIGITS = 34;

export function encodeHeights(heightsM: Int16Array): string {
  return Array.from(heightsM, (heightM, cell) => {
    const change = heightM - (cell > 0 ? heightsM[cell - 1] : 0);
    const folded = change < 0 ? -2 * change - 1 : 2 * change;
    const codes = [LAST_DIGIT_CODE + (folded % LAST_DIGITS)];
    for (let rest = Math.floor(folded / LAST_DIGITS); rest > 0; rest = Math.floor(rest / LEADING_DIGITS)) {
      codes.unshift(LEADING_DIGIT_CODE + (rest % LEADING_DIGITS));
    }
    return String.fromCharCode(...codes);
  }).join('');
}

export function decodeHeights(text: string): Int16Array {
  const heightsM = new Int16Array(text.length);
  let cells = 0;
  let heightM = 0;
  let leading = 0;
  for (let at = 0, end = text.length; at < end; at++) {
    const code = text.charCodeAt(at);
    if (code >= LEADING_DIGIT_CODE) {
      leading = leading * LEADING_DIGITS + code - LEADING_DIGIT_CODE;
    } else {
      const folded = leading * LAST_DIGITS + code - LAST_DIGIT_CODE;
      heightM += (folded >> 1) ^ -(folded & 1);
      heightsM[cells++] = heightM;
      leading = 0;
    }
  }
  return heightsM.subarray(0, cells);
}
