import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Avatar,
  Card,
  Column,
  Flame,
  IconButton,
  PendingNote,
  Row,
  Touchable,
} from '../../../../libs/components';
import { useAppSelector, useSession } from '../../../../libs/core/store';
import type { Post } from '../../../../libs/domain/community/post';
import { formatList } from '../../../../libs/localization/formats';
import { selectEncouragementPending } from '../../../../libs/redux/community/encourage';
import { useTimeAgo } from '../../shared/useTimeAgo';
import { EncourageButton } from './EncourageButton';
import { ExpandableText } from './ExpandableText';

interface Props {
  post: Post;
  onReport(post: Post): void;
}

export const PostCard = memo(({ post, onReport }: Props) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { uid } = useSession().account;
  const pending = useAppSelector(state => selectEncouragementPending(state, post.shareId));
  const timeAgo = useTimeAgo();
  const { userId, authorName: name, type, text, streak } = post;
  const meta = t(`community.post.meta.${type}`, {
    ago: timeAgo(post.createdAt, type === 'prayed'),
  });
  return (
    <Card role="article" aria-label={t(`community.post.label.${type}`, { name })}>
      <Row>
        <Touchable
          label={formatList([name, meta], 'comma')}
          onPress={() => navigate('Profile', { uid: userId, displayName: name })}
          style={styles.author}
        >
          <Row gap="md">
            <Avatar name={name} />
            <Column fill>
              <AppText variant="row">{name}</AppText>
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
      {text !== null && <ExpandableText shareId={post.shareId} text={text} />}
      <Row wrap style={styles.foot}>
        {streak !== null && (
          <Row gap="xs" style={styles.streak}>
            <Flame size={26} />
            <AppText variant="row">{t('community.post.streak', { count: streak })}</AppText>
          </Row>
        )}
        <EncourageButton post={post} />
      </Row>
      {pending && <PendingNote />}
    </Card>
  );
});

const styles = StyleSheet.create({
  author: { flex: 1 },
  foot: { justifyContent: 'flex-end' },
  streak: { flexGrow: 1, flexShrink: 1 },
});
