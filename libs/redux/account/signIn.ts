import type { SignInDetails } from '../../domain/account/signIn';
import { loadOnce } from '../core/liveQuery';
import { retryOnReconnect } from '../core/tasks';
import type { Task, Thunk } from '../core/types';
import { selectMembership } from '../member/selectors';
import { appleOnlyNoted, selectSignIn, signInChanged } from './signInSlice';

export const refreshSignIn =
  (): Thunk<Promise<SignInDetails>> =>
  async (dispatch, _getState, { services }) => {
    const details = await services.auth.recheck();
    dispatch(signInChanged(details));
    return details;
  };

/** The address is confirmed in a mail app, so each return to this one asks again. */
export const followSignIn = retryOnReconnect(loadOnce(refreshSignIn()));

/** Starts from what the phone knows, so that nothing waits for Auth. */
export const learnSignIn: Task = ({
  account: { email, provider, isNew },
  dispatch,
  getState,
  observe,
}) => {
  const known = selectSignIn(getState());
  if (!known.hasPassword && !known.hasApple) {
    const hasPassword = provider === 'password';
    dispatch(signInChanged({ email, emailVerified: !isNew, hasPassword, hasApple: !hasPassword }));
  }
  // An account that Apple has just made never had a password to lose.
  return observe(
    selectMembership,
    membership => membership === 'newcomer' && dispatch(appleOnlyNoted()),
  );
};

/** By the account's password, or by Apple if it has none. */
export const confirmIdentity =
  (password: string): Thunk<Promise<void>> =>
  (_dispatch, getState, { services: { auth } }) =>
    selectSignIn(getState()).hasPassword ? auth.confirmPassword(password) : auth.confirmApple();

export const changeEmail =
  (password: string, email: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    await dispatch(confirmIdentity(password));
    await services.auth.changeEmail(email);
  };

export const setPassword =
  (password: string, newPassword: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    await dispatch(confirmIdentity(password));
    await services.auth.setPassword(newPassword);
    dispatch(signInChanged({ hasPassword: true }));
  };
