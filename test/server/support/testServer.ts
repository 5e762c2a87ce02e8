import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dropDatabase } from '@/dev/server/database';
import { createDevOptions } from '@/dev/server/devOptions';
import { signInWithoutCode } from '@/dev/server/devSignIn';
import { startInbox } from '@/dev/server/inbox';
import { api } from '@/server/api';
import { createServerContext, type ServerOptions } from '@/server/context';
import { createApp } from '@/server/http/app';
import type { Entitlement } from '@/types/account';

import { createTestDatabase } from './testDatabase';

export const TEST_ORIGIN = 'http://localhost:8081';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** The real API on a loopback port, with its own database, photo directory and SMTP inbox. */
export async function startTestServer({
  logLevel = 'warn',
  ...overrides
}: Partial<ServerOptions> & { logLevel?: string } = {}) {
  const databaseUrl = overrides.databaseUrl ?? (await createTestDatabase());
  const photoDirectory = await mkdtemp(join(tmpdir(), 'smidge-photos-'));
  const inbox = await startInbox();
  const options = createDevOptions({
    databaseUrl,
    photoDirectory,
    smtpUrl: inbox.smtpUrl,
    webOrigins: [TEST_ORIGIN],
    plannerTimeoutMs: 30_000,
  });

  const logLines: string[] = [];
  const routes: { method: string; url: string }[] = [];
  const app = createApp({ logLevel, logStream: { write: (line) => logLines.push(line) } });
  app.addHook('onRoute', ({ method, url }) => {
    routes.push({ method: String(method), url });
  });
  const context = await createServerContext({ ...options, ...overrides }, app.log);
  await app.register(api, context);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    app,
    context,
    db: context.db,
    databaseUrl,
    photoDirectory,
    inbox,
    logLines,
    routes,

    /** Resolves to `{ token, account }`. Each call issues a new token, as for another device. */
    signIn(email = generateEmail(), entitlement: Entitlement['status'] = 'active') {
      return signInWithoutCode(context.db, email, entitlement);
    },

    async queryRows(statement: string, parameters: unknown[] = []) {
      return (await context.db.$client.query(statement, parameters)).rows;
    },

    /** The user's object keys: `<user id>/<random>/full.jpg` and `thumbnail.jpg` per photo. */
    async listObjectKeys(userId: string) {
      if (!existsSync(join(photoDirectory, userId))) return [];
      const paths = await readdir(join(photoDirectory, userId), { recursive: true });
      return paths.filter((path) => path.endsWith('.jpg')).map((path) => `${userId}/${path}`);
    },

    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await inbox.stop();
      await rm(photoDirectory, { recursive: true, force: true });
      if (!overrides.databaseUrl) await dropDatabase(databaseUrl);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
