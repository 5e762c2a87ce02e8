import { act, screen } from '@testing-library/react-native';
import axios from 'axios';

import { pressControl, renderApp } from '@/test/phone/support/renderApp';

test('a render error is reported, and the user can carry on', async () => {
  const { services, store } = await renderApp();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  act(() => store.state.setState({ allSessions: [{ invalid: true }] }));

  await pressControl('button', 'Gallery');
  await pressControl('button', 'Carry on');

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
  expect(screen.getByText('Level 1')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('without a billing adapter, the paywall says that the store is unreachable', async () => {
  await renderApp({ entitlement: 'none' });

  await pressControl('button', 'Start with a photo');

  expect(screen.getByText(/can’t reach the store/)).toBeOnTheScreen();
});

test('past sessions open after the subscription has expired', async () => {
  await renderApp({ entitlement: 'expired' });

  await pressControl('button', /Kitchen/);

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

test('a renewal that the server does not know of is reported to it', async () => {
  const billing = { getEntitlement: async () => ({ status: 'active', receipt: 'renewal' }) };

  await renderApp({ entitlement: 'expired', billing });

  expect(axios.defaults.adapter).toHaveBeenCalledWith(
    expect.objectContaining({ url: '/v1/purchases', data: '{"receipt":"renewal"}' }),
  );
});
