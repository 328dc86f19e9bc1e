import { CameraScreen } from '../../screens/Camera/CameraScreen';
import { DayDetailScreen } from '../../screens/DayDetail/DayDetailScreen';
import { JournalScreen } from '../../screens/Journal/JournalScreen';
import { PhotoScreen } from '../../screens/Photo/PhotoScreen';
import { ReflectionEditorScreen } from '../../screens/ReflectionEditor/ReflectionEditorScreen';
import { route } from '../route';

export const journalRoutes = {
  DayDetail: route(DayDetailScreen, { title: 'journal.day.title' }),
  Journal: route(JournalScreen, { title: 'journal.title' }),
  ReflectionEditor: route(ReflectionEditorScreen, { title: 'journal.editor.title', modal: true }),
  Camera: route(CameraScreen, { title: 'journal.camera.title', modal: true }),
  Photo: route(PhotoScreen, { title: 'journal.photo.label', modal: true }),
};
