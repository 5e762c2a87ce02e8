import { createStore } from 'zustand/vanilla';

export const SETTING_CHOICES = {
  library: { files: 'My files', messy: 'Messy room', tidy: 'Tidy room' },
  store: { working: 'Works', cancelling: 'Cancels', failing: 'Fails', unreachable: 'Unreachable' },
  screenTime: { granted: 'Granted', refused: 'Refused' },
};

type Choices = typeof SETTING_CHOICES;

export type DevSettings = { [Name in keyof Choices]: keyof Choices[Name] } & {
  panel: 'on' | 'off';
  isShieldActive: boolean;
};

/** How the stand-ins behave. The dev panel edits it, and so do query parameters in a browser. */
export const devSettings = createStore<DevSettings>(() => ({
  library: 'files',
  store: 'working',
  screenTime: 'granted',
  panel: 'on',
  isShieldActive: false,
}));
