import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { draftStarted } from '../../../../libs/redux/journal/draftsSlice';
import { selectReflectionsLeft } from '../../../../libs/redux/journal/selectors';
import { draftFor } from '../../../../libs/redux/journal/writing';
import { selectToday } from '../../../../libs/redux/member/selectors';

export function QuestionCard({ question }: { question: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const hasRoom = useAppSelector(state => selectReflectionsLeft(state) > 0);

  function answer() {
    const draft = dispatch(draftFor(today));
    // It goes under any words left unsaved today. Alone, it does not make a draft worth keeping.
    if (!draft.text.includes(question)) {
      dispatch(draftStarted({ ...draft, text: `${draft.text}\n\n${question}\n\n`.trimStart() }));
    }
    navigate('ReflectionEditor', { draftId: draft.id });
  }

  return (
    <Card>
      <AppText variant="prompt" role="heading">{t('content.course.question')}</AppText>
      <AppText variant="passage">{question}</AppText>
      <Button
        kind="secondary"
        icon="pencil-outline"
        label={t('content.course.answer')}
        onPress={hasRoom ? answer : () => navigate('Paywall', { benefit: 'reflections' })}
      />
    </Card>
  );
}
