// Runs the audio tests on the phone's engine. See dev/audio/testImplementation.ts.
process.env.AUDIO_ENGINE = 'native';

const { projects, testTimeout } = require('./jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'node'),
  displayName: 'engine',
  testTimeout,
  testMatch: [
    '<rootDir>/src/{audio,export,recording,samples}/**/*.test.ts',
    '<rootDir>/dev/audio/**/*.contract.test.ts',
    '**/*.engine.test.ts',
  ],
  testPathIgnorePatterns: ['/node_modules/'],
};
