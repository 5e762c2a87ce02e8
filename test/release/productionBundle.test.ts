import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';

import { expect } from 'expect';

import { runExpoCommand } from './support/expoCli';

const STAND_IN_NAME = /stand-?in|canned|fake|mock|stub|browser/i;
const TEST_LOGIN_STRINGS = ['/dev/sign-in', 'dev:yearly'];

const outputDirectory = mkdtempSync(join(tmpdir(), 'smidge-export-'));

function readOutput(path) {
  return readFileSync(join(outputDirectory, path), 'utf8');
}

function getBundlePath(platform) {
  return JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;
}

/** Lists the bundled modules outside node_modules, as paths such as `/app/Root.tsx`. */
function listAppModules(platform) {
  const { sources } = JSON.parse(readOutput(`${getBundlePath(platform)}.map`));
  return sources.filter((path) => !path.includes('/node_modules/'));
}

function findBundledStrings(platform, strings) {
  const code = readOutput(getBundlePath(platform));
  return strings.filter((string) => code.includes(string));
}

before(async () => {
  await runExpoCommand('expo', [
    'export',
    '--platform=ios',
    '--platform=android',
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
  ]);
});

after(() => rmSync(outputDirectory, { recursive: true, force: true }));

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} production bundle`, () => {
    test('positive control: has the production entry and a phone service', () => {
      expect(listAppModules(platform)).toEqual(
        expect.arrayContaining(['/index.ts', '/services/phone/tokenStore.ts']),
      );
    });

    test("positive control: has the token store's key as readable text", () => {
      expect(findBundledStrings(platform, ['bearer-token'])).toEqual(['bearer-token']);
    });

    test('has no module from dev/, test/ or bench/', () => {
      const modules = listAppModules(platform);

      expect(modules.filter((path) => /^\/(dev|test|bench)\//.test(path))).toEqual([]);
    });

    test('has no module that is named as a stand-in', () => {
      expect(listAppModules(platform).filter((path) => STAND_IN_NAME.test(path))).toEqual([]);
    });

    test('has no test login or test purchase', () => {
      expect(findBundledStrings(platform, TEST_LOGIN_STRINGS)).toEqual([]);
    });
  });
}
