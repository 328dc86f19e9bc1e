import { useTranslation } from 'react-i18next';
import { Banner } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { useLanguage } from '../../../libs/core/useLanguage';
import { ENGLISH } from '../../../libs/domain/content/language';
import { formatList } from '../../../libs/localization/formats';
import { selectCatalogue } from '../../../libs/redux/content/catalogue';

/** Before anyone pays, says which courses their language does not have yet. */
export function StillEnglish() {
  const { t } = useTranslation();
  const language = useLanguage();
  const courses = useAppSelector(selectCatalogue)?.courses ?? [];
  const english = courses.filter(course => course.language === ENGLISH);
  if (language === ENGLISH || english.length === 0) {
    return null;
  }
  const traditions = formatList(
    english.map(course => t(`common.traditions.${course.tradition}`)),
    'comma',
  );
  const which = english.length === courses.length ? 'all' : 'some';
  return <Banner icon="translate" title={t(`language.stillEnglish.${which}`, { traditions })} />;
}
