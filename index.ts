import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from '@/app/Root';
import { startStore } from '@/app/startStore';
import type { Services } from '@/services/interfaces/services';
import { createPhoneServices } from '@/services/phone/createPhoneServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl)
  throw new Error('EXPO_PUBLIC_API_URL must be set to the server address at build time.');

const services: Services = { ...createPhoneServices(), apiUrl, billing: null };
const store = startStore(services);

registerRootComponent(() => createElement(Root, { services, store }));
