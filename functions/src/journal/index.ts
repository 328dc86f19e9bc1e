import type { ServerContext } from '../core/context';
import type { Feature } from '../core/feature';

export function journalFeature(_context: ServerContext): Feature {
  return {};
}
