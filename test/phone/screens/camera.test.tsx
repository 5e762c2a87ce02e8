import { act, fireEvent, screen } from '@testing-library/react-native';

import { preparePhoto } from '@/services/preparePhoto';
import {
  advanceTime,
  layOutPhotoArea,
  pressControl,
  renderApp,
} from '@/test/phone/support/renderApp';
import { SAMPLE_PHOTO } from '@/test/support/memoryPhotoFiles';

const mockTakePicture = jest.fn();

jest.mock('@/services/preparePhoto');
jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    useCameraPermissions: () => [{ granted: true }],
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      return <View testID="camera" {...props} />;
    },
  };
});

const PORTRAIT = { width: 1200, height: 1600 };
const LANDSCAPE = { width: 1600, height: 1200 };

async function takePhoto() {
  await layOutPhotoArea();
  fireEvent(screen.getByTestId('camera'), 'cameraReady');
  await pressControl('button', 'Take photo');
}

function setBeforePhotoSize({ state }, size) {
  const [session] = Object.values(state.getState().loadedSessions);
  const beforePhoto = { ...session.beforePhoto, ...size };
  act(() => state.setState({ loadedSessions: { [session.id]: { ...session, beforePhoto } } }));
}

beforeEach(() => {
  mockTakePicture.mockReset();
  preparePhoto.mockReset().mockResolvedValue(SAMPLE_PHOTO);
});

test('the shutter does not call a camera that is still starting', async () => {
  await renderApp();
  await pressControl('button', 'Start with a photo');
  await layOutPhotoArea();

  await pressControl('button', 'Take photo');

  expect(mockTakePicture).not.toHaveBeenCalled();
  expect(screen.getByText(/camera wasn’t ready/)).toBeOnTheScreen();
});

test('a picture that arrives after Back opens no screen', async () => {
  let resolvePicture;
  mockTakePicture.mockReturnValue(new Promise((resolve) => (resolvePicture = resolve)));
  await renderApp();
  await pressControl('button', 'Start with a photo');
  await takePhoto();

  await pressControl('button', 'Back');
  resolvePicture({ uri: 'file:///picture.jpg', ...PORTRAIT });
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Start with a photo' })).toBeOnTheScreen();
});

test.each([
  ['an upright phone', 0, PORTRAIT, LANDSCAPE, 6],
  ['a phone on its left side', 90, PORTRAIT, LANDSCAPE, 1],
  ['a phone on its right side', 270, PORTRAIT, LANDSCAPE, 3],
  ['a camera that rotates the pixels', 0, PORTRAIT, PORTRAIT, 1],
  ['a sideways phone for a landscape pair', 0, LANDSCAPE, LANDSCAPE, 1],
])(
  'an after photo from %s is turned %i°',
  async (_name, expectedDegrees, beforeSize, pictureSize, orientation) => {
    mockTakePicture.mockResolvedValue({
      uri: 'file:///picture.jpg',
      ...pictureSize,
      exif: { Orientation: orientation },
    });
    const { store } = await renderApp();
    await pressControl('button', /Kitchen/);
    await pressControl('button', 'After photo');
    setBeforePhotoSize(store, beforeSize);

    await takePhoto();

    const [, framing] = preparePhoto.mock.lastCall;
    expect(framing.rotationDegrees).toBe(expectedDegrees);
  },
);
