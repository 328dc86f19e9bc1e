import { route, type ParamsOf } from '../../../libs/core/route';
import { behindLock } from '../shared/lock/LockGate';
import { CameraScreen } from './camera/CameraScreen';
import { DayDetailScreen } from './day/DayDetailScreen';
import { ReflectionEditorScreen } from './editor/ReflectionEditorScreen';
import { JournalScreen } from './list/JournalScreen';
import { PhotoScreen } from './photo/PhotoScreen';

export const routes = {
  DayDetail: route(() => behindLock(DayDetailScreen), { title: 'journal.day.title' }),
  Journal: route<undefined>(() => behindLock(JournalScreen), { title: 'journal.title' }),
  ReflectionEditor: route(() => ReflectionEditorScreen, {
    title: 'journal.editor.title',
    modal: true,
  }),
  Camera: route(() => behindLock(CameraScreen), { title: 'journal.camera.title', modal: true }),
  Photo: route(() => behindLock(PhotoScreen), {
    title: 'journal.photo.label',
    modal: true,
    swipeable: true,
  }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
