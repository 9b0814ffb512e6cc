import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { micplan } from '../../../tests/support/cli';

const folder = mkdtempSync(join(tmpdir(), 'micplan-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

function run(command: string, content: string | Buffer | object, ...flags: string[]) {
  const path = join(folder, 'input');
  writeFileSync(
    path,
    typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content),
  );
  return micplan(command, path, ...flags);
}

const LAV = {
  name: 'Lav',
  count: 8,
  tuningKhz: [[470100, 537575]],
  stepKhz: 25,
  spacingKhz: 350,
  im3TwoKhz: 100,
  im3ThreeKhz: 50,
  im5TwoKhz: 0,
};
const REQUEST = {
  rangesKhz: [
    [476000, 482000],
    [500000, 506000],
  ],
  lockedKhz: [501250],
  seed: 1,
  budgetMs: 1000,
  groups: [LAV],
};

describe('plan', () => {
  test('gives a plan that check passes', () => {
    const { assignments, unplaced } = run('plan', `\ufeff${JSON.stringify(REQUEST)}`, '--json').json();
    expect([assignments.length, unplaced]).toEqual([8, []]);
    expect(assignments[0]).toEqual({ name: 'Lav 1', group: 'Lav', frequencyKhz: expect.any(Number) });
    const list = [501250, ...assignments.map((unit) => unit.frequencyKhz)].join('\n');
    expect(run('check', list, '--spacing', '350').stdout).toBe('No conflicts among 9 frequencies.\n');
  });

  test('gives locks the analogue profile unless a flag says otherwise', () => {
    const request = { ...REQUEST, rangesKhz: [[501600, 501625]], groups: [{ ...LAV, count: 1 }] };
    expect(run('plan', request).stdout).toMatch(/Not placed: Lav 1\. .*spacing/);
    expect(run('plan', request, '--spacing', '350').stdout).toMatch(/Lav 1 +501\.600/);
  });

  test('reuses a locked frequency only in another slot or a zone that is apart, and repeats the zone', () => {
    const assigned = (lock: object, apart: string[][] = []) => {
      const groups = [{ ...LAV, count: 1, zone: 'Main', slots: ['Early'], filterKhz: 70000 }];
      const request = {
        rangesKhz: [[500000, 500000]],
        groups,
        locked: [{ frequencyKhz: 500000, ...lock }],
        apart,
      };
      return run('plan', request, '--json').json().assignments;
    };
    const reused = [{ name: 'Lav 1', group: 'Lav', frequencyKhz: 500000, zone: 'Main' }];
    expect(assigned({ zone: 'Tent' })).toEqual([]);
    expect(assigned({ zone: 'Tent' }, [['Main', 'Tent']])).toEqual(reused);
    expect(assigned({ zone: 'Main', slots: ['Late'] })).toEqual(reused);
  });

  test('gives a locked carrier the flags’ figures where it has none of its own', () => {
    // 4 × 501 − 3 × 500 is 504.
    const placed = (own: object) => {
      const locked = [{ frequencyKhz: 501000 }, { frequencyKhz: 504000, ...own }];
      const request = { rangesKhz: [[500000, 500000]], groups: [{ ...LAV, count: 1 }], locked };
      return run('plan', request, '--im7-two', '50', '--json').json().assignments.length;
    };
    expect([placed({}), placed({ im7TwoKhz: 0 })]).toEqual([0, 1]);
  });

  test.each([
    [{ ...REQUEST, apart: [['Main', 'Tent']] }, /zone "Main", but nothing/],
    [{ ...REQUEST, groups: [{ ...LAV, slots: [] }] }, /leave them out for always/],
    ['{', /not valid JSON/],
    [{ ...REQUEST, lockedKHz: [] }, /lockedKHz/],
    [{ ...REQUEST, rangesKhz: [[476, 482]] }, /whole kHz/],
    [{ ...REQUEST, rangesKhz: [[482000, 476000]] }, /low to high/],
    [{ ...REQUEST, groups: [{ ...LAV, count: 1e9 }] }, /0 to 1000[^]*groups\[0\]\.count/],
    [{ ...REQUEST, budgetMs: 1e9 }, /budgetMs/],
  ])('refuses %j', (request, message) => {
    expect(run('plan', request, '--json')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(message),
    });
  });
});

describe('check', () => {
  test('finds seventh and ninth orders when asked', () => {
    const { conflicts } = run(
      'check',
      '500 501 504 505',
      '--im3-three',
      '0',
      '--im7-two',
      '50',
      '--im9-two',
      '50',
      '--json',
    ).json();
    expect(conflicts.map(({ kind, victimKhz }) => `${kind} ${victimKhz}`)).toEqual([
      'im7Two 501000',
      'im7Two 504000',
      'im9Two 500000',
      'im9Two 505000',
    ]);
  });

  const LIST = 'Boom 500.000\nLav 1 501.000\nLav 2 502.075\n';

  test('lists conflicts and exits 0', () => {
    const result = run('check', Buffer.from(`\ufeff${LIST}`, 'utf16le'), '--json');
    expect(result.status).toBe(0);
    expect(result.json().conflicts[0]).toMatchObject({
      kind: 'im3Two',
      victimKhz: 500000,
      sourcesKhz: [501000, 502075],
    });
    expect(run('check', LIST).stdout).toMatch(/Lav 1 \(501\.000\) and Lav 2[^]*2 conflicts among 3/);
  });

  test('takes another profile', () => {
    expect(run('check', LIST, '--json', '--profile', 'digital').json().conflicts).toEqual([]);
    expect(run('check', LIST, '--json', '--im3-two', '0').json().conflicts).toEqual([]);
  });

  test('never calls an empty or unclear list clean', () => {
    expect(run('check', 'Name\n')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/no frequencies/),
    });
    expect(run('check', '500.250.000')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/more than one way/),
    });
  });
});
