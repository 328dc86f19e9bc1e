import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, TRADITION_BADGES } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import type { Course } from '../../../../libs/domain/content/course';
import type { Tradition } from '../../../../libs/domain/member';
import { selectCourses, selectNextDay } from '../../../../libs/redux/content/courses';
import { selectIsPremium } from '../../../../libs/redux/member/selectors';
import { withLanguageNote } from '../../shared/article/languageNote';

function CourseRow({ course }: { course: Course }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const number = useAppSelector(state => selectNextDay(state, course)?.order);
  const unbegun = useAppSelector(selectIsPremium) ? 'new' : 'sample';
  const place = number === 1 ? unbegun : number ? 'next' : 'finished';
  return (
    <ListRow
      icon="calendar-heart"
      hue={TRADITION_BADGES[course.tradition].hue}
      title={course.title}
      description={withLanguageNote(t(`content.course.places.${place}`, { number }), course.language)}
      onPress={() => navigate('Course', { id: course.id })}
    />
  );
}

export function CourseRows({ tradition }: { tradition: Tradition }) {
  const { t } = useTranslation();
  const courses = useAppSelector(selectCourses).filter(course => course.tradition === tradition);
  return courses.length > 0 ? (
    <RowGroup title={t('content.course.title')}>
      {courses.map(course => <CourseRow key={course.id} course={course} />)}
    </RowGroup>
  ) : null;
}
