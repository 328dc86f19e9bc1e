import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { selectGuidesOf, selectGuideSummary } from '../../../../libs/redux/content/guides';
import { withLanguageNote } from '../../shared/article/languageNote';
import { GuideRows } from './GuideRows';
import { Reader, Withdrawn } from './Reader';
import { TraditionHero } from './TraditionHero';

export function GuideScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const guide = useAppSelector(state => selectGuideSummary(state, id));
  const others = useAppSelector(state => selectGuidesOf(state, guide?.tradition ?? null));
  return (
    // The key resets the scroll position when another guide opens.
    <Screen key={id}>
      {guide ? (
        <>
          <TraditionHero {...guide} label={withLanguageNote(t(`common.traditions.${guide.tradition}`), guide.language)} />
          <Reader guide={guide} />
          <GuideRows title={t('content.guide.more')} guides={others.filter(other => other.id !== id)} />
        </>
      ) : (
        <Withdrawn />
      )}
    </Screen>
  );
}
