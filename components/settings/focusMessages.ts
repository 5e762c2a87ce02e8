export const FOCUS_REFUSED_MESSAGE =
  'Focus mode needs Screen Time access, so it’s staying off. Everything else works without it.';
