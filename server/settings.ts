import { z } from 'zod';

import {
  databaseUrlSchema,
  logLevelSchema,
  parseEnvironment,
  plannerTimeoutSchema,
  portSchema,
} from './environment';
import type { RelyingParty } from './passkeys/relyingParty';
import type { S3Settings } from './photos/s3Storage';

const FINGERPRINT_PATTERN = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));

const serverSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PASSKEY_RP_ID: z.hostname(),
  IOS_APP_IDS: listSchema.default([]),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema,
  TRUSTED_PROXIES: listSchema.optional(),
  LOG_LEVEL: logLevelSchema.default('info'),
  PLANNER_TIMEOUT_SECONDS: plannerTimeoutSchema,
});

const androidSchema = z.object({
  ANDROID_PACKAGE_NAME: z.string(),
  ANDROID_CERT_FINGERPRINTS: listSchema.pipe(
    z.array(z.string().toUpperCase().regex(FINGERPRINT_PATTERN)),
  ),
});

const s3Schema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

function readAndroidSettings(env: NodeJS.ProcessEnv): RelyingParty['android'] {
  if (!env.ANDROID_PACKAGE_NAME && !env.ANDROID_CERT_FINGERPRINTS) return null;
  const variables = parseEnvironment(androidSchema, env);
  return {
    packageName: variables.ANDROID_PACKAGE_NAME,
    certificateFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
  };
}

export function readS3Settings(env: NodeJS.ProcessEnv): S3Settings {
  const variables = parseEnvironment(s3Schema, env);
  return {
    endpoint: variables.S3_ENDPOINT,
    region: variables.S3_REGION,
    bucket: variables.S3_BUCKET,
    accessKeyId: variables.S3_ACCESS_KEY_ID,
    secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
  };
}

function readStorageSettings(env: NodeJS.ProcessEnv): { directory: string } | S3Settings {
  if (Boolean(env.PHOTO_DIRECTORY) === Boolean(env.S3_ENDPOINT)) {
    throw new Error('Exactly one of PHOTO_DIRECTORY and S3_ENDPOINT must be set.');
  }
  return env.PHOTO_DIRECTORY ? { directory: env.PHOTO_DIRECTORY } : readS3Settings(env);
}

/** The production settings, except those that `createPlanner` reads. */
export function readSettings(env: NodeJS.ProcessEnv) {
  const variables = parseEnvironment(serverSchema, env);
  const relyingParty: RelyingParty = {
    id: variables.PASSKEY_RP_ID,
    webOrigins: [`https://${variables.PASSKEY_RP_ID}`],
    iosAppIds: variables.IOS_APP_IDS,
    android: readAndroidSettings(env),
  };
  return {
    databaseUrl: variables.DATABASE_URL,
    secret: variables.AUTH_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
    plannerTimeoutMs: variables.PLANNER_TIMEOUT_SECONDS * 1000,
    relyingParty,
    storage: readStorageSettings(env),
  };
}
