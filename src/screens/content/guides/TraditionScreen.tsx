import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import type { Tradition } from '../../../../libs/domain/member';
import { selectGuidesOf } from '../../../../libs/redux/content/guides';
import { CourseRows } from '../courses/CourseRows';
import { GuideRows } from './GuideRows';
import { TraditionHero } from './TraditionHero';

export function TraditionScreen({ route }: StaticScreenProps<{ tradition: Tradition }>) {
  const { tradition } = route.params;
  const { t } = useTranslation();
  const guides = useAppSelector(state => selectGuidesOf(state, tradition));
  return (
    <Screen>
      <TraditionHero
        tradition={tradition}
        title={t(`common.traditions.${tradition}`)}
        summary={t(`content.traditions.${tradition}`)}
      />
      <GuideRows guides={guides} />
<CourseRows tradition={tradition} />
    </Screen>
  );
}
