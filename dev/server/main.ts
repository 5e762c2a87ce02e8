import { resolve } from 'node:path';

import cors from '@fastify/cors';
import fastifyStatic from '@fastify/static';
import closeWithGrace from 'close-with-grace';
import { z } from 'zod';

import { api } from '@/server/api';
import { createServerContext } from '@/server/context';
import {
  databaseUrlSchema,
  logLevelSchema,
  parseEnvironment,
  plannerTimeoutSchema,
  portSchema,
} from '@/server/environment';
import { exitWithError } from '@/server/exitWithError';
import { createApp } from '@/server/http/app';
import { createPlanner, hasPlannerSettings } from '@/server/planner/createPlanner';

import { DEFAULT_DATABASE_URL, ensureDatabase } from './database';
import { createDevOptions } from './devOptions';
import { devRoutes } from './devRoutes';
import { startInbox } from './inbox';

const SHUTDOWN_TIMEOUT_MS = 2000;

const environmentSchema = z.object({
  HOST: z.string().default('localhost'),
  PORT: portSchema,
  DATABASE_URL: databaseUrlSchema.default(DEFAULT_DATABASE_URL),
  PHOTO_DIRECTORY: z.string().default('.data/photos'),
  WEB_ORIGIN: z.url().default('http://localhost:8081'),
  WEB_BUILD_DIRECTORY: z.string().optional(),
  LOG_LEVEL: logLevelSchema.default('warn'),
  PLANNER_TIMEOUT_SECONDS: plannerTimeoutSchema,
});

async function startDevServer(): Promise<void> {
  const variables = parseEnvironment(environmentSchema, process.env);
  await ensureDatabase(variables.DATABASE_URL);
  const inbox = await startInbox();
  const serverOrigin = `http://localhost:${variables.PORT}`;

  const options = createDevOptions({
    databaseUrl: variables.DATABASE_URL,
    photoDirectory: variables.PHOTO_DIRECTORY,
    smtpUrl: inbox.smtpUrl,
    webOrigins: [variables.WEB_ORIGIN, serverOrigin],
    plannerTimeoutMs: variables.PLANNER_TIMEOUT_SECONDS * 1000,
  });
  if (hasPlannerSettings(process.env)) options.planner = await createPlanner(process.env);

  const app = createApp({ logLevel: variables.LOG_LEVEL });
  const context = await createServerContext(options, app.log);
  await app.register(cors, {
    origin: variables.WEB_ORIGIN,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  await app.register(api, context);
  await app.register(devRoutes, { context, inbox });
  if (variables.WEB_BUILD_DIRECTORY) {
    await app.register(fastifyStatic, { root: resolve(variables.WEB_BUILD_DIRECTORY) });
  }

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await app.close();
    await inbox.stop();
  });
  await app.listen({ host: variables.HOST, port: variables.PORT });
  console.log(`Dev server listening at ${serverOrigin}`);
}

startDevServer().catch(exitWithError);
