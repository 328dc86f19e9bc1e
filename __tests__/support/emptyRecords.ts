import { GrpcStatus } from 'firebase-admin/firestore';
import { EMPTY_HISTORY } from '../../libs/domain/history';
import { EMPTY_SUMMARY } from '../../libs/domain/journal/summary';
import { streakOf } from '../../libs/domain/streak';

/** Among other commits, the emulator may never tell a listener of its document's creation. So these exist first. */
export function createEmptyRecords({ db }, { uid, today }) {
  const records = {
    streaks: { userId: uid, ...EMPTY_HISTORY, ...streakOf(EMPTY_HISTORY, today) },
    journals: EMPTY_SUMMARY,
    feeds: {},
  };
  return Promise.all(
    Object.entries(records).map(([name, record]) =>
      db
        .doc(`${name}/${uid}`)
        .create(record)
        .catch(error => error.code === GrpcStatus.ALREADY_EXISTS || Promise.reject(error)),
    ),
  );
}
