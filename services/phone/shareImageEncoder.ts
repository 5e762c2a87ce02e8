import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ShareImageEncoder } from '@/services/interfaces/shareImageEncoder';

export const phoneShareImageEncoder: ShareImageEncoder = {
  async encodeImage({ width, height }, view) {
    // `useRenderInContext` lets iOS capture a view that is off screen.
    const captureUri = await captureRef(view, { format: 'png', useRenderInContext: true });
    try {
      // Layout rounds to device pixels, so the capture can differ from the scene by a pixel.
      const image = await ImageManipulator.manipulate(captureUri)
        .resize({ width, height })
        .renderAsync();
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 });
      const file = new File(uri);
      return await file.bytes().finally(() => file.delete());
    } finally {
      releaseCapture(captureUri);
    }
  },
};
