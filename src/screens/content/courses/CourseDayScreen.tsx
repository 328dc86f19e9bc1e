import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { finishDay } from '../../../../libs/redux/content/courses';
import { selectGuideSummary, selectSavedGuide } from '../../../../libs/redux/content/guides';
import { withLanguageNote } from '../../shared/article/languageNote';
import { Reader, Withdrawn } from '../guides/Reader';
import { TraditionHero } from '../guides/TraditionHero';
import { QuestionCard } from './QuestionCard';

export function CourseDayScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const day = useAppSelector(state => selectGuideSummary(state, id));
  const question = useAppSelector(state => selectSavedGuide(state, id)?.question);

  function finish() {
    // A second tap can land while the screen is closing.
    if (navigation.isFocused()) {
      dispatch(finishDay(id));
      navigation.goBack();
    }
  }

  return (
    <Screen>
      {day ? (
        <>
          <TraditionHero {...day} label={withLanguageNote(t('content.guide.kinds.day', { number: day.order }), day.language)} />
          <Reader guide={day}>
            {question ? <QuestionCard question={question} /> : null}
            <Button icon="check" label={t('content.course.finish', { number: day.order })} onPress={finish} />
          </Reader>
        </>
      ) : (
        <Withdrawn />
      )}
    </Screen>
  );
}
