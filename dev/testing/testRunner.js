// Jest reports a worker as leaked when it takes 500 ms to end, and Node takes
// about that long to finalize a worker's heap and native audio objects.
// `process.exit` skips the finalizers. A real leak never reaches `beforeExit`.
if (process.send !== undefined) {
  process.once('beforeExit', () => process.exit());
}

module.exports = require('jest-circus/runner');
