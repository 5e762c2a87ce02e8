import { devSettings } from '@/dev/devSettings';
import type { FocusMode } from '@/services/interfaces/focusMode';

const SELECTED_APP_COUNT = 3;

export const devFocusMode: FocusMode = {
  requestAuthorization: async () => devSettings.getState().screenTime === 'granted',
  selectApps: async () => SELECTED_APP_COUNT,
  startShield: async () => devSettings.setState({ isShieldActive: true }),
  clearShield: async () => devSettings.setState({ isShieldActive: false }),
};
