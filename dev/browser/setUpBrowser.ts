import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { loadAsync } from 'expo-font';

import { FONTS } from '@/components/ui/theme';
import { devSettings } from '@/dev/devSettings';
import { devBilling } from '@/dev/standIns/devBilling';
import { devFocusMode } from '@/dev/standIns/devFocusMode';
import type { Services } from '@/services/interfaces/services';
import { createCheerFeedback } from '@/services/phone/cheerFeedback';

import { browserFileSharing, browserPhotoLibrary } from './downloads';
import { browserPasskeyAuthenticator } from './passkeyAuthenticator';
import { browserPhotoFiles } from './photoFiles';
import { browserPhotoPicker } from './photoPicker';
import { browserShareImageEncoder } from './shareImageEncoder';

const TOKEN_KEY = 'dev.token';

export function setUpBrowser(): Services {
  devSettings.setState(Object.fromEntries(new URLSearchParams(location.search)));
  // Phone builds embed these fonts.
  void loadAsync({
    [FONTS.regular]: Nunito_400Regular,
    [FONTS.semiBold]: Nunito_600SemiBold,
    [FONTS.bold]: Nunito_700Bold,
    [FONTS.extraBold]: Nunito_800ExtraBold,
  });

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
