import type { ServerContext } from '../core/context';
import type { Feature } from '../core/feature';

export function accountFeature(_context: ServerContext, _features: Feature[]): Feature {
  return {};
}
