import type { DeviceServices } from '@/services/interfaces/services';

import { createCheerFeedback } from './cheerFeedback';
import { createCrashReporter } from './crashReporter';
import { deleteOrphanedShares, phoneFileSharing } from './fileSharing';
import { phoneFocusMode } from './focusMode';
import { phonePasskeyAuthenticator } from './passkeyAuthenticator';
import { phonePhotoCache } from './photoCache';
import { phonePhotoFiles } from './photoFiles';
import { phonePhotoLibrary } from './photoLibrary';
import { phonePhotoPicker } from './photoPicker';
import { phoneShareImageEncoder } from './shareImageEncoder';
import { phoneSystemSettings } from './systemSettings';
import { phoneTokenStore } from './tokenStore';

/** Call once, at launch. Also deletes the temporary files of earlier launches. */
export function createPhoneServices(): DeviceServices {
  deleteOrphanedShares();
  phonePhotoCache.clearCachedPhotos();
  return {
    cheerFeedback: createCheerFeedback(),
    crashReporter: createCrashReporter(),
    fileSharing: phoneFileSharing,
    focusMode: phoneFocusMode,
    passkeyAuthenticator: phonePasskeyAuthenticator,
    photoCache: phonePhotoCache,
    photoFiles: phonePhotoFiles,
    photoLibrary: phonePhotoLibrary,
    photoPicker: phonePhotoPicker,
    shareImageEncoder: phoneShareImageEncoder,
    systemSettings: phoneSystemSettings,
    tokenStore: phoneTokenStore,
  };
}
