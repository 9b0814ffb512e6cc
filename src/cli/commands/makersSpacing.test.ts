import { micplan } from '../../../tests/support/cli';
import { bruteForceConflicts, profileOf } from '../../../tests/support/coordination';

test.each([
  ['shure-psm1000-g10', profileOf(350, 250, 50), 18],
  ['shure-slx-d-g58', profileOf(450, 200), 18],
  ['sennheiser-ew-iem-g4-a1', profileOf(400, 200, 100), 14],
])('18 of %s in Boise keep the figures of Wireless Workbench', (id, profile, least) => {
  const { plan } = micplan('scout', 'Boise, ID', '--gear', `${id}:18`, '--plan', '--json').json();
  expect(plan.assignments.length).toBeGreaterThanOrEqual(least);
  expect(
    bruteForceConflicts(plan.assignments.map(({ frequencyKhz }) => ({ frequencyKhz, profile }))),
  ).toEqual([]);
});
