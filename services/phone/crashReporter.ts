import Constants from 'expo-constants';

import type { CrashReporter } from '@/services/interfaces/crashReporter';

import type * as CrashlyticsReporterModule from './crashlyticsReporter';

/** Call once, before the app renders. A build without Firebase's config files discards reports. */
export function createCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.isFirebaseConfigured) return { reportError: () => {} };

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Firebase throws on import when it is not linked.
  const reporterModule: typeof CrashlyticsReporterModule = require('./crashlyticsReporter');
  return reporterModule.createCrashlyticsReporter();
}
