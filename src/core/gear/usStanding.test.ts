import { realData } from '../../../tests/support/data';
import { gearFromSpec, loadCatalogue } from './catalogue';
import { isBarredInUs, usStandingOf } from './usStanding';

test.each([
  ['lectrosonics-single-block-block-26', 'barred', 'barred'],
  ['lectrosonics-single-block-block-28', 'barred', 'barred'],
  ['sennheiser-ew-g3-e', 'barred', 'barred'],
  ['shure-ulx-d-jb', 'barred', 'barred'],
  ['shure-uhf-r-j5', 'mayBeBarred', 'ordinary'],
  ['shure-ulx-d-j50', 'mayBeBarred', 'ordinary'],
  ['shure-ulx-d-l50', 'mayBeBarred', 'ordinary'],
  ['sound-devices-a20-mini-spectraband', 'outerLimit', 'ordinary'],
  ['shure-ulx-d-j50a', 'ordinary', 'ordinary'],
  ['shure-axient-digital-k54', 'ordinary', 'ordinary'],
  ['shure-psm1000-x1', 'ordinary', 'ordinary'],
  ['comtek-216-series-216', 'ordinary', 'ordinary'],
  ['comtek-72-series-72', 'ordinary', 'ordinary'],
])('%s is %s, and %s once marked compliant', async (id, standing, whenCompliant) => {
  const [item] = gearFromSpec(await loadCatalogue(realData), id);
  expect(usStandingOf(item)).toBe(standing);
  expect(isBarredInUs(item)).toBe(/barred/i.test(standing));
  expect(usStandingOf({ ...item, usCompliant: true })).toBe(whenCompliant);
});

test('no band that is sold for the US today is barred', async () => {
  const current = (await loadCatalogue(realData)).filter((block) => block.currentInUs);
  expect(current.filter((block) => usStandingOf({ block, usCompliant: false }) === 'barred')).toEqual([]);
});
