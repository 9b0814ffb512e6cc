import { micplan } from '../../../tests/support/cli';

test('with no text, lists the whole catalogue', () => {
  expect(micplan('gear', '--json').json()).toHaveLength(443);
});

test('searches by several words, quoted or not', () => {
  const [first] = micplan('gear', 'ulxd', 'g50', '--json').json();
  expect(first).toMatchObject({ id: 'shure-ulx-d-g50', blockName: 'G50', lowMHz: 470, highMHz: 534 });
  expect(micplan('gear', 'ulxd j50a').stdout).toMatch(
    /shure-ulx-d-j50a .* 572–608, 614–616 MHz .*unconfirmed/,
  );
});

test('says which model matched, and marks barred bands', () => {
  expect(micplan('gear', 'UR1 J5', '--json').json()[0]).toMatchObject({
    model: 'UR1',
    usStanding: 'mayBeBarred',
  });
  expect(micplan('gear', 'smqv 26').stdout).toMatch(/Block 26 \(SMQV\) .* barred\n\nBarred: Nothing/);
});

test('no match is an empty answer, not a failure', () => {
  expect(micplan('gear', 'qqq', '--json')).toMatchObject({ status: 0, stdout: '[]\n' });
  expect(micplan('gear', 'qqq').stdout).toMatch(/^No band matches "qqq"\. Try the model/);
});
