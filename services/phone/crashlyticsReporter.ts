import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
// @ts-expect-error The `promise` package has no declarations for this entry point.
import polyfillRejectionTracking from 'promise/setimmediate/rejection-tracking';
import { AppRegistry } from 'react-native';

import type { CrashReporter } from '@/services/interfaces/crashReporter';

import { FatalErrorBoundary } from './FatalErrorBoundary';
import { redactError } from './redactError';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

function replaceGlobalErrorHandler(reporter: CrashReporter): void {
  // Firebase's handler records its argument and exits the process, whatever `isFatal` is.
  const firebaseHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (isFatal) firebaseHandler(redactError(error), isFatal);
    else reporter.reportError(error);
  });
}

function replaceRejectionHandler(reporter: CrashReporter): void {
  // Firebase tracks the `promise` polyfill, whereas the app's promises belong to Hermes.
  polyfillRejectionTracking.disable();
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => reporter.reportError(reason),
  });
}

export function createCrashlyticsReporter(): CrashReporter {
  // This call installs an error handler and a rejection handler that both send `error.message`.
  const crashlytics = getCrashlytics();
  const reporter: CrashReporter = {
    reportError: (error) => recordError(crashlytics, redactError(error)),
  };
  // Collection is off in debug builds, where LogBox needs the original error.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    replaceGlobalErrorHandler(reporter);
    replaceRejectionHandler(reporter);
    AppRegistry.setWrapperComponentProvider(() => FatalErrorBoundary);
  }
  return reporter;
}
