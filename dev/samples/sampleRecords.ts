import { ROOM_SIZE } from '@/dev/artwork/roomSize';
import { addPlan } from '@/rules/edits/planEdits';
import { createSession, setPhoto } from '@/rules/edits/sessionEdits';
import { setStepDone } from '@/rules/edits/stepEdits';
import { applyDrafts } from '@/rules/merge';
import { listVisibleSteps } from '@/rules/visibleSteps';
import type { PlannedStep } from '@/types/plan';
import type { SessionRecords } from '@/types/records';

const SAMPLE_STEPS: PlannedStep[] = [
  { zone: 'Counter', effort: 'quick', minutes: 2, text: 'Carry two mugs to the sink' },
  { zone: 'Table', effort: 'quick', minutes: 2, text: 'Put three books on a shelf' },
  { zone: 'Floor', effort: 'quick', minutes: 1, text: 'Pick up two socks' },
];

export type SampleSession = {
  createdAt: number;
  tags: string[];
  steps?: PlannedStep[];
  isCompleted: boolean;
};

/** The records of a planned session. A completed one also has every tick and an after photo. */
export function createSampleRecords(
  { createdAt, tags, steps = SAMPLE_STEPS, isCompleted }: SampleSession,
  createUuid: () => string,
): SessionRecords {
  const context = { now: createdAt, deviceId: 'sample' };
  const createPhoto = () => ({ photoId: createUuid(), ...ROOM_SIZE, cameraZoom: 0 });
  const photo = createPhoto();
  const level = steps.length > SAMPLE_STEPS.length ? 5 : 1;

  const created = applyDrafts(
    {},
    createSession({ photo, tags, overwhelmLevel: level }, createdAt),
    context,
  );
  const planDrafts = addPlan(
    created,
    { photoId: photo.photoId, level, existingSteps: [] },
    { scene: 'mess', steps, notice: null },
  );
  const planned = applyDrafts(created, planDrafts, context);
  if (!isCompleted) return planned;

  const ticks = listVisibleSteps(planned).flatMap(({ id }) =>
    setStepDone(planned, id, true, createdAt),
  );
  return applyDrafts(planned, [...ticks, ...setPhoto('after', createPhoto())], context);
}
