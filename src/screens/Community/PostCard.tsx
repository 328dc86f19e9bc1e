import { useNavigation } from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Avatar,
  Card,
  Column,
  IconButton,
  Row,
  SkeletonCard,
  Touchable,
} from '../../../libs/components';
import { useAppDispatch, useAppSelector, useSession } from '../../../libs/core/store';
import { useOnScreen } from '../../../libs/core/useOnScreen';
import type { Post, PostKey } from '../../../libs/domain/community/post';
import { selectPost, watchPost } from '../../../libs/redux/community/posts';
import { selectRefreshCount } from '../../../libs/redux/statusSlice';
import { EncourageButton } from './EncourageButton';
import { PostBody } from './PostBody';
import { useAgo } from './useAgo';

/** A post is listened to only while the list has a card for it. */
function useLivePost({ postId, shareId }: PostKey) {
  const dispatch = useAppDispatch();
  const onScreen = useOnScreen();
  const refreshCount = useAppSelector(selectRefreshCount);
  useEffect(
    () => (onScreen ? dispatch(watchPost({ postId, shareId })) : undefined),
    [dispatch, postId, shareId, onScreen, refreshCount],
  );
  return useAppSelector(state => selectPost(state, shareId));
}

interface Props extends PostKey {
  onReport(post: Post): void;
}

export const PostCard = memo(({ onReport, ...key }: Props) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { uid } = useSession().account;
  const agoOf = useAgo();
  const post = useLivePost(key);
  if (!post) {
    return <SkeletonCard lines={6} />;
  }
  const { userId, authorName: name, type } = post;
  const ago = agoOf(post.createdAt, type === 'prayed');
  const meta = type === 'prayed' ? ago : t('community.post.reflectionMeta', { ago });
  return (
    <Card role="article" aria-label={t(`community.post.label.${type}`, { name })}>
      <Row>
        <Touchable
          label={`${name}, ${meta}`}
          onPress={() => navigate('Profile', { uid: userId, displayName: name })}
          style={styles.author}
        >
          <Row gap="md">
            <Avatar name={name} />
            <Column fill style={styles.byline}>
              <AppText variant="row" style={styles.name}>
                {name}
              </AppText>
              <AppText variant="caption" tone="muted">
                {meta}
              </AppText>
            </Column>
          </Row>
        </Touchable>
        {type === 'reflection' && userId !== uid && (
          <IconButton
            icon="flag-outline"
            tone="muted"
            label={t('community.report.postSpoken', { name })}
            onPress={() => onReport(post)}
          />
        )}
      </Row>
      <PostBody post={post} />
      <Row>
        <EncourageButton post={post} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  author: { flex: 1 },
  // Keeps a right-to-left name beside its avatar.
  byline: { alignItems: 'flex-start' },
  name: { maxWidth: '100%' },
});
