import { AboutScreen } from '../../screens/About/AboutScreen';
import { DeleteAccountScreen } from '../../screens/DeleteAccount/DeleteAccountScreen';
import { ExportScreen } from '../../screens/Export/ExportScreen';
import { route } from '../route';

export const accountRoutes = {
  About: route(AboutScreen, { title: 'settings.about.title' }),
  Export: route(ExportScreen, { title: 'settings.export.title' }),
  DeleteAccount: route(DeleteAccountScreen, { title: 'settings.deletion.title' }),
};
