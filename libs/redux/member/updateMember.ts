import { users, type Member, type MemberChoices } from '../../domain/member';
import { selectPhoneTimeZone } from '../core/statusSlice';
import type { Thunk } from '../core/types';
import { choicesLane } from './choicesLane';
import { zoneDeclined } from './memberSlice';
import { selectMembership, selectToday } from './selectors';

/** Shows at once, is sent when it can be, and rolls back with a notice if refused. */
export const updateMember =
  (choices: Partial<MemberChoices>): Thunk =>
  (dispatch, getState) => {
    const isNewZone = choices.timeZone && selectMembership(getState()) === 'member';
    dispatch(
      choicesLane.change({
        ...choices,
        ...(isNewZone && { zoneChangedOn: selectToday(getState()) }),
      }),
    );
    if (choices.timeZone) {
      // Someone who picks another zone on purpose need not be offered the phone's.
      const phoneZone = selectPhoneTimeZone(getState());
      dispatch(zoneDeclined(choices.timeZone === phoneZone ? null : phoneZone));
    }
  };

/** For an automatic change that depends on the server's record, which the phone's copy may lag behind. */
export const amendMember =
  (decide: (saved: Member) => Partial<MemberChoices> | false): Thunk<Promise<void>> =>
  (_dispatch, _getState, { backend, account: { uid } }) =>
    backend.transact(async transaction => {
      const saved = await transaction.get(users, uid);
      const changes = saved && decide(saved);
      if (changes) {
        transaction.merge(users, uid, changes);
      }
    });
