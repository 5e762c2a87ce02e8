import { screen } from '@testing-library/react-native';
import axios from 'axios';

import { advanceTime, pressControl, renderApp } from '@/test/phone/support/renderApp';

test('a restore that finishes after the paywall was closed leaves Home in place', async () => {
  let resolveRestore;
  const billing = {
    getOffers: async () => [],
    getEntitlement: async () => ({ status: 'none', receipt: null }),
    restore: () => new Promise((resolve) => (resolveRestore = resolve)),
  };
  const { store } = await renderApp({ entitlement: 'none', billing });
  const account = {
    ...store.state.getState().account,
    entitlement: { status: 'active', until: null },
  };
  await pressControl('button', 'Start with a photo');
  await pressControl('button', 'Restore a purchase');
  await pressControl('button', 'Close');

  axios.defaults.adapter.mockResolvedValueOnce({ status: 200, headers: {}, data: account });
  resolveRestore({ status: 'active', receipt: 'receipt' });
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Start with a photo' })).toBeOnTheScreen();
});
