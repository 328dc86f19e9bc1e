import { AboutScreen } from '../../screens/About/AboutScreen';
import { DeleteAccountScreen } from '../../screens/DeleteAccount/DeleteAccountScreen';
import { route } from '../route';

export const accountRoutes = {
  About: route(AboutScreen, { title: 'settings.about.title' }),
  DeleteAccount: route(DeleteAccountScreen, { title: 'settings.deletion.title' }),
};
