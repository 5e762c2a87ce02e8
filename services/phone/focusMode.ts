import { focusModeModule } from '@/modules/focus-mode';
import type { FocusMode } from '@/services/interfaces/focusMode';

/** Null on Android, which has no permission that lets an ordinary app limit other apps. */
export const phoneFocusMode: FocusMode | null = focusModeModule;
