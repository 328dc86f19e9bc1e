import { covers, withRestChange, type RestChange } from '../../domain/rest/changes';
import { prayerSettings } from '../../domain/times/settings';
import { memberDateAt } from '../../domain/travel';
import { readTime } from '../core/clock';
import { sender } from '../core/outbox/sender';
import { selectPhoneTimeZone } from '../core/statusSlice';
import type { RootState, Thunk } from '../core/types';
import { selectMember } from '../member/selectors';
import { selectInIsrael } from '../times/observance';
import { restLane, selectRestChanges, selectSavedRest } from './selectors';

const datedAt = (madeAt: number, state: RootState) => ({
  madeAt,
  from: memberDateAt(madeAt, selectMember(state), selectPhoneTimeZone(state)),
});

/** Makes a choice that holds from today. */
const fromToday =
  (choose: (dated: Pick<RestChange, 'from' | 'madeAt'>, state: RootState) => RestChange): Thunk =>
  (dispatch, getState) => {
    const now = dispatch(readTime());
    const state = getState();
    // Two clocks never quite agree, and a choice must beat those that its member has seen.
    const madeAt = Math.max(now, ...selectRestChanges(state).map(seen => seen.madeAt + 1));
    const change = choose({ ...datedAt(now, state), madeAt }, state);
    dispatch(restLane.queue(`${change.kind}:${change.from}`, change));
  };

export const restWeeklyOn = (weekdays: number[]) =>
  fromToday(dated => ({ ...dated, kind: 'weekly', weekdays }));

/** Null pauses until the member resumes. */
export const pauseFor = (days: number | null) =>
  fromToday(dated => ({ ...dated, kind: 'pause', days }));

export const resume = () => pauseFor(0);

export const selectSabbathCalendar = (state: RootState) =>
  selectInIsrael(state) ? 'israel' : 'diaspora';

export const restOnSabbath = (on: boolean) =>
  fromToday((dated, state) => ({
    ...dated,
    kind: 'sabbath',
    calendar: on ? selectSabbathCalendar(state) : null,
  }));

export const sendRestChanges = sender(restLane, {
  send: ({ payload }, { backend, account: { uid } }) =>
    backend.transact(async transaction => {
      const saved = await transaction.get(prayerSettings, uid);
      const rest = withRestChange(saved?.rest ?? [], payload);
      transaction.merge(prayerSettings, uid, { userId: uid, rest });
    }),
  isReflected: ({ payload }, state) =>
    selectSavedRest(state)?.some(saved => covers(saved, payload)) ?? false,
  redate: (change, shift, state) => ({ ...change, ...datedAt(change.madeAt + shift, state) }),
});
