import { notify } from '../noticesSlice';
import { sender } from '../outbox/sender';
import type { SessionTasks, Task } from '../session/tasks';
import { selectPhoneTimeZone } from '../statusSlice';
import type { RootState } from '../store';
import { locate, selectFollowsPhone } from './place';
import { askOnNewPhone, keepRemindersPlanned } from './reminders';
import { settingsLane } from './settings';
import { fixChanged, settingsReceived, settingsUpdated } from './timesSlice';

const sendSettings = sender(settingsLane, {
  async send(changes, { backend, dispatch }) {
    await backend.times.updateSettings(changes);
    dispatch(settingsUpdated(changes));
  },
  onRefused: (_changes, { dispatch }) =>
    dispatch(notify({ text: 'common.changeRefused', tone: 'error' })),
});

const watchSettings: Task = ({ backend, dispatch }) =>
  backend.times.watchSettings({ next: settings => dispatch(settingsReceived(settings)) });

// A new zone means that the phone has travelled, so it is a reason to look again.
const selectZoneToFollow = (state: RootState) =>
  selectFollowsPhone(state) ? selectPhoneTimeZone(state) : null;

const followPhone: Task = ({ dispatch, observe }) =>
  observe(selectZoneToFollow, zone => (zone ? dispatch(locate()) : dispatch(fixChanged(null))));

export const timesTasks: SessionTasks = {
  always: [sendSettings],
  inForeground: [watchSettings, followPhone, keepRemindersPlanned, askOnNewPhone],
  afterSignOut: ({ services }) => services.reminders.replaceAll([]),
};
