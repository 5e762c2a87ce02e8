import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { releaseCapture } from 'react-native-view-shot';

import { phoneShareImageEncoder } from '@/services/phone/shareImageEncoder';

jest.mock('react-native-view-shot', () => ({
  captureRef: async () => '/tmp/capture.png',
  releaseCapture: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SCENE = { width: 1080, height: 1920, elements: [] };
const JPEG_BYTES = new Uint8Array([0xff, 0xd8]);

function mockManipulator() {
  const file = new File(Paths.cache, 'output.jpg');
  const image = {
    async saveAsync() {
      file.create();
      file.write(JPEG_BYTES);
      return file;
    },
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, file };
}

beforeEach(() => jest.clearAllMocks());

test('the capture is encoded at the size of the scene', async () => {
  const { context } = mockManipulator();

  expect(await phoneShareImageEncoder.encodeImage(SCENE, {})).toEqual(JPEG_BYTES);
  expect(context.resize).toHaveBeenCalledWith({ width: 1080, height: 1920 });
});

test('the encoded file is removed from the cache', async () => {
  const { file } = mockManipulator();

  await phoneShareImageEncoder.encodeImage(SCENE, {});

  expect(file.exists).toBe(false);
});

test('the capture is released if encoding fails', async () => {
  mockManipulator().context.renderAsync.mockRejectedValue(new Error('Out of memory'));

  await expect(phoneShareImageEncoder.encodeImage(SCENE, {})).rejects.toThrow('Out of memory');
  expect(releaseCapture).toHaveBeenCalledWith('/tmp/capture.png');
});
