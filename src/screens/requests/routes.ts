import { route, type ParamsOf } from '../../../libs/core/route';
import { behindLock } from '../shared/lock/LockGate';
import { PrayerListScreen } from './PrayerListScreen';
import { RequestEditorScreen } from './RequestEditorScreen';

export const routes = {
  PrayerList: route<undefined>(() => behindLock(PrayerListScreen), { title: 'requests.title' }),
  RequestEditor: route(() => RequestEditorScreen, { title: 'requests.editor.title', modal: true }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
