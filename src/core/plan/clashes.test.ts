import { gearOf, venueAt } from '../../../tests/support/advisories';
import { after, expectSound, khzAt, otherOn, planned, reviewAt } from '../../../tests/support/plan';
import { clashesOf } from './clashes';
import { addOthers, impactOf } from './others';
import { repairStop } from './planStop';
import { sceneOf } from './scene';
import { unitIdOf } from './show';
import { withStop } from './today';

const lavsInMoab = async (count) =>
  planned(await venueAt('Moab'), await gearOf(`lectrosonics-wideband-hybrid-a1:${count}`));

test('a crowd’s clashes are cut short, and hide neither a unit nor a newcomer', async () => {
  const crowd = Array.from({ length: 99 }, (_, i) => otherOn(470_310 + 25 * ((i * i * 7919) % 2503)));
  const at = after(await lavsInMoab(12), addOthers, crowd);
  const scene = sceneOf(at);
  expect(clashesOf(scene, scene.tuned).length).toBeLessThan(1000);
  expect(reviewAt(at).tally.unsafe).toBe(12);
  expect(impactOf(at, [otherOn(khzAt(at)[0] + 5000)]).moving).not.toEqual([]);
});

test('a repair also ends the clashes that were not listed', async () => {
  const start = await lavsInMoab(20);
  const evenly = start.show.units.map((unit, index) => [unitIdOf(unit), 470_500 + 1000 * index]);
  const at = { ...start, show: withStop(start, { frequenciesKhz: Object.fromEntries(evenly) }) };
  expectSound(after(at, repairStop));
});
