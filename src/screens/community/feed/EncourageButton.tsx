import { useTranslation } from 'react-i18next';
import { AppText, Button, Icon, Row } from '../../../../libs/components';
import { useAppDispatch, useAppSelector, useSession } from '../../../../libs/core/store';
import type { Post } from '../../../../libs/domain/community/post';
import { formatNumber } from '../../../../libs/localization/formats';
import {
  selectEncourageCount,
  selectEncouraged,
  toggleEncouragement,
} from '../../../../libs/redux/community/encourage';

/** On the member's own post it is only the count. `brief` leaves out the word, to fit in a row. */
export function EncourageButton({ post, brief }: { post: Post; brief?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const given = useAppSelector(state => selectEncouraged(state, post.shareId));
  const count = useAppSelector(state => selectEncourageCount(state, post.shareId));
  const total = t('community.post.encouragements', { count });
  if (useSession().account.uid === post.userId) {
    return (
      <Row>
        <Icon name="heart-outline" tone="muted" />
        <AppText variant="label" tone="muted">
          {total}
        </AppText>
      </Row>
    );
  }
  const label = t(given ? 'community.post.encouraged' : 'community.post.encourage');
  const worded = count > 0 ? t('community.post.withCount', { label, count }) : label;
  const figure = count > 0 ? formatNumber(count) : '';
  return (
    <Button
      compact
      kind={given ? 'primary' : 'secondary'}
      icon={given ? 'heart' : 'heart-outline'}
      label={brief ? figure : worded}
      accessibilityLabel={t('community.post.spoken', { label, name: post.authorName, total })}
      onPress={() => dispatch(toggleEncouragement(post))}
    />
  );
}
