import type { Account, Settings } from '@/types/account';
import type { SignInResponse } from '@/types/api/auth';
import type { OverwhelmLevel, PlannedStep } from '@/types/plan';
import type { PhotoKind } from '@/types/records';
import type { PhotoSize, PreparedPhoto, Session } from '@/types/session';

type NewSessionInput = {
  photo: PreparedPhoto;
  tags: string[];
  overwhelmLevel: OverwhelmLevel;
};

export type SplitResult = 'split' | 'too_deep' | 'offline' | 'failed';

export type AccountActions = {
  markPromiseSeen(): void;
  completeSignIn(response: SignInResponse): Promise<void>;
  /** Stores an account that the API returned, for example after a purchase. */
  updateAccount(account: Account): void;
  updateSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): void;
  /** Works offline. Local data stays for the account's return. */
  signOut(): Promise<void>;
  /** Rejects with an `ApiError`, and deletes nothing locally, if the server is unreachable. */
  deleteAllData(): Promise<void>;
  deleteAccount(): Promise<void>;
};

/** Actions that return void update the state synchronously and need a loaded session. */
export type SessionActions = {
  /** Resolves with the id once the session is stored and loaded. Planning continues after. */
  createSession(input: NewSessionInput): Promise<string>;
  loadSession(sessionId: string): Promise<void>;
  /** Reads a session without keeping it in the state. */
  readSession(sessionId: string): Promise<Session | null>;
  retryPlan(sessionId: string): void;
  setOverwhelmLevel(sessionId: string, level: OverwhelmLevel): void;
  setPaused(sessionId: string, paused: boolean): void;
  setSavedToGallery(sessionId: string, savedToGallery: boolean): void;
  setTags(sessionId: string, tags: string[]): void;
  deleteSession(sessionId: string): Promise<void>;
};

export type StepActions = {
  setStepDone(sessionId: string, stepId: string, done: boolean): void;
  setStepText(sessionId: string, stepId: string, text: string): void;
  addStep(sessionId: string, step: Pick<PlannedStep, 'text' | 'effort'>): void;
  /** Returns a function that undoes the deletion. */
  deleteStep(sessionId: string, stepId: string): () => void;
  splitStep(sessionId: string, stepId: string): Promise<SplitResult>;
  undoSplit(sessionId: string, parentStepId: string): void;
};

export type PhotoActions = {
  /** Adds or replaces a photo. The previous file is deleted only after the new one is stored. */
  savePhoto(sessionId: string, kind: PhotoKind, photo: PreparedPhoto): Promise<void>;
  /** The local file's URI, downloading it first if needed. Null if it is not available now. */
  resolvePhotoUri(sessionId: string, photoId: string, size: PhotoSize): Promise<string | null>;
};

export type DraftActions = {
  /** Replaces any earlier draft. Rejects if the disk is full. */
  savePhotoDraft(photo: PreparedPhoto, tags: string[]): Promise<void>;
  resolvePhotoDraftUri(): Promise<string | null>;
  discardPhotoDraft(): Promise<void>;
};

type SyncActions = {
  /** Pushes, pulls, uploads and plans now. Resolves when the attempt ends, and never rejects. */
  syncNow(): Promise<void>;
};

export type Actions = AccountActions &
  SessionActions &
  StepActions &
  PhotoActions &
  DraftActions &
  SyncActions;
