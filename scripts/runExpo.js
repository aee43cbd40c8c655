import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps the CLI from contacting Expo's servers. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI until it exits, and throws if it fails. `options` go to `execFileSync`. */
export function runExpo(commandArguments, options) {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    stdio: 'pipe',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    ...options,
  });
}
