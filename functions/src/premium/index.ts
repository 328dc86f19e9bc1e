import type { ServerContext } from '../core/context';
import type { Feature } from '../core/feature';

export function premiumFeature(_context: ServerContext): Feature {
  return {};
}
