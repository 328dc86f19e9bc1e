import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  InlineError,
  OfflineBanner,
  PromptCard,
  Screen,
} from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import type { Archive } from '../../../../libs/domain/account/archive';
import { gatherArchive } from '../../../../libs/redux/account/gatherArchive';
import { selectOnline } from '../../../../libs/redux/core/statusSlice';
import { selectToday } from '../../../../libs/redux/member/selectors';
import { readableJournal } from './readableJournal';

function useExport(extension: string, mimeType: string, write: (archive: Archive) => string) {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const name = `daywick-${useAppSelector(selectToday)}.${extension}`;
  const shown = useRef(true);
  useFocusEffect(
    useCallback(() => {
      shown.current = true;
      return () => {
        shown.current = false;
      };
    }, []),
  );
  return useAttempt(async () => {
    const archive = await dispatch(gatherArchive());
    // By the time a slow export is ready, someone else may be signed in.
    if (shown.current) {
      await files.share({ name, mimeType, text: write(archive) });
    }
  });
}

export function ExportScreen() {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const journal = useExport('txt', 'text/plain', archive => readableJournal(archive, t));
  const json = useExport('json', 'application/json', archive => JSON.stringify(archive, null, 2));
  return (
    <Screen>
      {!online && <OfflineBanner body={t('settings.export.offline')} />}
      <PromptCard
        icon="tray-arrow-down"
        title={t('settings.export.heading')}
        body={t('settings.export.body')}
      >
        <Button
          label={t('settings.export.journal')}
          onPress={journal.run}
          busy={journal.busy}
          disabled={json.busy}
        />
        <InlineError message={journal.error} />
        <Button
          kind="secondary"
          label={t('settings.export.json')}
          onPress={json.run}
          busy={json.busy}
          disabled={journal.busy}
        />
        <InlineError message={json.error} />
      </PromptCard>
    </Screen>
  );
}
