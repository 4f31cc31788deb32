import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';
import { join } from 'node:path';

const SOURCE_FILES = '\\.[jt]sx?$';

/** These ship as ES modules or uncompiled, so Babel has to see them. */
const COMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify',
  'victory-native',
  'd3-',
  'internmap',
  'its-fine',
  'lucide-react-native',
  'eventsource-parser',
  '@noble',
  '@scure',
];

/** A global is slow to reach from Jest's sandbox, and React reaches for these with each element. */
const BUSY_GLOBALS = ['globalThis', 'Object', 'Array', 'Symbol', 'Error', 'Math'];

/** Compiles as Metro does for the store: with the app's own settings, and for Hermes. */
function compilerFor(preset) {
  const [babelJest, options] = preset.transform[SOURCE_FILES];
  const configFile = join(import.meta.dirname, 'app/babel.config.js');
  return [babelJest, { configFile, caller: { ...options.caller, engine: 'hermes' } }];
}

function projectFor(name, preset, testMatch) {
  const compiler = compilerFor(preset);
  return {
    displayName: name,
    preset: `jest-expo/${name}`,
    testMatch,
    testEnvironment: '<rootDir>/test/jest/environment.cjs',
    resolver: 'react-native-reanimated/jest/resolver',
    sandboxInjectedGlobals: BUSY_GLOBALS,
    transform: { [SOURCE_FILES]: compiler, '\\.mjs$': compiler },
    transformIgnorePatterns: [
      `/node_modules/(?!${COMPILED_PACKAGES.join('|')})`,
      '/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
  };
}

const ACCEPTANCE = '<rootDir>/test/acceptance/*.test.tsx';
const SCREENS = '<rootDir>/app/**/*.test.tsx';

// Jest runs the tests that render (.test.tsx). Vitest runs the rest (.test.ts), far faster.
export default {
  globalSetup: '<rootDir>/test/jest/startServer.js',
  globalTeardown: '<rootDir>/test/jest/stopServer.js',
  // Tests wait on events, never on time. This only has to outlast a busy machine's first compile.
  testTimeout: 180_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  // With nothing left running, a worker that large can still need over the default 0.5 s to end.
  workerGracefulExitTimeout: 2500,
  projects: [
    projectFor('ios', iosPreset, [ACCEPTANCE, SCREENS]),
    projectFor('android', androidPreset, [ACCEPTANCE]),
  ],
};
