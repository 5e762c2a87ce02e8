import { eq, sql } from 'drizzle-orm';

import { runTransaction, type Database, type Transaction } from '@/server/db/database';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { users, type UserRow } from '@/server/db/schema';

import { requireUser } from './users';

type SyncState = Pick<
  UserRow,
  'epoch' | 'fuzz' | 'level' | 'settings' | 'sequence' | 'issuedCursors'
>;

const matchesUserId = eq(users.id, sql.placeholder('id'));

/** A placeholder whose value is encoded for the column of the same name. */
function bindColumn(name: keyof SyncState) {
  return sql.param(sql.placeholder(name), users[name]).getSQL();
}

const getLockQuery = definePreparedQuery((executor) =>
  executor.select().from(users).where(matchesUserId).for('no key update').prepare('lock_user'),
);

const getUpdateQuery = definePreparedQuery((executor) =>
  executor
    .update(users)
    .set({
      epoch: bindColumn('epoch'),
      fuzz: bindColumn('fuzz'),
      level: bindColumn('level'),
      settings: bindColumn('settings'),
      sequence: bindColumn('sequence'),
      issuedCursors: bindColumn('issuedCursors'),
    })
    .where(matchesUserId)
    .prepare('update_sync_state'),
);

/** Every write to a user's sessions, photos and planner results runs under this row lock. */
export function runWithUserLock<Result>(
  db: Database,
  userId: string,
  callback: (transaction: Transaction, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async (transaction) => {
    const [user] = await getLockQuery(transaction).execute({ id: userId });
    return callback(transaction, requireUser(user));
  });
}

/** `user` must be the row that `runWithUserLock` supplied. Returns the updated row. */
export async function updateLockedUser(
  transaction: Transaction,
  user: UserRow,
  changes: Partial<SyncState>,
): Promise<UserRow> {
  const updatedUser = { ...user, ...changes };
  await getUpdateQuery(transaction).execute(updatedUser);
  return updatedUser;
}
