import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { PhotoStorage } from './photoStorage';

export function createDirectoryStorage(directory: string): PhotoStorage {
  return {
    async putObject(key, jpeg) {
      const path = join(directory, key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, jpeg, { mode: 0o600, flush: true });
    },

    async getObject(key) {
      try {
        return await readFile(join(directory, key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    async deleteObjects(keyPrefix) {
      await rm(join(directory, keyPrefix), { recursive: true, force: true });
    },
  };
}
