import { deleteAccount } from '../../domain/account/deletion';
import { reasonOf, refused } from '../../ports/errors';
import type { Thunk } from '../core/types';
import { accountDeleted } from '../member/memberSlice';
import { selectHasRecord } from '../member/selectors';
import { selectSignIn } from './signInSlice';

const confirmLeaving =
  (password: string): Thunk<Promise<void>> =>
  async (_dispatch, getState, { services: { auth, crashReports } }) => {
    if (selectSignIn(getState()).hasPassword) {
      await auth.confirmPassword(password);
    } else if (!(await auth.confirmAndRevokeApple()).revoked) {
      // A fault in our set-up with Apple must not keep anyone from leaving.
      crashReports.report(refused('appleNotRevoked'));
    }
  };

/** The session sees the result, signs out and clears the phone. An Apple account has no password to give. */
export const deleteOwnAccount =
  (password: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { services, backend }) => {
    try {
      await dispatch(confirmLeaving(password));
      await backend.call(deleteAccount, {});
    } catch (error) {
      // This try or an earlier one may have gone through unanswered. If so, Auth ends the sign-in.
      await services.auth.recheck().catch(() => {});
      if (reasonOf(error) !== 'noAccount' || !selectHasRecord(getState())) {
        throw error;
      }
    }
    dispatch(accountDeleted());
  };
