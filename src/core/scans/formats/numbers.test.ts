import fc from 'fast-check';
import { parseNumber } from './numbers';

test('a plain decimal of any length is read exactly as Number reads it', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^ ?-?[0-9]{1,10}([.][0-9]{0,8})?$/), (cell) => {
      expect(parseNumber(cell, '.')).toBe(Number(cell));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['', ' ', '-', ' -', '.', '-.', '1.2.3', '1-2', '--1', '0x10', '1:2', '1/2'])(
  '“%s” is no number',
  (cell) => {
    expect(parseNumber(cell, '.')).toBeNaN();
  },
);
