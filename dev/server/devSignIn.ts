import { normalizeEmail } from '@/rules/signIn';
import { signInUser } from '@/server/accounts/tokens';
import { findOrCreateUser, getUser } from '@/server/accounts/users';
import { setEntitlement } from '@/server/billing/entitlements';
import type { Database } from '@/server/db/database';
import type { Entitlement } from '@/types/account';
import type { SignInResponse } from '@/types/api/auth';

import { createDevEntitlement } from './devPurchaseVerifier';

/** Creates the account if needed. Without `status`, its entitlement is unchanged. */
export async function signInWithoutCode(
  db: Database,
  email: string,
  status?: Entitlement['status'],
): Promise<SignInResponse> {
  const { id: userId } = await findOrCreateUser(db, normalizeEmail(email));
  if (status) await setEntitlement(db, { userId }, createDevEntitlement(status));
  return signInUser(db, await getUser(db, userId));
}
