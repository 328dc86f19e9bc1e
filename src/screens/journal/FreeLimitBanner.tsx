import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, IconButton } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { FREE_REFLECTIONS } from '../../../libs/domain/journal/reflection';
import { selectReflectionsLeft, selectSummary } from '../../../libs/redux/journal/selectors';

const CLOSE_TO_LIMIT = 5;

/** Shown only when a free member has few reflections left. */
export function FreeLimitBanner() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const count = useAppSelector(selectReflectionsLeft);
  const saved = useAppSelector(state => selectSummary(state).count);
  if (count > CLOSE_TO_LIMIT) {
    return null;
  }
  const limit = FREE_REFLECTIONS;
  const words =
    saved > limit
      ? {
          title: t('journal.room.over', { count: saved, limit }),
          body: t('journal.room.overBody', { count: saved - limit + 1 }),
        }
      : { title: t('journal.room.left', { count, limit }), body: t('journal.room.body') };
  return (
    <Banner icon="notebook-outline" {...words}>
      <IconButton
        icon="chevron-right"
        label={t('journal.room.more')}
        onPress={() => navigate('Paywall', { benefit: 'reflections' })}
      />
    </Banner>
  );
}
