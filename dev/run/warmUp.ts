import type { ServerContext } from '../../functions/src/core/feature';
import { DEMO_PROJECT, LOOPBACK, type Ports } from '../../scripts/support/project';
import { createMember } from '../sample/members';

const API_PROCESSES = 4;

/**
 * The emulator starts a process for every call that finds none idle. Tests that begin together would
 * start dozens and time out, so the busiest functions are started first.
 */
export async function warmUp(deps: ServerContext, ports: Ports) {
  await createMember(deps, { displayName: 'Warm-up', prayedDaysAgo: [1] });
  const url = `http://${LOOPBACK}:${ports.functions}/${DEMO_PROJECT}/us-central1/api`;
  await Promise.all(Array.from({ length: API_PROCESSES }, () => fetch(url, { method: 'OPTIONS' })));
}
