import { backdateJoining } from '../../domain/account/joining';
import { lastDateOf, logOn } from '../../domain/history';
import { endOfDate, HOUR_MS } from '../../domain/localDate';
import { prayerLogId, prayerLogs } from '../../domain/prayerLog';
import { memberHoldAt } from '../../domain/travel';
import { formatDate } from '../../localization/formats';
import { SERVER_TIME } from '../../ports/backend';
import { isRefusal } from '../../ports/errors';
import { readTime } from '../core/clock';
import { sender } from '../core/outbox/sender';
import { selectNow, selectPhoneTimeZone } from '../core/statusSlice';
import type { RootState, Thunk } from '../core/types';
import { selectUnsentPrivacy } from '../member/audience';
import { selectMember } from '../member/selectors';
import { holdsLane, selectHistory, selectSavedHistory } from './selectors';

const holdOf = (state: RootState, instant: number) =>
  memberHoldAt(instant, selectMember(state), selectPhoneTimeZone(state));

/**
 * A finished hold, which counts for the date on which it began. The day shows as done before this
 * returns; the promise is for it reaching the disk.
 */
export const markToday =
  (heldForMs = 0): Thunk<Promise<void>> =>
  async (dispatch, getState, { services, saveNow }) => {
    const now = dispatch(readTime());
    const hold = holdOf(getState(), now - heldForMs);
    if (logOn(selectHistory(getState()), hold.localDate) !== 'prayed') {
      // Not keyed by date, since a wrong clock's dates are corrected in place.
      dispatch(holdsLane.queue(services.newId(), hold));
      services.haptics.success();
      await saveNow();
    }
  };

export const sendHolds = sender(holdsLane, {
  // A hold makes a post and shows in groups. It does not wait out a server error, which may last.
  isHeldBack: (_hold, state) =>
    selectUnsentPrivacy(state).some(({ id }) => state.outbox.progress[id] !== 'failed'),
  async send({ payload: hold }, { backend, account: { uid }, getState }) {
    // The rules refuse a hold from over a day before `createdAt`, which is when onboarding arrived.
    const createdAt = getState().member.record?.createdAt ?? selectNow(getState());
    if (hold.heldAt < createdAt - HOUR_MS) {
      await backend.call(backdateJoining, { heldAt: hold.heldAt });
    }
    const id = prayerLogId(uid, hold.localDate);
    try {
      await backend.set(prayerLogs, id, {
        ...hold,
        userId: uid,
        kind: 'prayed',
        createdAt: SERVER_TIME,
      });
    } catch (error) {
      // The rules deny a replay just as they deny a bad hold.
      if (!isRefusal(error) || (await backend.get(prayerLogs, id))?.kind !== 'prayed') {
        throw error;
      }
    }
  },
  isReflected: ({ payload }, state) =>
    logOn(selectSavedHistory(state), payload.localDate) === 'prayed',
  onRefused: ({ localDate }) => ({
    text: 'today.holdRefused',
    values: { date: formatDate(localDate, 'dayMonth') },
    whileTrue: state => logOn(selectHistory(state), localDate) !== 'prayed',
  }),
  redate: ({ heldAt }, shift, state) => holdOf(state, heldAt + shift),
  earliestGuess(state) {
    const lastDate = lastDateOf(selectSavedHistory(state));
    const { createdAt, timeZone } = selectMember(state);
    return lastDate ? endOfDate(lastDate, timeZone) : createdAt;
  },
});
