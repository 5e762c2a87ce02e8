import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { pressControl, renderApp } from '@/test/phone/support/renderApp';

beforeEach(async () => {
  await renderApp({ isCompleted: true });
  await pressControl('button', /Kitchen/);
  await pressControl('button', 'Add a tag');
  fireEvent.changeText(screen.getByLabelText('Name this place'), 'Pantry');
});

test('Back saves a tag whose field is still focused', async () => {
  await pressControl('button', 'Back');

  expect(screen.getByText('Kitchen, Pantry')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('hiding the keyboard saves the typed tag', () => {
    const [, listener] = KeyboardEvents.addListener.mock.calls.findLast(
      ([eventName]) => eventName === 'keyboardDidHide',
    );

    act(() => listener());

    expect(screen.getByRole('checkbox', { name: 'Pantry' })).toBeChecked();
  });
}
