import { micplan } from '../../../tests/support/cli';

test('prints a table, and how an address was read', () => {
  const { status, stdout } = micplan('places', '4000 Warner Blvd.,', 'Burbank, CA 91522');
  expect(status).toBe(0);
  expect(stdout).toMatch(/91522, Burbank, CA +zip +34\.\d{4} +-118\.\d{4}\n.*ZIP code/);
});

test('prints up to five places as JSON, with the chosen country first', () => {
  const places = micplan('places', 'birmingham', '--country', 'UK', '--json').json();
  expect(places).toHaveLength(5);
  expect(places[0]).toMatchObject({ label: 'Birmingham, England, UK', country: 'UK', source: 'geocoder' });
});

test('fails on standard error when nothing matches', () => {
  const { status, stdout, stderr } = micplan('places', 'zzqxv', '--json');
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toContain("Couldn't find that place");
});
