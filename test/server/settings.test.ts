import { test } from 'node:test';

import { expect } from 'expect';

import { readSettings } from '@/server/settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://smidge@localhost/smidge',
  AUTH_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'sign-in@example.com',
  PASSKEY_RP_ID: 'api.example.com',
  PHOTO_DIRECTORY: '/var/lib/smidge/photos',
};

const INVALID_VARIABLES = {
  DATABASE_URL: 'localhost',
  AUTH_SECRET: 'short',
  SMTP_URL: 'https://mail.example.com',
  PASSKEY_RP_ID: 'https://api.example.com',
  PORT: 'eighty',
  PLANNER_TIMEOUT_SECONDS: '0',
  ANDROID_CERT_FINGERPRINTS: 'AB:CD',
};

const readWithOverrides = (overrides) => readSettings({ ...REQUIRED_VARIABLES, ...overrides });

test('optional settings have defaults', () => {
  expect(readSettings(REQUIRED_VARIABLES)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    plannerTimeoutMs: 30_000,
    relyingParty: { id: 'api.example.com', webOrigins: ['https://api.example.com'] },
  });
});

for (const name of Object.keys(REQUIRED_VARIABLES)) {
  test(`an empty ${name} is named in the error`, () => {
    expect(() => readWithOverrides({ [name]: '' })).toThrow(name);
  });
}

for (const [name, value] of Object.entries(INVALID_VARIABLES)) {
  test(`${name}=${value} is invalid`, () => {
    expect(() => readWithOverrides({ [name]: value })).toThrow(`${name} is invalid`);
  });
}

test('an incomplete S3 configuration names a missing setting', () => {
  const overrides = { PHOTO_DIRECTORY: '', S3_ENDPOINT: 'https://s3.example.com' };
  expect(() => readWithOverrides(overrides)).toThrow('S3_BUCKET is not set.');
});

test('a directory and S3 cannot both be configured', () => {
  expect(() => readWithOverrides({ S3_ENDPOINT: 'https://s3.example.com' })).toThrow(
    'Exactly one of',
  );
});
