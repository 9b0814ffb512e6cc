const { default: Sequencer } = require('@jest/test-sequencer');

/** One worker compiles the app while the rest test the core. Otherwise each would compile it, side by side. */
module.exports = class extends Sequencer {
  sort(tests) {
    const longestFirst = super.sort(tests);
    const app = longestFirst.filter(({ path }) => path.endsWith('.tsx'));
    return [...app.slice(0, 1), ...longestFirst.filter((test) => !app.includes(test)), ...app.slice(1)];
  }
};
