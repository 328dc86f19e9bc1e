import { PLANS, productIdOf, type Subscription } from '../../../libs/domain/premium/subscription';
import { refused, unreachable } from '../../../libs/ports/errors';

/** What a store says of a subscription at this moment. */
export interface Purchase extends Subscription {
  /** Whether Premium runs until `currentPeriodEnd`. */
  entitled: boolean;
  billingId: string | undefined;
  /** A tester's or reviewer's purchase, for which nobody paid. */
  sandbox: boolean;
  /** The id of the purchase that this one took over from. */
  replaces?: string;
  /** Tells the store that the member has what they bought. */
  acknowledge?(): Promise<void>;
}

export interface Store {
  /** Checks a receipt and gives the permanent id of its subscription. */
  identify(receipt: string): Promise<string>;
  /** Always asks the store, since a receipt saved before a refund still checks out. Null if it knows of none. */
  fetchPurchase(externalId: string): Promise<Purchase | null>;
}

const STORE_TIMEOUT_MS = 10_000;

export function planOf(productId: string) {
  const plan = PLANS.find(candidate => productIdOf(candidate) === productId);
  if (!plan) {
    throw refused('invalidReceipt');
  }
  return plan;
}

/** Null where the store has no such purchase. An outage or a bad key throws instead. */
export async function askStore(url: string, token: string, method = 'GET') {
  const response = await fetch(url, {
    method,
    headers: { authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw unreachable('storeUnreachable', cause);
  });
  if ([400, 404, 410].includes(response.status)) {
    return null;
  }
  if (!response.ok) {
    // Not a ServiceError, so that it is logged for the operator. The app tries again later.
    throw new Error(`${new URL(url).host} answered ${response.status}`);
  }
  return response;
}
