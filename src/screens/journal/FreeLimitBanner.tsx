import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, IconButton } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { FREE_REFLECTIONS } from '../../../libs/domain/journal/reflection';
import { selectReflectionsLeft } from '../../../libs/redux/journal/selectors';

const CLOSE_TO_LIMIT = 5;

/** Shown only when a free member has few reflections left. */
export function FreeLimitBanner() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const count = useAppSelector(selectReflectionsLeft);
  if (count > CLOSE_TO_LIMIT) {
    return null;
  }
  return (
    <Banner
      icon="notebook-outline"
      title={t('journal.room.left', { count, limit: FREE_REFLECTIONS })}
      body={t('journal.room.body')}
    >
      <IconButton
        icon="chevron-right"
        label={t('journal.room.more')}
        onPress={() => navigate('Paywall', { benefit: 'reflections' })}
      />
    </Banner>
  );
}
