import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '@/services/interfaces/systemSettings';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export const phoneSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTIONS_URL),
};
