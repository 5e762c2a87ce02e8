import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { exportWeb, WEB_BUILD_DIRECTORY } from '@/dev/exportWeb';
import { dropDatabase } from '@/dev/server/database';
import { startServerProcess } from '@/test/server/support/serverProcess';
import { generateDatabaseUrl } from '@/test/server/support/testDatabase';

import { CAMERA_FEED_PATHS, ROOM_PATHS } from './browser';

/** Serves the production web build and the API, on a database of their own. */
export async function startWebServer() {
  if (!process.env.REUSE_WEB_BUILD) exportWeb();
  await mkdir(dirname(CAMERA_FEED_PATHS.room), { recursive: true });
  await copyFile(ROOM_PATHS.messy, CAMERA_FEED_PATHS.room);

  const databaseUrl = generateDatabaseUrl();
  const photoDirectory = await mkdtemp(join(tmpdir(), 'smidge-photos-'));
  const server = await startServerProcess(['--import', 'tsx', 'dev/server/main.ts'], {
    DATABASE_URL: databaseUrl,
    PHOTO_DIRECTORY: photoDirectory,
    WEB_BUILD_DIRECTORY,
  });
  return {
    // WebAuthn needs a host name.
    url: server.url.replace('127.0.0.1', 'localhost'),
    databaseUrl,
    photoDirectory,
    async stopServer() {
      await server.stop();
      await dropDatabase(databaseUrl);
      await rm(photoDirectory, { recursive: true });
    },
  };
}
