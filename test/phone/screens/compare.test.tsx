import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PhotoLabel } from '@/components/photos/PhotoLabel';
import {
  advanceTime,
  layOutPhotoArea,
  pressControl,
  renderApp,
} from '@/test/phone/support/renderApp';

jest.mock('@/components/photos/PhotoLabel', () => ({ PhotoLabel: jest.fn(() => null) }));

async function renderCompare() {
  const app = await renderApp({ isCompleted: true });
  await pressControl('button', /Kitchen/);
  await layOutPhotoArea();
  return app;
}

test('a screen reader can move the divider', async () => {
  await renderCompare();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '60% before, 40% after',
  });
});

test('a drag of 30 moves renders once, on release', async () => {
  await renderCompare();
  PhotoLabel.mockClear();
  const { handlers } = getByGestureTestId('divider-drag');

  for (let x = 61; x <= 90; x += 1) act(() => handlers.onUpdate({ x }));
  expect(PhotoLabel).not.toHaveBeenCalled();

  fireGestureHandler(getByGestureTestId('divider-drag'), [{ x: 90 }]);
  await advanceTime();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 30 });
});

test('"Save to phone" passes both full-size photos to the library', async () => {
  const { services } = await renderCompare();

  await pressControl('button', 'Save to phone');

  const fullSizeUri = expect.stringMatching(/full\.jpg$/);
  expect(services.photoLibrary.savePhotos).toHaveBeenCalledWith([fullSizeUri, fullSizeUri]);
});

test('the share image is captured only after all of its images have loaded', async () => {
  const { services } = await renderCompare();
  await pressControl('button', 'Share');
  await pressControl('button', 'Share this picture');
  const [lastImage, ...otherImages] = within(screen.getByTestId('offscreen-scene')).getAllByTestId(
    'scene-image',
    { includeHiddenElements: true },
  );

  otherImages.forEach((image) => image.props.onLoad());
  await advanceTime();
  expect(services.shareImageEncoder.encodeImage).not.toHaveBeenCalled();

  lastImage.props.onLoad();
  await advanceTime();
  expect(services.fileSharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'image/jpeg' }),
  );
});
