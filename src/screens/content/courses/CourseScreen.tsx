import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PendingNote, PromptCard, RowGroup, Screen } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import type { Course } from '../../../../libs/domain/content/course';
import { bookmarksLane, selectBookmarks } from '../../../../libs/redux/content/bookmarks';
import { loadCourse, restartCourse, selectCourse, selectNextDay } from '../../../../libs/redux/content/courses';
import { loadOnce } from '../../../../libs/redux/core/liveQuery';
import { selectIsPremium } from '../../../../libs/redux/member/selectors';
import { withLanguageNote } from '../../shared/article/languageNote';
import { GuideRow } from '../guides/GuideRows';
import { Withdrawn } from '../guides/Reader';
import { TraditionHero } from '../guides/TraditionHero';

function Overview({ course }: { course: Course }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const next = useAppSelector(state => selectNextDay(state, course));
  const { finishedDays } = useAppSelector(selectBookmarks);
  const isPending = useAppSelector(state => bookmarksLane.selectIsPending(state, change => 'finishedDays' in change));
  useLive(useMemo(() => loadOnce(loadCourse(course.id, isPremium)), [course.id, isPremium]));
  return (
    <>
      <TraditionHero {...course} label={withLanguageNote(t(`common.traditions.${course.tradition}`), course.language)} />
      {next ? (
        <Button label={t('content.course.open', { number: next.order })} onPress={() => navigate('CourseDay', { id: next.id })} />
      ) : (
        <PromptCard icon="check-circle-outline" title={t('content.course.doneTitle')} body={t('content.course.doneBody')}>
          <Button kind="secondary" label={t('content.course.restart')} onPress={() => dispatch(restartCourse(course))} />
        </PromptCard>
      )}
      {isPending && <PendingNote />}
      <RowGroup footnote={t(isPremium ? 'content.course.about' : 'content.course.sampleAbout')}>
        {course.days.map(day => (
          <GuideRow key={day.id} guide={day} finished={finishedDays[day.id]} onOpen={() => navigate('CourseDay', { id: day.id })} />
        ))}
      </RowGroup>
    </>
  );
}

export function CourseScreen({ route }: StaticScreenProps<{ id: string }>) {
  const course = useAppSelector(state => selectCourse(state, route.params.id));
  return <Screen>{course ? <Overview course={course} /> : <Withdrawn />}</Screen>;
}
