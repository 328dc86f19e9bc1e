import { useTranslation } from 'react-i18next';
import { AppText, Button, Icon, Row } from '../../../../libs/components';
import { useAppDispatch, useAppSelector, useSession } from '../../../../libs/core/store';
import type { Post } from '../../../../libs/domain/community/post';
import {
  selectEncourageCount,
  selectEncouraged,
  toggleEncouragement,
} from '../../../../libs/redux/community/encourage';

/** On the member's own post it is only the count. */
export function EncourageButton({ post }: { post: Post }) {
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
  return (
    <Button
      compact
      kind={given ? 'primary' : 'secondary'}
      icon={given ? 'heart' : 'heart-outline'}
      label={count > 0 ? t('community.post.withCount', { label, count }) : label}
      accessibilityLabel={t('community.post.spoken', { label, name: post.authorName, total })}
      onPress={() => dispatch(toggleEncouragement(post))}
    />
  );
}
