import * as logger from 'firebase-functions/logger';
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

/** What one store's error means. A `fault` is for the operator to put right. */
export type ErrorReader = (body: unknown) => {
  code: string | number | undefined;
  meaning: 'noSuchPurchase' | 'temporary' | 'fault';
};

const LOG_LEVELS = { noSuchPurchase: 'info', temporary: 'warn', fault: 'error' } as const;

/** Null only where the store says that it has no such purchase. Any other failure is worth retrying. */
export async function askStore(url: string, token: string, readError: ErrorReader, method = 'GET') {
  // The rest of the address names the purchase, and is kept out of the log.
  const entry = { event: 'storeError', host: new URL(url).host };
  const response = await fetch(url, {
    method,
    headers: { authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    logger.warn('A store did not answer', entry);
    throw unreachable('storeUnreachable', cause);
  });
  if (response.ok) {
    return response;
  }
  const { status } = response;
  const { code, meaning } = readError(await response.json().catch(() => null));
  const isOutage = status === 429 || status >= 500;
  const level = LOG_LEVELS[isOutage ? 'temporary' : meaning];
  logger[level]('A store answered with an error', { ...entry, status, code });
  if (isOutage || meaning !== 'noSuchPurchase') {
    throw unreachable('storeUnreachable');
  }
  return null;
}
