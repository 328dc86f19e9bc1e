import type { PremiumBackend } from '../../../libs/ports/premium';
import type { Connection } from './connection';

export function premiumBackend(_connection: Connection): PremiumBackend {
  return {};
}
