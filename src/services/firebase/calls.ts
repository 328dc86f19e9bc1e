import { weakMapMemoize } from '@reduxjs/toolkit';
import { httpsCallable, type Functions } from 'firebase/functions';
import type { ApiRequest } from '../../../libs/domain/endpoint';
import type { Call } from '../../../libs/ports/backend';
import { orderedRequests, request } from './requests';

// Long enough for an endpoint's largest input on a 160 kbit/s link.
const timeoutFor = (maxBytes: number) => 15_000 + maxBytes / 20;

export function callAs(functions: Functions, uid: string): Call {
  const queueOf = weakMapMemoize((_endpoint: string) => orderedRequests());
  return async (endpoint, input) => {
    const send = (timeout?: number) =>
      httpsCallable<ApiRequest, never>(functions, endpoint.callable, { timeout })({
        endpoint: endpoint.name,
        uid,
        input,
      });
    const timeout = timeoutFor(endpoint.maxBytes);
    // The library's own 70 seconds outlast the function, so an ordered call has ended before the next.
    const { data } = await (endpoint.ordered
      ? queueOf(endpoint.name)(() => send())
      : request(send(timeout), timeout));
    return data;
  };
}
