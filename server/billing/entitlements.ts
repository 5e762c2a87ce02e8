import { eq } from 'drizzle-orm';

import { normalizeEmail } from '@/rules/signIn';
import type { Database } from '@/server/db/database';
import { users, type UserRow } from '@/server/db/schema';
import type { Entitlement } from '@/types/account';

/** Returns the updated row, or undefined if no user matches. */
export async function setEntitlement(
  db: Database,
  owner: { userId: string } | { email: string },
  { status, until }: Entitlement,
): Promise<UserRow | undefined> {
  const matchesOwner =
    'userId' in owner ? eq(users.id, owner.userId) : eq(users.email, normalizeEmail(owner.email));
  const [user] = await db
    .update(users)
    .set({ entitlementStatus: status, entitlementUntil: until === null ? null : new Date(until) })
    .where(matchesOwner)
    .returning();
  return user;
}
