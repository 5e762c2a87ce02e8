import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { REPOSITORY_ROOT, runExpoCommand } from './expoCli';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'firebase.json',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
];

/** A temporary copy of the native configuration. Prebuild writes to the directory it runs in. */
export function createNativeProject() {
  const directory = mkdtempSync(join(tmpdir(), 'smidge-prebuild-'));

  async function runAutolinking(command, platform) {
    const args = [command, '--platform', platform, '--json'];
    return JSON.parse(await runExpoCommand('expo-modules-autolinking', args, { cwd: directory }));
  }

  return {
    directory,

    async runPrebuild({ files = {}, env = {} }) {
      for (const input of PREBUILD_INPUTS) {
        cpSync(join(REPOSITORY_ROOT, input), join(directory, input), { recursive: true });
      }
      for (const [path, content] of Object.entries(files)) {
        writeFileSync(join(directory, path), content);
      }
      symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(directory, 'node_modules'));
      await runExpoCommand('expo', ['prebuild', '--no-install'], { cwd: directory, env });
    },

    async listExpoModules(platform) {
      return (await runAutolinking('resolve', platform)).modules;
    },

    async listReactNativeModules(platform) {
      return Object.values((await runAutolinking('react-native-config', platform)).dependencies);
    },

    readFile: (path) => readFileSync(join(directory, path), 'utf8'),
    deleteDirectory: () => rmSync(directory, { recursive: true }),
  };
}
