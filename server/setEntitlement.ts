import { parseArgs } from 'node:util';

import { z } from 'zod';

import { entitlementSchema } from '@/types/account';

import { getEntitlement } from './accounts/users';
import { setEntitlement } from './billing/entitlements';
import { openDatabase } from './db/database';
import { databaseUrlSchema, parseEnvironment } from './environment';
import { exitWithError } from './exitWithError';

const USAGE =
  'Usage: npm run set-entitlement -- --email EMAIL --status none|trial|active|expired [--until YYYY-MM-DD]';

const argumentsSchema = z.object({
  email: z.string(),
  status: entitlementSchema.shape.status,
  until: z.iso.date().optional(),
});

function readArguments() {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, status: { type: 'string' }, until: { type: 'string' } },
  });
  const result = argumentsSchema.safeParse(values);
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}

async function runCommand(): Promise<void> {
  const { email, status, until } = readArguments();
  const variables = parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), process.env);
  const db = openDatabase(variables.DATABASE_URL, console);
  const entitlement = { status, until: until ? Date.parse(until) : null };
  // The cause is PostgreSQL's own error; the ORM's wrapper only repeats the query.
  const user = await setEntitlement(db, { email }, entitlement).catch((error: Error) => {
    throw error.cause;
  });
  await db.$client.end();
  if (!user) throw new Error(`No account has the email address ${email}.`);
  console.log(`${user.email}: ${getEntitlement(user).status}, end date ${until ?? 'not set'}`);
}

runCommand().catch(exitWithError);
