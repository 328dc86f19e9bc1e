import type { Ports } from '../../scripts/support/project';
// Its controls must exist before the first request.
import './connection';
import { faultyFetch } from './fetch';
import { faultyXhr } from './xhr';

/**
 * Makes the network, service and server clock controls act on requests, below the Firebase SDKs.
 * Call it before the clients are created, so that an adapter which wraps `fetch` sees the faults.
 */
export function installFaults(ports: Ports) {
  globalThis.fetch = faultyFetch(globalThis.fetch, ports);
  globalThis.XMLHttpRequest = faultyXhr(globalThis.XMLHttpRequest, ports);
}
