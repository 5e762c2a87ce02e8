import { waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { startStore } from '@/app/startStore';
import { createAppStore } from '@/store/createAppStore';

jest.mock('@/store/createAppStore', () => ({ createAppStore: jest.fn() }));

test('a failed start ends the loading state that holds the splash screen', async () => {
  createAppStore.mockReturnValue({
    state: createStore(() => ({ authStatus: 'loading' })),
    start: () => Promise.reject(new Error('SQLITE_IOERR')),
  });

  const { state } = startStore({ crashReporter: { reportError: jest.fn() } });

  await waitFor(() => expect(state.getState().authStatus).toBe('signed_out'));
});
