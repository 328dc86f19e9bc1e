import assert from 'node:assert';
import {
  selectIsPhotoUnsent,
  selectJournal,
  selectUnsentChange,
  selectViewablePhotoKey,
} from '../../libs/redux/journal/selectors';
import { selectToday } from '../../libs/redux/member/selectors';
import { selectPrayerList } from '../../libs/redux/requests/list';
import {
  selectPrayedToday,
  selectStreak,
  selectUnsentHolds,
} from '../../libs/redux/streak/selectors';

function checkHolds(mirror, uid, state) {
  const where = [
    ['userId', '==', uid],
    ['kind', '==', 'prayed'],
  ];
  const logs = mirror.list('prayerLogs', { where });
  const unsent = selectUnsentHolds(state);
  const isTodaySent = selectPrayedToday(state) && unsent === 0;
  assert(
    selectStreak(state).total - unsent <= logs.length &&
      (!isTodaySent || logs.some(log => log.localDate === selectToday(state))),
    'A hold shows as sent, but the server lacks it',
  );
}

function checkJournal(mirror, uid, state, photosTaken) {
  for (const { id, text, shared, photoKey } of selectJournal(state)) {
    if (selectUnsentChange(state, id)) {
      continue;
    }
    assert(
      mirror.hasHeld('reflections', id, { text, shared, photoKey }),
      `Reflection ${id} shows as saved, but the server lacks it`,
    );
    const isUploaded =
      photosTaken.has(photoKey) &&
      !selectIsPhotoUnsent(state, photoKey) &&
      selectViewablePhotoKey(state, { reflectionId: id, photoKey }) === photoKey;
    assert(
      !isUploaded || mirror.hasHeld('photoChunks', `${uid}.${id}.${photoKey}.0`),
      `Photo ${photoKey} shows as uploaded, but the server lacks it`,
    );
  }
}

function checkRequests(mirror, uid, state) {
  for (const { id, text, answer } of selectPrayerList(state, uid)) {
    assert(
      mirror.hasHeld('prayerRequests', id, { text, answer }) ||
        JSON.stringify(state.outbox).includes(id),
      `Request ${id} shows as saved, but the server lacks it`,
    );
  }
}

/** Whatever the screens' selectors give, and do not mark as unsent, has reached the server. */
export function checkSaved(mirror, uid, state, photosTaken) {
  checkHolds(mirror, uid, state);
  checkJournal(mirror, uid, state, photosTaken);
  checkRequests(mirror, uid, state);
}
