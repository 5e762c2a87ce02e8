import { getLevel } from '@/rules/fuzz';
import { mergeSettingRecords } from '@/rules/settings';
import { startEpoch } from '@/server/accounts/deletion';
import { runWithUserLock, updateLockedUser } from '@/server/accounts/userLock';
import { buildAccount } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/database';
import type { UserRow } from '@/server/db/schema';
import { runDueCleanups } from '@/server/photos/photoCleanup';
import type { SyncRequest, SyncResponse } from '@/types/api/sync';

import { getIssuedCursor, recordIssuedCursor } from './issuedCursors';
import { pullSessions } from './pullSessions';
import { pushSessions } from './pushSessions';

type SyncResult = { response: SyncResponse; hasQueuedCleanups?: boolean };

async function exchangeRecords(
  transaction: Transaction,
  user: UserRow,
  request: SyncRequest,
): Promise<SyncResult> {
  const push = await pushSessions(transaction, user, request);
  const page = await pullSessions(transaction, user.id, request.cursor, push);
  const updatedUser = await updateLockedUser(transaction, user, {
    sequence: push.sequence,
    fuzz: push.fuzz,
    level: getLevel(push.fuzz),
    settings: mergeSettingRecords(user.settings, request.settings),
    issuedCursors: recordIssuedCursor(user.issuedCursors, request.deviceId, page.cursor),
  });
  return {
    response: {
      status: 'ok',
      account: buildAccount(updatedUser),
      serverTime: Date.now(),
      rejected: push.rejected,
      settings: updatedUser.settings,
      ...page,
    },
    hasQueuedCleanups: push.hasQueuedCleanups,
  };
}

async function processRequest(
  transaction: Transaction,
  user: UserRow,
  request: SyncRequest,
): Promise<SyncResult> {
  if (request.epoch < user.epoch) {
    return { response: { status: 'epoch_changed', account: buildAccount(user) } };
  }
  if (request.epoch > user.epoch) {
    // A restored backup predates a "Delete all data", so the deletion is applied again.
    const account = buildAccount(await startEpoch(transaction, user, request.epoch));
    return { response: { status: 'server_behind', account }, hasQueuedCleanups: true };
  }
  if (request.cursor > getIssuedCursor(user.issuedCursors, request.deviceId)) {
    return { response: { status: 'server_behind', account: buildAccount(user) } };
  }
  return exchangeRecords(transaction, user, request);
}

/** Pushes and pulls in one transaction. */
export async function syncDevice(
  context: ServerContext,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const result = await runWithUserLock(context.db, userId, (transaction, user) =>
    processRequest(transaction, user, request),
  );
  if (result.hasQueuedCleanups) await runDueCleanups(context, userId);
  return result.response;
}
