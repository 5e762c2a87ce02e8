import { createStore } from 'zustand/vanilla';

import { getCheerMoment, selectCheerLine } from '@/rules/cheers';
import type { Point } from '@/rules/geometry';
import type { Session, Step } from '@/types/session';

export const BURST_DURATION_MS = 950;
const MAX_BURST_COUNT = 3;

type Cheer = Pick<Session, 'doneCount' | 'stepCount'> & {
  sessionId: string;
  index: number;
  line: string;
};

/** `origin` is in window coordinates. */
type Burst = { id: number; origin: Point; fuzz: number };

export type CheerState = { cheer: Cheer | null; bursts: Burst[] };
export type CheerStore = ReturnType<typeof createCheerStore>;

/** The short-lived effects of a tick. None of this state is stored. */
export function createCheerStore() {
  const state = createStore<CheerState>(() => ({ cheer: null, bursts: [] }));
  const usedLinesBySession = new Map<string, string[]>();
  let nextBurstId = 0;

  /** `session` already counts `step` as done. */
  function addCheer(session: Session, step: Step) {
    const { id: sessionId, createdAt, doneCount, stepCount } = session;
    const usedLines = usedLinesBySession.get(sessionId) ?? [];
    const line = selectCheerLine(getCheerMoment(step, session), usedLines, createdAt + doneCount);
    usedLinesBySession.set(sessionId, [...usedLines, line]);
    state.setState({ cheer: { sessionId, index: usedLines.length, line, doneCount, stepCount } });
  }

  function clearCheer() {
    state.setState({ cheer: null });
  }

  function removeBurst(burst: Burst) {
    state.setState(({ bursts }) => ({ bursts: bursts.filter((other) => other !== burst) }));
  }

  function addBurst(origin: Point, fuzz: number) {
    const burst = { id: nextBurstId++, origin, fuzz };
    state.setState(({ bursts }) => ({ bursts: [...bursts, burst].slice(-MAX_BURST_COUNT) }));
    setTimeout(() => removeBurst(burst), BURST_DURATION_MS);
  }

  return { state, addCheer, clearCheer, addBurst };
}
