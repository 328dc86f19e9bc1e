import i18next from 'i18next';
import { isPremiumAt } from '../../domain/member';
import { readTime } from '../core/clock';
import { appBackgrounded, appResumed } from '../core/events';
import { clockRead, languageChanged, selectForeground } from '../core/statusSlice';
import { during } from '../core/tasks';
import type { Task, Thunk } from '../core/types';
import { selectIsPremium, selectMember } from '../member/selectors';

export const refreshClock: Thunk = (dispatch, _getState, { services }) => {
  dispatch(clockRead({ now: dispatch(readTime()), phoneTimeZone: services.clock.timeZone() }));
};

// Looking every second catches midnight, a clock jump and the end of Premium alike.
const tick: Task = ({ dispatch, getState }) => {
  const timer = setInterval(() => {
    const now = dispatch(readTime());
    if (selectIsPremium(getState()) !== isPremiumAt(selectMember(getState()), now)) {
      dispatch(refreshClock);
    }
  }, 1000);
  return () => clearInterval(timer);
};

const watchForeground: Task = ({ services, dispatch, getState, saveNow }) => {
  dispatch(refreshClock);
  return services.foreground.watch(foreground => {
    if (foreground === selectForeground(getState())) {
      return;
    }
    if (foreground) {
      dispatch(refreshClock);
      dispatch(appResumed());
    } else {
      dispatch(appBackgrounded());
      saveNow();
    }
  });
};

const watchLanguage: Task = ({ dispatch }) => {
  const tell = () => dispatch(languageChanged(i18next.language));
  tell();
  i18next.on('languageChanged', tell);
  return () => i18next.off('languageChanged', tell);
};

export const phoneTasks = [watchLanguage, watchForeground, during(selectForeground, tick)];
