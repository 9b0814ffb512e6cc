import fc from 'fast-check';
import { toMilliwatts } from '../base/decibels';
import { reachOf, reachShareOf } from './reach';

const television = (ownDbm, belowDbm = -Infinity, aboveDbm = -Infinity) => ({
  ownMw: toMilliwatts(ownDbm),
  belowMw: toMilliwatts(belowDbm),
  aboveMw: toMilliwatts(aboveDbm),
});
const sharesOf = (...levels) =>
  ['open', 'street', 'indoors'].map((where) => reachShareOf(television(...levels), where));

test.each([
  [[-62.2], ['0.11', '0.38', '0.84']],
  [
    [-109.6, -22.3],
    ['0.21', '0.65', '0.97'],
  ],
])('levels of %j dBm leave the shares %j', (levels, shares) => {
  expect(sharesOf(...levels).map((share) => share.toFixed(2))).toEqual(shares);
});

test('each class includes its own least share', () => {
  expect([0.7, 0.699, 0.35, 0.349, 0.12, 0.119].map(reachOf)).toEqual([
    'full',
    'half',
    'half',
    'short',
    'short',
    'none',
  ]);
});

test('shelter, and distance from a neighbour’s edge, never cost reach', () => {
  const level = fc.integer({ min: -130, max: 0 });
  const property = fc.property(level, level, fc.integer({ min: 0, max: 5000 }), (own, below, fromKhz) => {
    const shares = sharesOf(own, below);
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    const at = (khz) => reachShareOf(television(own, below), 'open', khz, 6000 - khz);
    expect(at(fromKhz + 500)).toBeGreaterThanOrEqual(at(fromKhz));
  });
  fc.assert(property, { seed: 12 });
});
