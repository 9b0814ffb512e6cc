import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import { micplan } from '../../../tests/support/cli';

const folder = mkdtempSync(join(tmpdir(), 'micplan-tour-'));
const itinerary = join(folder, 'week.csv');
const GEAR = ['--gear', 'lectrosonics-wideband-hybrid-a1:4'];
writeFileSync(
  itinerary,
  'Date,City,State\n3/12/27,Los Angeles,CA\n3/13/27,OFF,\n3/14/27,Burbank,CA\n3/16/27,Toronto,ON\n3/18/27,Atlanta,GA\n',
);
afterAll(() => rmSync(folder, { recursive: true }));

test('tour plans each US stop, names the retunes, keeps a stop abroad, and writes one PDF', async () => {
  const { json, stderr } = micplan('tour', itinerary, ...GEAR, '--json', '--pdf', join(folder, 'week.pdf'));
  const { stops, retunes } = json();
  expect(stops).toMatchObject([
    { text: 'Los Angeles, CA', date: '2027-03-12', place: { kind: 'city' }, retuned: [] },
    { text: 'Burbank, CA', plan: { state: '4 of 4 tuned' }, retuned: [] },
    { date: '2027-03-16', plan: null, retuned: [], problem: expect.stringContaining('Canada') },
    { text: 'Atlanta, GA', retuned: stops[0].plan.assignments.map(({ name }) => name) },
  ]);
  expect([retunes, stderr]).toEqual([4, '']);
  const pdf = await PDFDocument.load(readFileSync(join(folder, 'week.pdf'), 'base64'));
  expect(pdf.getPageCount()).toBe(4);
});

test('--one-set says what it costs', () => {
  const { stdout } = micplan('tour', itinerary, ...GEAR, '--one-set', '--inside-contours');
  expect(stdout).toMatch(/^4 stops, no retunes\n.*\nOne set saves 4 retunes, but puts .* inside TV areas/);
});

test('tour needs gear, and a file', () => {
  expect(micplan('tour', itinerary)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('needs --gear'),
  });
  expect(micplan('tour', join(folder, 'none.txt'), ...GEAR).stderr).toContain('There is no file at');
});
