import type { Billing } from './billing';
import type { CheerFeedback } from './cheerFeedback';
import type { CrashReporter } from './crashReporter';
import type { FileSharing } from './fileSharing';
import type { FocusMode } from './focusMode';
import type { PasskeyAuthenticator } from './passkeyAuthenticator';
import type { PhotoCache } from './photoCache';
import type { PhotoFiles } from './photoFiles';
import type { PhotoLibrary } from './photoLibrary';
import type { PhotoPicker } from './photoPicker';
import type { ShareImageEncoder } from './shareImageEncoder';
import type { SystemSettings } from './systemSettings';
import type { TokenStore } from './tokenStore';

/** What an entry point passes to the app. */
export type Services = {
  apiUrl: string;
  /** Null until the entry point passes a store adapter. The paywall then offers no plans. */
  billing: Billing | null;
  cheerFeedback: CheerFeedback;
  crashReporter: CrashReporter;
  fileSharing: FileSharing;
  /** Null where the platform has no app-limiting permission. */
  focusMode: FocusMode | null;
  passkeyAuthenticator: PasskeyAuthenticator;
  photoCache: PhotoCache;
  photoFiles: PhotoFiles;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  shareImageEncoder: ShareImageEncoder;
  systemSettings: SystemSettings;
  tokenStore: TokenStore;
};

export type DeviceServices = Omit<Services, 'apiUrl' | 'billing'>;
