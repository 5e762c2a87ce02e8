import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';

import { Root } from '@/app/Root';
import { createSampleRecords } from '@/dev/samples/sampleRecords';
import { listPhotoIds } from '@/rules/records';
import { createAppStore } from '@/store/createAppStore';
import { createMemoryKeyValueStorage } from '@/test/support/memoryKeyValueStorage';
import { createMemoryPhotoFiles, SAMPLE_PHOTO } from '@/test/support/memoryPhotoFiles';
import { createMemoryTokenStore } from '@/test/support/memoryTokenStore';

const SESSION_ID = randomUUID();

function createAsyncMock(value?) {
  return jest.fn().mockResolvedValue(value);
}

export function createFocusModeMock() {
  return {
    requestAuthorization: createAsyncMock(true),
    selectApps: createAsyncMock(2),
    startShield: createAsyncMock(),
    clearShield: createAsyncMock(),
  };
}

/** Answers the first sync with one session. Every later request fails as if offline. */
function stubApi(account, records) {
  const data = {
    status: 'ok',
    account,
    serverTime: Date.now(),
    rejected: [],
    sessions: [
      { id: SESSION_ID, records: Object.values(records), storedPhotoIds: listPhotoIds(records) },
    ],
    settings: [],
    cursor: 1,
    hasMore: false,
  };
  axios.defaults.adapter = jest
    .fn()
    .mockRejectedValue(new Error('Network Error'))
    .mockResolvedValueOnce({ status: 200, headers: {}, data });
}

export function advanceTime(milliseconds = 50) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function layOutPhotoArea() {
  fireEvent(screen.getByTestId('aspect-fit'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
  await advanceTime();
}

/** Renders the whole app on Home, signed in, with one session tagged "Kitchen". */
export async function renderApp({
  isCompleted = false,
  entitlement = 'active',
  focusMode = null,
  billing = null,
} = {}) {
  jest.useFakeTimers();
  const account = {
    id: randomUUID(),
    email: 'user@example.com',
    createdAt: Date.now(),
    epoch: 0,
    fuzz: 0,
    level: 1,
    entitlement: { status: entitlement, until: null },
  };
  const records = createSampleRecords(
    { createdAt: Date.now(), tags: ['Kitchen'], isCompleted },
    randomUUID,
  );
  stubApi(account, records);

  const services = {
    apiUrl: 'http://localhost',
    billing,
    focusMode,
    cheerFeedback: { playSound: createAsyncMock(), playHaptic: createAsyncMock() },
    crashReporter: { reportError: jest.fn() },
    fileSharing: { shareFile: createAsyncMock() },
    photoCache: { clearCachedPhotos: jest.fn() },
    photoFiles: createMemoryPhotoFiles(),
    photoLibrary: { savePhotos: createAsyncMock(true) },
    shareImageEncoder: { encodeImage: createAsyncMock(new Uint8Array([1])) },
    systemSettings: { openSubscriptionSettings: createAsyncMock() },
    tokenStore: createMemoryTokenStore(),
  };
  for (const photoId of listPhotoIds(records))
    await services.photoFiles.importPhoto(account.id, photoId, SAMPLE_PHOTO);

  const keyValueStorage = createMemoryKeyValueStorage();
  const store = createAppStore({
    ...services,
    keyValueStorage,
    createUuid: randomUUID,
    reportError: services.crashReporter.reportError,
  });
  await store.start();
  await store.actions.completeSignIn({ token: 'token', account });
  render(<Root services={services} store={store} />);
  await advanceTime(1000);
  return { services, store, keyValueStorage };
}
