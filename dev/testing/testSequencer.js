const { default: DefaultSequencer } = require('@jest/test-sequencer');

const isComponentTest = test => test.path.endsWith('.tsx');

/**
 * With an empty cache, the first component test spends a minute transforming
 * React Native and its libraries. One worker does that while the others run the
 * Node tests; started together, each would transform the same files.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const componentTests = sortedTests.filter(isComponentTest);
    return [
      ...componentTests.slice(0, 1),
      ...sortedTests.filter(test => !isComponentTest(test)),
      ...componentTests.slice(1),
    ];
  }
};
