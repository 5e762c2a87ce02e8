import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { advanceTime, pressControl, renderApp } from '@/test/phone/support/renderApp';

jest.mock('@/components/ui/AppText', () => ({
  AppText: jest.fn(jest.requireActual('@/components/ui/AppText').AppText),
}));

const STEPS = ['Carry two mugs to the sink', 'Put three books on a shelf', 'Pick up two socks'];

async function renderChecklist() {
  const app = await renderApp();
  await pressControl('button', /Kitchen/);
  return app;
}

test('a tick plays a haptic and a sound', async () => {
  const { services } = await renderChecklist();

  await pressControl('checkbox', STEPS[0]);

  expect(services.cheerFeedback.playHaptic).toHaveBeenCalledWith('step');
  expect(services.cheerFeedback.playSound).toHaveBeenCalledWith('step');
});

test.each([
  ['Tuft’s sounds', 'playSound'],
  ['Haptics', 'playHaptic'],
])('with "%s" off, a tick does not call %s', async (setting, method) => {
  const { services } = await renderApp();
  await pressControl('button', 'Settings');
  await pressControl('switch', setting);
  await pressControl('button', 'Back');
  await pressControl('button', /Kitchen/);

  await pressControl('checkbox', STEPS[0]);

  expect(services.cheerFeedback[method]).not.toHaveBeenCalled();
});

test('a tick re-renders no other row, heading, button or screen', async () => {
  await renderChecklist();
  AppText.mockClear();

  await pressControl('checkbox', STEPS[0]);

  const renderedTexts = new Set(AppText.mock.calls.map(([props]) => props.children));
  const listTexts = [...STEPS, 'Counter', 'Less', 'Add a step', 'End for now', 'Recent'];
  expect(listTexts.filter((text) => renderedTexts.has(text))).toEqual([STEPS[0]]);
});

test('a cheer is announced explicitly only on iOS, which has no live regions', async () => {
  await renderChecklist();
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  await pressControl('checkbox', STEPS[0]);

  const expected = Platform.OS === 'ios' ? [expect.stringMatching(/1 of 3 done/)] : [];
  expect(announce.mock.calls.map(([message]) => message)).toEqual(expected);
});

test('the last tick leads to the celebration', async () => {
  await renderChecklist();

  for (const step of STEPS) await pressControl('checkbox', step);
  await advanceTime(1000);

  expect(screen.getByText('You did all three.')).toBeOnTheScreen();
});

test('taking back the last tick at once stays on the list', async () => {
  await renderChecklist();

  for (const step of [...STEPS, STEPS[2]]) await pressControl('checkbox', step);
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'End for now' })).toBeOnTheScreen();
});

test('a full disk is explained, and the tick stays', async () => {
  const { keyValueStorage } = await renderChecklist();
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await pressControl('checkbox', STEPS[0]);

  expect(screen.getByText(/storage looks full/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: STEPS[0] })).toBeChecked();
});
