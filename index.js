import { registerRootComponent } from 'expo';
import { App } from './App';
import { NotConfigured } from './src/screens/account/launch/NotConfigured';
import { readConfiguration } from './src/services/configuration';
import { releaseServices } from './src/services/release';

const configuration = readConfiguration();

if (configuration.missing.length > 0) {
  registerRootComponent(() => <NotConfigured missing={configuration.missing} />);
} else {
  const services = releaseServices(configuration);
  registerRootComponent(() => <App services={services} />);
}
