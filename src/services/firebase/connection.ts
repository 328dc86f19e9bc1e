import type { Firestore } from 'firebase/firestore';
import { httpsCallable, type Functions } from 'firebase/functions';
import { API_FUNCTION, type ApiRequest } from '../../../libs/domain/endpoint';
import type { Call } from '../../../libs/ports/practice';
import { request } from './requests';

/** What each feature's backend is built from. */
export interface Connection {
  db: Firestore;
  uid: string;
  call: Call;
}

// Long enough for an endpoint's largest input on a 160 kbit/s link.
const timeoutFor = (maxBytes: number) => 15_000 + maxBytes / 20;

export function callAs(functions: Functions, uid: string): Call {
  return async (endpoint, input) => {
    const timeout = timeoutFor(endpoint.maxBytes);
    const api = httpsCallable<ApiRequest, never>(functions, API_FUNCTION, { timeout });
    const { data } = await request(api({ endpoint: endpoint.name, uid, input }), timeout);
    return data;
  };
}
