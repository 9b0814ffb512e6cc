const { default: Sequencer } = require('@jest/test-sequencer');

/** The app's suites take longest, so they start early: one phone's at once, the other's when the app is compiled. */
module.exports = class extends Sequencer {
  sort(tests) {
    const longestFirst = super.sort(tests);
    const app = longestFirst.filter(({ path }) => path.endsWith('suites.test.ts'));
    const rest = longestFirst.filter((test) => !app.includes(test));
    const early = rest.splice(0, rest.length / 4);
    return [...app.slice(0, 1), ...early, ...app.slice(1), ...rest];
  }
};
