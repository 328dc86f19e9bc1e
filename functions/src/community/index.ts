import type { ServerContext } from '../core/context';
import type { Feature } from '../core/feature';

export function communityFeature(_context: ServerContext): Feature {
  return {};
}
