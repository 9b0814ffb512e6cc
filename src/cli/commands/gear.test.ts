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

test('no match is an empty answer, not a failure', () => {
  expect(micplan('gear', 'qqq', '--json')).toMatchObject({ status: 0, stdout: '[]\n' });
  expect(micplan('gear', 'qqq').stdout).toBe('No band matches "qqq".\n');
});
