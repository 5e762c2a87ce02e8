import concurrently from 'concurrently';

import { exitWithError } from '@/server/exitWithError';

import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { ensureDatabase } from './server/database';

const PORT = process.env.PORT ?? '3000';
const WEB_PORT = process.env.WEB_PORT ?? '8081';

async function startDevelopment() {
  await ensureDatabase();
  const webOrigin = `http://localhost:${WEB_PORT}`;
  console.log(`\nSmidge is starting at ${webOrigin}. Stop it with Ctrl-C.\n`);

  const { result } = concurrently(
    [
      { name: 'server', command: 'tsx dev/server/main.ts', env: { PORT, WEB_ORIGIN: webOrigin } },
      {
        name: 'app',
        command: `expo start dev --dev-client --port ${WEB_PORT}`,
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: PORT },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  // The command that failed has already printed its error.
  await result.catch(() => process.exit(1));
}

startDevelopment().catch(exitWithError);
