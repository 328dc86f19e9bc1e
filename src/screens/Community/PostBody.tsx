import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Flame, Row, Touchable } from '../../../libs/components';
import type { Post } from '../../../libs/domain/community/post';

const FOLDED_LINES = 6;
/** More than fits in the folded lines on the widest page. */
const LONG_TEXT = 450;

function SharedText({ shareId, text }: { shareId: string; text: string }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useRecyclingState(false, [shareId]);
  const folded = !opened && (text.length > LONG_TEXT || text.split('\n').length > FOLDED_LINES);
  return (
    <Column>
      <AppText variant="passage" numberOfLines={folded ? FOLDED_LINES : undefined}>
        {text}
      </AppText>
      {folded && (
        <Touchable label={t('community.post.readMore')} onPress={() => setOpened(true)}>
          <AppText variant="label" tone="accent">
            {t('community.post.readMore')}
          </AppText>
        </Touchable>
      )}
    </Column>
  );
}

export function PostBody({ post: { shareId, text, streak } }: { post: Post }) {
  const { t } = useTranslation();
  if (text !== null) {
    return <SharedText shareId={shareId} text={text} />;
  }
  return (
    <Row gap="md">
      <Flame size={44} />
      <Column fill>
        <AppText variant="heading">{t('community.post.prayed')}</AppText>
        <AppText tone="muted">{t('community.post.streak', { count: streak ?? 1 })}</AppText>
      </Column>
    </Row>
  );
}
