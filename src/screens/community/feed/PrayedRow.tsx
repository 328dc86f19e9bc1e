import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, space } from '../../../../libs/common/metrics';
import { themedStyles } from '../../../../libs/common/theme';
import {
  AppText,
  Avatar,
  Column,
  Flame,
  PendingNote,
  Row,
  Touchable,
} from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import type { PrayedLine } from '../../../../libs/domain/community/feedRows';
import { addDays, type LocalDate } from '../../../../libs/domain/localDate';
import { formatDate, formatList } from '../../../../libs/localization/formats';
import { selectEncouragementPending } from '../../../../libs/redux/community/encourage';
import { selectToday } from '../../../../libs/redux/member/selectors';
import { useTimeAgo } from '../../shared/useTimeAgo';
import { EncourageButton } from './EncourageButton';

function DayTitle({ date, today }: { date: LocalDate; today: LocalDate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const titles = {
    [today]: t('community.feed.prayedToday'),
    [addDays(today, -1)]: t('community.feed.prayedYesterday'),
  };
  return (
    <Row style={styles.title}>
      <Flame size={24} />
      <AppText variant="heading" role="heading">
        {titles[date] ??
          t('community.feed.prayedOn', { date: formatDate(date, 'weekdayDayMonth') })}
      </AppText>
    </Row>
  );
}

/** One person's part of a day's card. The first and the last draw its title and corners. */
export const PrayedRow = memo(({ post, date, spansMidnight, isFirst, isLast }: PrayedLine) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const pending = useAppSelector(state => selectEncouragementPending(state, post.shareId));
  const timeAgo = useTimeAgo();
  const { userId: uid, authorName: name, createdAt } = post;
  const when = spansMidnight
    ? t('community.feed.aroundMidnight')
    : date === today && timeAgo(createdAt, true);
  const streak = t('community.post.streak', { count: post.streak ?? 1 });
  return (
    <Column style={[styles.card, isFirst && styles.top, isLast && styles.bottom]}>
      {isFirst && <DayTitle date={date} today={today} />}
      <Row
        role="article"
        aria-label={t('community.post.label.prayed', { name })}
        style={styles.line}
      >
        <Touchable
          label={formatList([name, streak, when], 'comma')}
          onPress={() => navigate('Profile', { uid, displayName: name })}
          style={styles.person}
        >
          <Avatar name={name} />
          <Column fill>
            <AppText variant="row">{name}</AppText>
            <AppText variant="caption" tone="muted">
              {formatList([streak, when], 'dot')}
            </AppText>
            {pending && <PendingNote />}
          </Column>
        </Touchable>
        <EncourageButton brief post={post} />
      </Row>
    </Column>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  card: { backgroundColor: colors.card, paddingHorizontal: space.lg },
  top: { borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  bottom: {
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
    paddingBottom: space.sm,
    marginBottom: space.lg,
  },
  title: { paddingTop: space.lg, paddingBottom: space.md },
  line: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
