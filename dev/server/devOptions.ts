import type { ServerOptions } from '@/server/context';
import { createSmtpCodeSender } from '@/server/mail/smtpCodeSender';
import { createDirectoryStorage } from '@/server/photos/directoryStorage';

import { devPurchaseVerifier } from './devPurchaseVerifier';
import { samplePlanner } from './samplePlanner';

// All local clients share one IP address, and sample data is uploaded in bulk.
const LOCAL_RATE_LIMIT = 1_000_000;

type DevSettings = {
  databaseUrl: string;
  photoDirectory: string;
  smtpUrl: string;
  webOrigins: string[];
  plannerTimeoutMs: number;
};

export function createDevOptions(settings: DevSettings): ServerOptions {
  return {
    databaseUrl: settings.databaseUrl,
    secret: 'development-only-secret',
    relyingParty: {
      id: 'localhost',
      webOrigins: settings.webOrigins,
      iosAppIds: [],
      android: null,
    },
    codeSender: createSmtpCodeSender(settings.smtpUrl, 'Smidge <sign-in@smidge.test>'),
    photoStorage: createDirectoryStorage(settings.photoDirectory),
    planner: samplePlanner,
    plannerTimeoutMs: settings.plannerTimeoutMs,
    purchaseVerifier: devPurchaseVerifier,
    rateLimits: {
      codesPerIp: LOCAL_RATE_LIMIT,
      signInAttemptsPerIp: LOCAL_RATE_LIMIT,
      uploadsPerUser: LOCAL_RATE_LIMIT,
    },
  };
}
