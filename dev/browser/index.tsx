import { registerRootComponent } from 'expo';
import { loadAsync as loadFont } from 'expo-font';
import { browserLocalPersistence } from 'firebase/auth';
import { useSyncExternalStore } from 'react';
import { enableScreens } from 'react-native-screens';
import { App } from '../../App';
import type { Signal } from '../../libs/ports/device';
import type { Services } from '../../libs/ports/services';
import { wakeUp } from '../../libs/redux/session/accounts';
import { features } from '../../src/features';
import { firebaseCloud } from '../../src/services/firebase';
import { basics } from '../../src/services/phone/basics';
import { control } from '../controls';
import { emulatedClients } from '../emulatedCloud';
import { installFaults } from '../faults';
import { devOperator } from '../operator';
import { standIns } from '../standIns';
import { offerWakeUp } from '../standIns/wakeUp';
import { bothSignals } from '../standIns/world';
import { cities, location } from './cities';
import { CssGradient } from './CssGradient';
import { languages } from './languages';
import { installControls } from './panel';
import { ports } from './ports';

// Only changes count: with nothing but loopback, a browser calls itself offline from the start.
const browserOnline: Signal = {
  watch(listener) {
    const watching = new AbortController();
    addEventListener('online', () => listener(true), watching);
    addEventListener('offline', () => listener(false), watching);
    return () => watching.abort();
  },
};

const screens = control('screens', 'Screens (Android can rebuild them)', ['first', 'built afresh']);

// On a phone the native build carries this font.
loadFont(
  'MaterialDesignIcons',
  require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
);

// As on a phone, tabs that are out of view are not drawn.
enableScreens();

installFaults(ports);

const device = {
  ...basics,
  ...standIns,
  online: bothSignals(browserOnline, standIns.online),
  foreground: bothSignals(basics.foreground, standIns.foreground),
  cities,
  location,
  languages,
  Gradient: CssGradient,
};
// After the stand-ins, which watch their controls for the restored values.
installControls();
const cloud = firebaseCloud(emulatedClients(ports, browserLocalPersistence), device);
const services: Services = { ...device, ...devOperator(), ...cloud };

offerWakeUp(() => wakeUp(features, services));

function Root() {
  return <App key={useSyncExternalStore(screens.watch, screens.get)} services={services} />;
}

registerRootComponent(Root);
