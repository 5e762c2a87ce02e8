import Constants from 'expo-constants';

import type { Services } from '@/services/interfaces/services';
import { createPhoneServices } from '@/services/phone/createPhoneServices';

import { devBilling } from './standIns/devBilling';

/** A development build uses the real device services, and the dev server on the bundler's host. */
export function setUpPhone(): Services {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
  return { ...createPhoneServices(), apiUrl, billing: devBilling };
}
