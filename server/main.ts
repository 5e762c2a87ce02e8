import closeWithGrace from 'close-with-grace';

import { api } from './api';
import { createServerContext, type ServerOptions } from './context';
import { exitWithError } from './exitWithError';
import { createApp } from './http/app';
import { createSmtpCodeSender } from './mail/smtpCodeSender';
import { createDirectoryStorage } from './photos/directoryStorage';
import { configureImageLibrary } from './photos/encodePhoto';
import { createS3Storage } from './photos/s3Storage';
import { createPlanner } from './planner/createPlanner';
import { readSettings } from './settings';

// Added to the planner timeout, so that a plan in progress finishes before the process exits.
const SHUTDOWN_MARGIN_MS = 5000;

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const { databaseUrl, secret, relyingParty, plannerTimeoutMs, storage } = settings;
  const options: ServerOptions = {
    databaseUrl,
    secret,
    relyingParty,
    plannerTimeoutMs,
    planner: await createPlanner(process.env),
    codeSender: createSmtpCodeSender(settings.smtpUrl, settings.mailFrom),
    photoStorage:
      'directory' in storage ? createDirectoryStorage(storage.directory) : createS3Storage(storage),
    // Selling subscriptions needs a store's verifier here. See docs/server.md.
    purchaseVerifier: null,
  };

  configureImageLibrary();
  const app = createApp(settings);
  await app.register(api, await createServerContext(options, app.log));
  closeWithGrace(
    { delay: plannerTimeoutMs + SHUTDOWN_MARGIN_MS, logger: false },
    async ({ err }) => {
      if (err) app.log.error({ err }, 'Uncaught error');
      await app.close();
    },
  );
  await app.listen({ host: settings.host, port: settings.port });
}

startServer().catch(exitWithError);
