// Firebase's JavaScript runs unmodified, with its global handlers. Only its native modules are faked.

const USER_CONTENT = 'Fold the towel in the bedroom for user@example.com';
const originalGlobalHandler = ErrorUtils.getGlobalHandler();

function createNativeModules(isCollectionEnabled) {
  const firebaseJson = jest.requireActual('@/firebase.json')['react-native'];
  return {
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      FIREBASE_RAW_JSON: JSON.stringify(firebaseJson),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    },
    NativeRNFBTurboCrashlytics: {
      isCrashlyticsCollectionEnabled: isCollectionEnabled,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled:
        firebaseJson.crashlytics_javascript_exception_handler_chaining_enabled,
      logPromise: jest.fn(),
      setAttribute: jest.fn(),
      recordErrorPromise: jest.fn(),
      crashWithStackPromise: jest.fn(),
    },
  };
}

/** Loads fresh modules, because Firebase installs its handlers once per process. */
function launchReporter({ isFirebaseConfigured = true, isCollectionEnabled = true } = {}) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { isFirebaseConfigured } } }));
  const nativeModules = isFirebaseConfigured ? createNativeModules(isCollectionEnabled) : {};
  const { AppRegistry, NativeModules } = jest.requireActual('react-native');
  Object.assign(NativeModules, nativeModules);
  const setWrapperProvider = jest.spyOn(AppRegistry, 'setWrapperComponentProvider');
  const reactNativeHandler = jest.fn();
  ErrorUtils.setGlobalHandler(reactNativeHandler);

  const reporter = jest.requireActual('@/services/phone/crashReporter').createCrashReporter();
  const crashlytics = nativeModules.NativeRNFBTurboCrashlytics;
  return { reporter, reactNativeHandler, setWrapperProvider, crashlytics };
}

async function throwUncaught(value, { isFatal }) {
  ErrorUtils.getGlobalHandler()(value, isFatal);
  await jest.runAllTimersAsync();
}

function expectRedactedReport(nativeMethod, errorName) {
  expect(nativeMethod.mock.calls).toEqual([[expect.objectContaining({ message: errorName })]]);
  expect(JSON.stringify(nativeMethod.mock.calls)).not.toContain(USER_CONTENT);
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
});

afterEach(() => {
  jest.useRealTimers();
  globalThis.__DEV__ = true;
  delete globalThis.HermesInternal;
  ErrorUtils.setGlobalHandler(originalGlobalHandler);
});

describe('in a release build with Firebase', () => {
  test('reportError omits the message', async () => {
    const { reporter, crashlytics } = launchReporter();

    reporter.reportError(new TypeError(USER_CONTENT));
    await jest.runAllTimersAsync();

    expectRedactedReport(crashlytics.recordErrorPromise, 'TypeError');
  });

  test('reportError sends the frames of the original error', async () => {
    const { reporter, crashlytics } = launchReporter();

    reporter.reportError(new TypeError(USER_CONTENT));
    await jest.runAllTimersAsync();

    const [report] = crashlytics.recordErrorPromise.mock.lastCall;
    expect(report.frames[0].file).toContain('crashReporter.test.ts');
  });

  test('a fatal error crashes without its message', async () => {
    const { crashlytics } = launchReporter();

    await throwUncaught(new RangeError(USER_CONTENT), { isFatal: true });

    expectRedactedReport(crashlytics.crashWithStackPromise, 'RangeError');
  });

  test('a fatal error is not rethrown natively by React Native', async () => {
    const { reactNativeHandler } = launchReporter();

    await throwUncaught(new RangeError(USER_CONTENT), { isFatal: true });

    expect(reactNativeHandler).not.toHaveBeenCalled();
  });

  test('FatalErrorBoundary wraps the root component', () => {
    const [getWrapperComponent] = launchReporter().setWrapperProvider.mock.lastCall;

    expect(getWrapperComponent().name).toBe('FatalErrorBoundary');
  });

  test('a thrown string is not written to the Crashlytics log', async () => {
    const { crashlytics } = launchReporter();

    await throwUncaught(USER_CONTENT, { isFatal: true });

    expect(crashlytics.logPromise).not.toHaveBeenCalled();
    expectRedactedReport(crashlytics.crashWithStackPromise, 'NonErrorValue');
  });

  test('a non-fatal uncaught error is recorded without a crash', async () => {
    const { crashlytics } = launchReporter();

    await throwUncaught(new RangeError(USER_CONTENT), { isFatal: false });

    expect(crashlytics.crashWithStackPromise).not.toHaveBeenCalled();
    expectRedactedReport(crashlytics.recordErrorPromise, 'RangeError');
  });

  test('an unhandled rejection in Hermes is recorded without its message', async () => {
    const { crashlytics } = launchReporter();
    const [tracker] = HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

    tracker.onUnhandled(1, new SyntaxError(USER_CONTENT));
    await jest.runAllTimersAsync();

    expectRedactedReport(crashlytics.recordErrorPromise, 'SyntaxError');
  });

  test("Firebase's own rejection handler sends nothing", async () => {
    const { crashlytics } = launchReporter();
    // That handler is inactive while __DEV__ is true.
    globalThis.__DEV__ = false;

    jest.requireActual('promise/setimmediate').reject(new Error(USER_CONTENT));
    await jest.runAllTimersAsync();

    expect(crashlytics.recordErrorPromise).not.toHaveBeenCalled();
  });
});

test('a debug build passes the original error to React Native', async () => {
  const { reactNativeHandler } = launchReporter({ isCollectionEnabled: false });
  const error = new Error(USER_CONTENT);

  await throwUncaught(error, { isFatal: true });

  expect(reactNativeHandler).toHaveBeenCalledWith(error, true);
});

test('a build without the Firebase native modules accepts reports', () => {
  const { reporter } = launchReporter({ isFirebaseConfigured: false });

  expect(() => reporter.reportError(new Error(USER_CONTENT))).not.toThrow();
});
