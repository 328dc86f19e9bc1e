import { useEffect, useRef, useState } from 'react';
import { reportOnce } from '../../../../libs/common/reportOnce';
import { useServices } from '../../../../libs/core/services';
import { useAppDispatch } from '../../../../libs/core/store';
import { errorText, type TextKey } from '../../../../libs/localization';
import type * as Writer from '../../../../libs/redux/account/writeExport';

type Stage =
  | { name: 'idle'; error?: TextKey }
  | { name: 'working'; photos?: Writer.PhotoCount }
  | ({ name: 'ready' } & Writer.Export);

/** One export at a time. Cancelling answers at once, even while a request hangs; so does leaving. */
export function useExport() {
  const dispatch = useAppDispatch();
  const { crashReports } = useServices();
  const [stage, setStage] = useState<Stage>({ name: 'idle' });
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function start() {
    // The zip library builds large tables as it loads, which a launch should not wait for.
    const { writeExport }: typeof Writer = require('../../../../libs/redux/account/writeExport');
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const show = (next: Stage) => signal.aborted || setStage(next);
    show({ name: 'working' });
    dispatch(writeExport(signal, photos => show({ name: 'working', photos }))).then(
      result => show({ name: 'ready', ...result }),
      (error: unknown) => {
        reportOnce(crashReports, error);
        const reasons = { noSpace: 'settings.export.noSpace', timeout: 'errors.network' } as const;
        show({ name: 'idle', error: errorText(error, reasons) });
      },
    );
  }

  function cancel() {
    running.current?.abort();
    setStage({ name: 'idle' });
  }

  return { stage, start, cancel };
}
