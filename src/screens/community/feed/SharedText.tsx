import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Touchable } from '../../../../libs/components';

const FOLDED_LINES = 6;
/** More than fits in the folded lines on the widest page. */
const LONG_TEXT = 450;

export function SharedText({ shareId, text }: { shareId: string; text: string }) {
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
