// What screens read. Every value here derives from a session's records.
import type { OverwhelmLevel, PlannedStep, Scene } from './plan';
import type { StepRecord } from './records';

export type SessionStatus =
  'pending_plan' | 'planning' | 'active' | 'paused' | 'completed' | 'failed';

/** This device's progress with the session's plan request. It never syncs. */
export type PlanState = 'idle' | 'planning' | 'failed' | 'subscription_required';

export type PhotoSize = 'full' | 'thumbnail';

export type Photo = { photoId: string; width: number; height: number; cameraZoom: number };

/** A photo as the camera or the library produced it. */
export type SourcePhoto = { uri: string; cameraZoom: number };

/** Upright JPEG files in the cache, within the size limits and without metadata. */
export type PreparedPhoto = Omit<Photo, 'photoId'> & { uri: string; thumbnailUri: string };

/** A photo between the shutter and "Make my list". It never leaves the device. */
export type PhotoDraft = Pick<Photo, 'photoId' | 'cameraZoom'> & { tags: string[] };

export type Step = PlannedStep & {
  id: string;
  parentStepId: string | null;
  /** The number of splits above this step. */
  splitDepth: number;
  source: StepRecord['source'];
  done: boolean;
};

export type SessionSummary = {
  id: string;
  status: SessionStatus;
  createdAt: number;
  tags: string[];
  beforePhoto: Photo;
  afterPhoto: Photo | null;
  savedToGallery: boolean;
  stepCount: number;
  doneCount: number;
  /** Includes the completion bonus. */
  fuzz: number;
};

/** `editedAt` is the server-corrected time of the last change to the checklist. */
export type EditedSession = { summary: SessionSummary; editedAt: number };

export type Session = SessionSummary & {
  overwhelmLevel: OverwhelmLevel;
  completedAt: number | null;
  /** The visible steps, in display order. */
  steps: Step[];
  /** Null until the current before photo has been planned. */
  plan: { scene: Scene; notice: string | null } | null;
  /** True while the first plan, or more steps for a raised level, have yet to arrive. */
  isPlanPending: boolean;
  planState: PlanState;
};
