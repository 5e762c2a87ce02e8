import { execFile } from 'node:child_process';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = resolve(__dirname, '../../..');

/** Runs `command` from node_modules/.bin with Expo's network access off, and returns its stdout. */
export async function runExpoCommand(command, args, { cwd = REPOSITORY_ROOT, env = {} } = {}) {
  const executable = join(REPOSITORY_ROOT, 'node_modules/.bin', command);
  const { stdout } = await promisify(execFile)(executable, args, {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  return stdout;
}
