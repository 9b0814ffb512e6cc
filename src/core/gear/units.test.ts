import { unitName, unitsDropped, unitsOf, withQuantity, withStar, withUnitName } from './units';

const LAVS = { nickname: 'Lav', quantity: 5, units: [] };
const namesOf = (item, units = unitsOf(item)) => units.map((unit) => unitName(item, unit));

test('a lower quantity drops unnamed, unlocked units first, and the rest keep their names', () => {
  const item = withStar(withUnitName(LAVS, 5, ' 田中 '), 1, true);
  expect(namesOf(item, unitsDropped(item, 3, [4]))).toEqual(['Lav 2', 'Lav 3']);
  const fewer = withQuantity(item, 3, [4]);
  expect(namesOf(fewer)).toEqual(['Lav 1', 'Lav 4', '田中']);
  expect(namesOf(withQuantity(fewer, 4))).toEqual(['Lav 1', 'Lav 2', 'Lav 4', '田中']);
});

test('two units cannot share a name, and an empty one gives the plain name back', () => {
  const named = withUnitName(LAVS, 1, 'Ana');
  expect(() => withUnitName(named, 2, 'Ana')).toThrow('Another unit is called Ana');
  expect(unitsOf(withUnitName(named, 1, ' '))[0].name).toBeNull();
});
