import type { View } from 'react-native';

import type { ShareScene } from '@/types/share';

export interface ShareImageEncoder {
  /** Returns `scene` as a JPEG without metadata. `view` is showing `scene` at full resolution. */
  encodeImage(scene: ShareScene, view: View): Promise<Uint8Array>;
}
