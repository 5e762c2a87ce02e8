import { devSettings } from '@/dev/devSettings';
import { devBilling } from '@/dev/standIns/devBilling';
import { devFocusMode } from '@/dev/standIns/devFocusMode';
import type { Services } from '@/services/interfaces/services';
import { createCheerFeedback } from '@/services/phone/cheerFeedback';

import { browserFileSharing, browserPhotoLibrary } from './downloads';
import { loadAssets } from './loadAssets';
import { browserPasskeyAuthenticator } from './passkeyAuthenticator';
import { browserPhotoFiles } from './photoFiles';
import { browserPhotoPicker } from './photoPicker';
import { browserShareImageEncoder } from './shareImageEncoder';

const TOKEN_KEY = 'dev.token';

export function setUpBrowser(): Services {
  devSettings.setState(Object.fromEntries(new URLSearchParams(location.search)));
  loadAssets();

  return {
    // An exported build is served by the dev server itself.
    apiUrl: __DEV__ ? `http://localhost:${process.env.EXPO_PUBLIC_API_PORT}` : location.origin,
    billing: devBilling,
    cheerFeedback: createCheerFeedback(),
    crashReporter: { reportError: console.error },
    fileSharing: browserFileSharing,
    focusMode: devFocusMode,
    passkeyAuthenticator: browserPasskeyAuthenticator,
    // A browser keeps these copies in memory only.
    photoCache: { clearCachedPhotos: () => undefined },
    photoFiles: browserPhotoFiles,
    photoLibrary: browserPhotoLibrary,
    photoPicker: browserPhotoPicker,
    shareImageEncoder: browserShareImageEncoder,
    systemSettings: {
      openAppSettings: async () => alert('On a phone this opens the system settings for Smidge.'),
      openSubscriptionSettings: async () =>
        alert('On a phone this opens the store’s subscriptions.'),
    },
    tokenStore: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
  };
}
