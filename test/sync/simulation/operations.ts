import { OVERWHELM_LEVELS } from '@/rules/overwhelmLevels';
import { EFFORTS } from '@/rules/stepOrder';
import { ApiError } from '@/services/api/apiError';
import { SAMPLE_PHOTO } from '@/test/support/memoryPhotoFiles';
import { DAY_MS, type TestDevice } from '@/test/sync/support/testDevice';
import {
  dropRequest,
  dropResponse,
  passThroughRequest,
  respondWithError,
} from '@/test/sync/support/testNetwork';
import type { Session, Step } from '@/types/session';

import { createSessionLog, type HistoryLog, logTick, type SessionLog } from './historyLog';
import { createRandom, type Random } from './random';

export type OperationContext = { device: TestDevice; random: Random; log: HistoryLog };
type SessionContext = OperationContext & { session: Session; sessionLog: SessionLog };
type StepContext = SessionContext & { step: Step };

const UNRELIABLE_INTERCEPTORS = [
  passThroughRequest,
  passThroughRequest,
  passThroughRequest,
  dropRequest,
  dropResponse,
  respondWithError(500, 'internal_error'),
];

export async function createSession({ device, random, log }: OperationContext) {
  const { epoch } = device.state.account;
  const sessionId = await device.createSession(random.drawItem([1, 1, 2] as const));
  log.set(sessionId, createSessionLog(epoch));
}

function toggleStep({ device, session, sessionLog, step }: StepContext) {
  device.actions.setStepDone(session.id, step.id, !step.done);
  logTick(sessionLog, device, step, !step.done);
}

function tickRemainingSteps(context: SessionContext) {
  for (const step of context.session.steps) if (!step.done) toggleStep({ ...context, step });
}

function editStep({ device, random, session, step }: StepContext) {
  device.actions.setStepText(session.id, step.id, `Edit ${random.drawInteger(1000)}`);
}

function addStep({ device, random, session }: SessionContext) {
  device.actions.addStep(session.id, { text: 'Custom step', effort: random.drawItem(EFFORTS) });
}

function deleteStep({ device, random, session, sessionLog, step }: StepContext) {
  const undoDeletion = device.actions.deleteStep(session.id, step.id);
  sessionLog.deletedStepIds.add(step.id);
  if (step.done) logTick(sessionLog, device, step, false);
  if (random.drawBoolean()) return;

  const remainingIds = device.getSession(session.id).steps.map(({ id }) => id);
  undoDeletion();
  const restored = device.getSession(session.id).steps.find(({ id }) => !remainingIds.includes(id));
  if (restored?.done) logTick(sessionLog, device, restored, true);
}

function splitStep({ device, session, step }: StepContext) {
  return device.actions.splitStep(session.id, step.id);
}

function undoSplit({ device, session, step }: StepContext) {
  if (step.parentStepId) device.actions.undoSplit(session.id, step.parentStepId);
}

function changeLevel({ device, random, session }: SessionContext) {
  device.actions.setOverwhelmLevel(session.id, random.drawItem(OVERWHELM_LEVELS));
}

function editSession({ device, random, session }: SessionContext) {
  device.actions.setTags(session.id, [`tag ${random.drawInteger(5)}`]);
  device.actions.setPaused(session.id, random.drawBoolean());
}

function takePhoto({ device, random, session }: SessionContext) {
  const kind = random.drawItem(['before', 'after', 'after'] as const);
  return device.actions.savePhoto(session.id, kind, SAMPLE_PHOTO);
}

async function deleteSession({ device, session, sessionLog }: SessionContext) {
  await device.actions.deleteSession(session.id);
  sessionLog.isDeleted = true;
}

async function deleteAllData({ device }: OperationContext) {
  await device.actions.deleteAllData().catch((error) => {
    if (!(error instanceof ApiError)) throw error;
  });
}

function changeSetting({ device, random }: OperationContext) {
  device.actions.updateSetting(random.drawItem(['soundOn', 'hapticsOn']), random.drawBoolean());
}

function changeNetwork({ device, random }: OperationContext) {
  const interceptors = random.drawItem([
    [passThroughRequest],
    [dropRequest],
    UNRELIABLE_INTERCEPTORS,
  ]);
  // Its own sequence, so that the timing of requests never shifts the sequence of operations.
  const faultRandom = createRandom(String(random.drawInteger(1e9)));
  device.network.intercept('*', (...parameters) =>
    faultRandom.drawItem(interceptors)(...parameters),
  );
}

/** The offset from the last sync is wrong until the next one, and the token becomes due. */
function changeClock({ device, random }: OperationContext) {
  device.clock.skewMs = random.drawItem([-DAY_MS, 0, DAY_MS]);
}

function syncDevice({ device }: OperationContext) {
  return device.actions.syncNow();
}

function startBackgroundSync({ device }: OperationContext) {
  void device.actions.syncNow();
}

function killDuringSync({ device, random }: OperationContext) {
  return device.interruptOperation(random.drawInteger(6), device.actions.syncNow);
}

function bindToSession(operation: (context: SessionContext) => unknown) {
  return async (context: OperationContext) => {
    const sessionId = context.random.drawItem([...context.log.keys()].slice(-3));
    const session = await context.device.loadSession(sessionId);
    if (session) await operation({ ...context, session, sessionLog: context.log.get(sessionId) });
  };
}

function bindToStep(operation: (context: StepContext) => unknown) {
  return bindToSession((context) => {
    const step = context.random.drawItem(context.session.steps);
    return step && operation({ ...context, step });
  });
}

const WEIGHTED_OPERATIONS: [weight: number, operation: (context: OperationContext) => unknown][] = [
  [3, createSession],
  [24, bindToStep(toggleStep)],
  [5, bindToSession(tickRemainingSteps)],
  [5, bindToStep(editStep)],
  [4, bindToSession(addStep)],
  [6, bindToStep(deleteStep)],
  [8, bindToStep(splitStep)],
  [4, bindToStep(undoSplit)],
  [3, bindToSession(changeLevel)],
  [3, bindToSession(editSession)],
  [4, bindToSession(takePhoto)],
  [2, bindToSession(deleteSession)],
  [1, deleteAllData],
  [2, changeSetting],
  [8, changeNetwork],
  [4, changeClock],
  [16, syncDevice],
  [10, startBackgroundSync],
  [8, killDuringSync],
];
const OPERATION_POOL = WEIGHTED_OPERATIONS.flatMap(([weight, operation]) =>
  Array(weight).fill(operation),
);

export async function runRandomOperation(context: OperationContext) {
  const { epoch } = context.device.state.account;
  try {
    await context.random.drawItem(OPERATION_POOL)(context);
  } catch (error) {
    // An action rejects if a background sync applies "Delete all data" while it runs.
    await context.device.waitForWrites();
    if (context.device.state.account.epoch === epoch) throw error;
  }
  await context.device.waitForWrites();
}
