import { registerRootComponent } from 'expo';
import { wakeUp } from './libs/redux/session/accounts';
import { features } from './src/features';
import { readConfiguration } from './src/services/configuration';
import { defineWakeUp } from './src/services/phone/backgroundPush';
import { releaseServices } from './src/services/release';

const configuration = readConfiguration();

if (configuration.missing.length > 0) {
  const { NotConfigured } = require('./src/screens/account/launch/NotConfigured');
  registerRootComponent(() => <NotConfigured missing={configuration.missing} />);
} else {
  const services = releaseServices(configuration);
  defineWakeUp(() => wakeUp(features, services));
  registerRootComponent(() => {
    // Required here, so that a wake-up loads no screens.
    const { App } = require('./App');
    return <App services={services} />;
  });
}
