import { route, type ParamsOf } from '../../../libs/core/route';
import { CameraScreen } from './camera/CameraScreen';
import { DayDetailScreen } from './day/DayDetailScreen';
import { ReflectionEditorScreen } from './editor/ReflectionEditorScreen';
import { JournalScreen } from './list/JournalScreen';
import { PhotoScreen } from './photo/PhotoScreen';

export const routes = {
  DayDetail: route(DayDetailScreen, { title: 'journal.day.title' }),
  Journal: route(JournalScreen, { title: 'journal.title' }),
  ReflectionEditor: route(ReflectionEditorScreen, { title: 'journal.editor.title', modal: true }),
  Camera: route(CameraScreen, { title: 'journal.camera.title', modal: true }),
  Photo: route(PhotoScreen, { title: 'journal.photo.label', modal: true }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
