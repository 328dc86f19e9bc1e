import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner/Banner';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { PromptCard } from '../Card/PromptCard';
import { SkeletonCard } from '../Skeleton/SkeletonCard';

export type LoadStatus = 'loading' | 'ready' | 'offline' | 'failed';

export interface LoadState {
  status: LoadStatus;
  refreshing: boolean;
  refresh(): void;
}

export function OfflineBanner({ body }: { body?: string }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="cloud-off-outline"
      tone="warning"
      title={t('common.offline')}
      body={body ?? t('common.offlineSaved')}
    />
  );
}

interface Props extends PropsWithChildren {
  state: LoadState;
  /** Whether there is cached data to show. */
  saved: boolean;
  skeleton?: ReactNode;
}

/** Shows cached data, under a banner if it may be stale. Without any, shows a skeleton or an error. */
export function Loadable({
  state: { status, refresh, refreshing },
  saved,
  skeleton = <SkeletonCard />,
  children,
}: Props) {
  const { t } = useTranslation();
  if (saved || status === 'ready') {
    return (
      <>
        {status === 'offline' && <OfflineBanner />}
        {status === 'failed' && (
          <Banner
            icon="alert-circle-outline"
            tone="error"
            title={t('common.failedTitle')}
            body={t('common.offlineSaved')}
          >
            <IconButton icon="refresh" label={t('common.tryAgain')} onPress={refresh} />
          </Banner>
        )}
        {children}
      </>
    );
  }
  if (status === 'loading') {
    return skeleton;
  }
  return (
    <PromptCard
      icon={status === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(`common.${status}Title`)}
      body={t(`common.${status}Body`)}
    >
      <Button kind="secondary" label={t('common.tryAgain')} onPress={refresh} busy={refreshing} />
    </PromptCard>
  );
}
