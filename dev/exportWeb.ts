import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

export const WEB_BUILD_DIRECTORY = resolve('dev/dist');

/** Writes the production web build of the dev entry, for browser tests and benchmarks. */
export function exportWeb() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', 'dev'], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
