import { deleteAccount } from '../../domain/account/deletion';
import { reasonOf, refused } from '../../ports/errors';
import { deletionReached } from '../practice/practiceSlice';
import type { Thunk } from '../store';

/** The session sees the result, signs out and clears the phone. An Apple account has no password to give. */
export const deleteOwnAccount =
  (password: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services: { auth, crashReports }, backend, account }) => {
    if (account.provider === 'password') {
      await auth.confirmPassword(password);
    } else if (!(await auth.confirmAndRevokeApple()).revoked) {
      // A fault in our set-up with Apple must not keep anyone from leaving.
      crashReports.report(refused('appleNotRevoked'));
    }
    dispatch(deletionReached('requested'));
    try {
      await backend.call(deleteAccount, {});
    } catch (error) {
      if (reasonOf(error) !== 'noAccount') {
        dispatch(deletionReached('none'));
        throw error;
      }
    }
    dispatch(deletionReached('done'));
  };
