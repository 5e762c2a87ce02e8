import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/test/phone/support/renderApp';

const DIALOG_TITLE = 'Leave without sharing?';

function typeCaption(caption: string) {
  fireEvent.changeText(screen.getByLabelText('Caption (optional)'), caption);
}

async function sharePicture() {
  await pressControl('button', 'Share this picture');
  within(screen.getByTestId('offscreen-scene'))
    .getAllByTestId('scene-image', { includeHiddenElements: true })
    .forEach((image) => image.props.onLoad());
  await advanceTime();
}

beforeEach(async () => {
  await renderApp({ isCompleted: true });
  await pressControl('button', /Kitchen/);
  await pressControl('button', 'Share');
});

test('Back leaves at once if nothing was edited', async () => {
  await pressControl('button', 'Back');

  expect(screen.getByRole('button', { name: 'Retake' })).toBeOnTheScreen();
});

test('Back asks before it discards a sticker', async () => {
  await pressControl('button', 'Cover before');

  await pressControl('button', 'Back');

  expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();
});

test('"Keep editing" keeps the caption', async () => {
  typeCaption('Ten minutes');

  await pressControl('button', 'Back');
  await pressControl('button', 'Keep editing');

  expect(screen.getByDisplayValue('Ten minutes')).toBeOnTheScreen();
});

test('"Leave" returns to Compare', async () => {
  typeCaption('Ten minutes');

  await pressControl('button', 'Back');
  await pressControl('button', 'Leave');

  expect(screen.getByRole('button', { name: 'Retake' })).toBeOnTheScreen();
});

test('Back leaves at once after the edits were shared', async () => {
  typeCaption('Ten minutes');
  await sharePicture();

  await pressControl('button', 'Back');

  expect(screen.getByRole('button', { name: 'Retake' })).toBeOnTheScreen();
});

test('Back asks about an edit made after sharing', async () => {
  typeCaption('Ten minutes');
  await sharePicture();
  typeCaption('Five minutes');

  await pressControl('button', 'Back');

  expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();
});
