import { useState } from 'react';
import { useAppDispatch } from '../../../libs/core/store';
import { useAttempt } from '../../../libs/core/useAttempt';
import type { PlanId } from '../../../libs/domain/premium/subscription';
import { reasonOf } from '../../../libs/ports/errors';
import { subscribe } from '../../../libs/redux/premium/purchases';
import { PURCHASE_ERRORS } from './purchaseErrors';

/** `awaitsApproval` blocks nothing, since the store never says that a request was declined. */
export function usePurchase() {
  const dispatch = useAppDispatch();
  const [awaitsApproval, setAwaitsApproval] = useState(false);
  const attempt = useAttempt(
    (plan: PlanId) =>
      dispatch(subscribe(plan)).catch((error: unknown) =>
        reasonOf(error) === 'purchasePending' ? setAwaitsApproval(true) : Promise.reject(error),
      ),
    PURCHASE_ERRORS,
  );
  return { ...attempt, awaitsApproval };
}
