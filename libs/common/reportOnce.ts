import type { CrashReports } from '../ports/account';
import { ServiceError } from '../ports/errors';

const reportedKinds = new WeakMap<CrashReports, Set<string>>();

/** Reports each kind of server error or bug once a launch. Refusals and bad connections are not faults. */
export function reportOnce(crashReports: CrashReports, error: unknown) {
  const kinds = reportedKinds.get(crashReports) ?? new Set();
  reportedKinds.set(crashReports, kinds);
  const isFault = !(error instanceof ServiceError) || error.failure === 'failed';
  if (isFault && !kinds.has(String(error))) {
    kinds.add(String(error));
    crashReports.report(error);
  }
}
