import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { waitUntil } from '@/test/support/waitUntil';

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Builds the production server into a temporary directory. */
export async function buildServer() {
  const directory = await mkdtemp(join(tmpdir(), 'smidge build '));
  await symlink(resolve('node_modules'), join(directory, 'node_modules'), 'junction');
  const nodeArguments = ['--import', 'tsx', 'server/build.ts', '--outdir', directory];
  await promisify(execFile)(process.execPath, nodeArguments);
  return {
    mainPath: join(directory, 'main.mjs'),
    setEntitlementPath: join(directory, 'setEntitlement.mjs'),
    deleteFiles: () => rm(directory, { recursive: true }),
  };
}

/** Valid production settings. Nothing listens at the planner's loopback port. */
export async function createProductionEnvironment({ databaseUrl, inbox, photoDirectory }) {
  return {
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: 'a'.repeat(32),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Smidge <sign-in@example.com>',
    PASSKEY_RP_ID: 'example.com',
    PHOTO_DIRECTORY: photoDirectory,
    PLANNER_URL: `http://127.0.0.1:${await findFreePort()}/v1`,
    PLANNER_MODEL: 'test-model',
  };
}

/** `result` resolves to the exit code and the combined output. */
export function spawnNode(nodeArguments: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, nodeArguments, { env: { PATH: process.env.PATH, ...env } });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  return { child, result: once(child, 'close').then(([exitCode]) => ({ exitCode, output })) };
}

/** Starts a server on a free port, and resolves once its health route responds. */
export async function startServerProcess(nodeArguments: string[], env: Record<string, string>) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const { child, result } = spawnNode(nodeArguments, { ...env, PORT: String(port) });
  process.once('exit', () => child.kill());

  await waitUntil(async () => {
    if (child.exitCode !== null) throw new Error(`The server exited: ${(await result).output}`);
    const response = await fetch(`${url}/health`, { method: 'HEAD' }).catch(() => null);
    return response?.ok;
  });
  return {
    url,
    pid: child.pid,
    stop() {
      child.kill('SIGTERM');
      return result;
    },
  };
}
