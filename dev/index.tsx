import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/app/Root';
import { startStore } from '@/app/startStore';

import { setUpBrowser } from './browser/setUpBrowser';
import { DevFrame } from './panel/DevFrame';
import { setUpPhone } from './setUpPhone';

// Inline requires keep the other platform's modules from being evaluated.
const services = Platform.OS === 'web' ? setUpBrowser() : setUpPhone();
const store = startStore(services);

function DevApp() {
  return (
    <DevFrame services={services} store={store}>
      <Root services={services} store={store} />
    </DevFrame>
  );
}

registerRootComponent(DevApp);
