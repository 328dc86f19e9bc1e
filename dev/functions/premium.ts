import type { ServerContext } from '../../functions/src/core/context';
import type { PremiumAdapters } from '../../functions/src/premium/adapters';

export function premiumFakes(_context: ServerContext): PremiumAdapters {
  return {};
}
