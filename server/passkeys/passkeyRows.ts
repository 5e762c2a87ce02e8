import { and, eq } from 'drizzle-orm';

import type { Database } from '@/server/db/database';
import { passkeys, type PasskeyRow } from '@/server/db/schema';
import { ApiError } from '@/server/http/apiError';
import type { Passkey } from '@/types/account';

export function buildPasskey({ id, createdAt, lastUsedAt }: PasskeyRow): Passkey {
  return { id, createdAt: createdAt.getTime(), lastUsedAt: lastUsedAt?.getTime() ?? null };
}

export async function listPasskeys(db: Database, userId: string): Promise<Passkey[]> {
  const rows = await db
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(passkeys.createdAt);
  return rows.map(buildPasskey);
}

export async function deletePasskey(
  db: Database,
  userId: string,
  passkeyId: string,
): Promise<void> {
  const { rowCount } = await db
    .delete(passkeys)
    .where(and(eq(passkeys.userId, userId), eq(passkeys.id, passkeyId)));
  if (rowCount === 0) throw new ApiError('not_found', 'passkeyId is unknown.');
}
