import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Touchable } from '../../../../libs/components';

const COLLAPSED_LINES = 6;
/** More than fits in the collapsed lines on the widest page. */
const LONG_TEXT = 450;

export function ExpandableText({ shareId, text }: { shareId: string; text: string }) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useRecyclingState(false, [shareId]);
  const collapsed =
    !expanded && (text.length > LONG_TEXT || text.split('\n').length > COLLAPSED_LINES);
  return (
    <Column>
      <AppText variant="passage" numberOfLines={collapsed ? COLLAPSED_LINES : undefined}>
        {text}
      </AppText>
      {collapsed && (
        <Touchable label={t('community.post.readMore')} onPress={() => setExpanded(true)}>
          <AppText variant="label" tone="accent">
            {t('community.post.readMore')}
          </AppText>
        </Touchable>
      )}
    </Column>
  );
}
