import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, Loadable, Row } from '../../../../libs/components';
import { useLive } from '../../../../libs/core/useLive';
import type { FeedCursor } from '../../../../libs/domain/community/feed';
import { loadOlderPosts } from '../../../../libs/redux/community/feed';

/** Loads the next page of posts while it is mounted. */
export function OlderPosts({ after }: { after: FeedCursor }) {
  const live = useLive(useMemo(() => loadOlderPosts(after), [after]));
  return <Loadable state={live} saved={false} />;
}

export function CaughtUp() {
  const { t } = useTranslation();
  return (
    <Row centered>
      <Icon name="check-circle-outline" tone="muted" />
      <AppText variant="label" tone="muted">
        {t('community.feed.end')}
      </AppText>
    </Row>
  );
}
