import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportOnce } from '../common/reportOnce';
import { errorText, type TextKey } from '../localization';
import { reasonOf } from '../ports/errors';
import { useServices } from './services';

/** An action that has to wait for an answer: one at a time, with its spinner and its failure in words. */
export function useAttempt<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  knownReasons?: Record<string, TextKey>,
) {
  const { t } = useTranslation();
  const { crashReports, contactEmail } = useServices();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<TextKey | null>(null);

  async function run(...args: Args) {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await action(...args);
    } catch (error) {
      reportOnce(crashReports, error);
      // Closing a system sheet is a choice, not a fault.
      setFailure(reasonOf(error) === 'canceled' ? null : errorText(error, knownReasons));
    }
    running.current = false;
    setBusy(false);
  }

  return { run, busy, error: failure && t(failure, { contactEmail }) };
}
