import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { Alert, DevSettings } from 'react-native';
import { App } from '../App';
import type { Services } from '../libs/ports/services';
import { wakeUp } from '../libs/redux/session/accounts';
import { features } from '../src/features';
import { firebaseCloud } from '../src/services/firebase';
import { phoneDevice } from '../src/services/phone';
import { controls } from './controls';
import { emulatedClients } from './emulatedCloud';
import { installFaults } from './faults';
import { devOperator } from './operator';
import { portsFrom } from '../scripts/support/project';
import { communityStandIns } from './standIns/community';
import { premiumStandIns } from './standIns/premium';
import { offerWakeUp } from './standIns/wakeUp';
import { bothSignals, clock, network, signalFrom } from './standIns/world';

const ports = portsFrom(process.env.EXPO_PUBLIC_DAYWICK_PORT);
installFaults(ports);

// A debug build: the phone's own adapters, the emulators, and stand-ins for billing and push.
const device = {
  ...phoneDevice,
  ...premiumStandIns,
  ...communityStandIns,
  clock,
  online: bothSignals(phoneDevice.online, signalFrom(network)),
};
const clients = emulatedClients(ports, getReactNativePersistence(device.storage));
const services: Services = {
  ...device,
  ...devOperator(),
  ...firebaseCloud(clients, device),
};

offerWakeUp(() => wakeUp(features, services));

for (const { label, options, get, set } of controls.values()) {
  DevSettings.addMenuItem(`Next: ${label}`, () => {
    set(options[(options.indexOf(get()) + 1) % options.length] ?? get());
    Alert.alert(label, get());
  });
}

registerRootComponent(() => <App services={services} />);
