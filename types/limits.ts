// Kept apart from the schemas so that screens can read a limit without loading zod.
export const MAX_STEP_TEXT_LENGTH = 140;
export const MAX_ZONE_LENGTH = 40;
export const MAX_STEP_MINUTES = 60;
export const MIN_SPLIT_CHILD_COUNT = 2;
export const MAX_SPLIT_CHILD_COUNT = 3;
export const MAX_PLANNED_STEP_COUNT = 100;
export const MAX_TAG_LENGTH = 24;
export const MAX_TAG_COUNT = 8;
export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const THUMBNAIL_EDGE_PIXELS = 480;
export const MAX_SESSIONS_PER_SYNC = 50;
export const SIGN_IN_CODE_LENGTH = 6;
