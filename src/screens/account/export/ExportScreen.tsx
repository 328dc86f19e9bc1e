import { useTranslation } from 'react-i18next';
import {
  Button,
  InlineError,
  OfflineBanner,
  PromptCard,
  Screen,
} from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAnnouncement } from '../../../../libs/core/useAnnouncement';
import { useAttempt } from '../../../../libs/core/useAttempt';
import type { Export, PhotoCount } from '../../../../libs/redux/account/writeExport';
import { selectOnline } from '../../../../libs/redux/core/statusSlice';
import { selectJournal, selectSummary } from '../../../../libs/redux/journal/selectors';
import { withSystemSheet } from '../../../../libs/redux/lock/unlocking';
import { LockGate } from '../../shared/lock/LockGate';
import { Progress } from '../../shared/Progress';
import { useExport } from './useExport';

function ExportProgress({ photos }: { photos?: PhotoCount }) {
  const { t } = useTranslation();
  const read = useAppSelector(selectJournal).length;
  const written = useAppSelector(selectSummary).count;
  return photos?.total ? (
    <Progress
      label={t('settings.export.addingPhotos', { saved: photos.saved, count: photos.total })}
      done={photos.saved}
      total={photos.total}
    />
  ) : (
    <Progress label={t('settings.export.gathering')} done={read} total={written + 1} />
  );
}

function ReadyCard({ file, photos, onRetry }: Export & { onRetry(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sharing = useAttempt(() => dispatch(withSystemSheet(() => file.share('application/zip'))));
  const missing = photos.total - photos.saved;
  const title = missing
    ? t('settings.export.missing', { count: missing })
    : t('settings.export.ready');
  useAnnouncement(title);
  return (
    <PromptCard
      icon={missing ? 'image-off-outline' : 'check'}
      title={title}
      body={
        missing
          ? t('settings.export.missingBody')
          : t('settings.export.readyBody', { count: photos.saved })
      }
    >
      <InlineError message={sharing.error} />
      {missing > 0 && <Button label={t('common.tryAgain')} onPress={onRetry} />}
      <Button
        kind={missing ? 'secondary' : 'primary'}
        label={t(missing ? 'settings.export.saveAnyway' : 'settings.export.save')}
        busy={sharing.busy}
        onPress={sharing.run}
      />
    </PromptCard>
  );
}

/** The export runs outside the gate, so that the lock closing does not cancel it. */
export function ExportScreen() {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const { stage, start, cancel } = useExport();
  return (
    <LockGate>
      <Screen>
        {!online && <OfflineBanner body={t('settings.export.offline')} />}
        {stage.name === 'ready' ? (
          <ReadyCard {...stage} onRetry={start} />
        ) : (
          <PromptCard
            icon="tray-arrow-down"
            title={t('settings.export.heading')}
            body={t('settings.export.body')}
          >
            <Button
              label={t('settings.export.start')}
              busy={stage.name === 'working'}
              onPress={start}
            />
            {stage.name === 'working' ? (
              <>
                <ExportProgress photos={stage.photos} />
                <Button kind="quiet" label={t('common.cancel')} onPress={cancel} />
              </>
            ) : (
              <InlineError message={stage.error && t(stage.error)} />
            )}
          </PromptCard>
        )}
      </Screen>
    </LockGate>
  );
}
