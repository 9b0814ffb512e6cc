// Runs every `*.suite.tsx`. Jest loads and warms up React Native afresh for each test file, which took longer than
// the tests. For one suite: npx jest --selectProjects ios --testPathPattern suites -t '^gear '
import { readdirSync } from 'node:fs';

jest.mock('expo-constants', () => ({ expoConfig: { ...jest.requireActual('../../app.json').expo } }));

afterEach(() => jest.restoreAllMocks());

for (const file of readdirSync(__dirname).filter((name) => name.endsWith('.suite.tsx')))
  describe(file.split('.')[0], () => void jest.requireActual(`./${file}`));
