import { users, type Member, type MemberChoices } from '../../domain/member';
import type { Thunk } from '../core/types';
import { choicesLane } from './choicesLane';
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
