import pLimit from 'p-limit';
import { reportOnce } from '../../common/reportOnce';
import { isRefusal } from '../../ports/errors';
import { reconnected, retryRequested } from '../core/events';
import { notify } from '../core/notices';
import { retryDelayAfter, stopAll } from '../core/tasks';
import type { Task, Thunk } from '../core/types';
import { selectIsPremium, selectMember } from '../member/selectors';
import { confirmingChanged, selectIsConfirming } from './premiumSlice';
import { checkSubscription } from './purchases';

/** Rejects unless the server has accepted or refused every purchase that is unfinished. */
const confirmUnfinished: Thunk<Promise<void>> = async (dispatch, getState, { services }) => {
  const { unfinished } = await services.billing.status();
  const wasConfirming = selectIsConfirming(getState());
  const ownId = getState().premium.billingId ?? selectMember(getState()).billingId;
  // The phone's store account may also have paid for another Daywick account.
  const isOwn = unfinished.some(({ billingId }) => billingId === ownId);
  dispatch(confirmingChanged(isOwn || (wasConfirming && unfinished.length > 0)));

  let wasRefused = false;
  for (const { receipt } of unfinished) {
    try {
      await dispatch(checkSubscription(receipt));
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      wasRefused = true;
    }
  }
  dispatch(confirmingChanged(false));
  if (wasConfirming && wasRefused && !selectIsPremium(getState())) {
    dispatch(
      notify({
        text: 'premium.confirming.refused',
        tone: 'error',
        whileTrue: state => !selectIsPremium(state),
      }),
    );
  }
};

/** Completes the purchases whose verification was cut off, and those that the store approves later. */
export const confirmPurchases: Task = ({ dispatch, on, services }) => {
  const inTurn = pLimit(1);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  async function attempt() {
    clearTimeout(timer);
    try {
      await dispatch(confirmUnfinished);
      failures = 0;
    } catch (error) {
      if (!stopped) {
        reportOnce(services.crashReports, error);
        timer = setTimeout(confirm, retryDelayAfter(failures++));
      }
    }
  }

  function confirm() {
    inTurn.clearQueue();
    inTurn(attempt);
  }

  confirm();
  return stopAll(
    services.billing.watch(confirm),
    on([reconnected, retryRequested], confirm),
    () => {
      stopped = true;
      inTurn.clearQueue();
      clearTimeout(timer);
    },
  );
};
