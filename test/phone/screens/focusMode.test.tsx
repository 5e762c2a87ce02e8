import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createFocusModeMock,
  pressControl,
  renderApp,
} from '@/test/phone/support/renderApp';

const HOUR_MS = 3_600_000;

async function startFocusMode() {
  const focusMode = createFocusModeMock();
  await renderApp({ focusMode });
  await pressControl('button', 'Settings');
  await pressControl('switch', /Offer focus mode/);
  await pressControl('button', 'Back');
  await pressControl('button', /Kitchen/);
  await pressControl('switch', /Focus mode/);
  return focusMode;
}

test('Settings omits focus mode on a platform without it', async () => {
  await renderApp({ focusMode: null });

  await pressControl('button', 'Settings');

  expect(screen.queryByText(/focus mode/i)).toBeNull();
});

test('a shield left by an earlier launch is cleared', async () => {
  const focusMode = createFocusModeMock();

  await renderApp({ focusMode });

  expect(focusMode.clearShield).toHaveBeenCalled();
});

test('the system is told to end the shield after an hour', async () => {
  const focusMode = await startFocusMode();

  const [expiresAt] = focusMode.startShield.mock.lastCall;

  expect(expiresAt - Date.now()).toBeCloseTo(HOUR_MS, -3);
});

test('the switch turns off when the shield expires', async () => {
  await startFocusMode();
  expect(screen.getByRole('switch')).toBeChecked();

  await advanceTime(HOUR_MS);

  expect(screen.getByRole('switch')).not.toBeChecked();
});
