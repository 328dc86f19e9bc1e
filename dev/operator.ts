import type { Operator } from '../libs/ports/account';
import { startCrashReports } from '../src/services/crashReports';
import { control } from './controls';

const sentryDsn = control<string>('sentryDsn', 'Sentry DSN (from the next reload)', [''], true);

export const devOperator = (): Operator => ({
  crashReports: startCrashReports(sentryDsn.get()),
  contactEmail: 'hello@example.test',
  invitationAddresses: {},
});
