import { useTranslation } from 'react-i18next';
import { space } from '../../../../libs/common/metrics';
import { themedStyles } from '../../../../libs/common/theme';
import {
  AppText,
  Card,
  Column,
  Icon,
  Row,
  PRAYER_BADGES,
  TintedIcon,
} from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppSelector } from '../../../../libs/core/store';
import { useFormatTime } from '../../../../libs/core/useFormatTime';
import { localDateAt } from '../../../../libs/domain/localDate';
import { momentsOf, type DayTimes, type PrayerMoment } from '../../../../libs/domain/prayerTimes';
import { formatList } from '../../../../libs/localization/formats';
import { selectNextPrayer } from '../../../../libs/redux/times/schedule';

function TimeTile({ prayer, at, date, timeZone }: PrayerMoment & { timeZone: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const time = useFormatTime()(at, timeZone);
  const isNext = useAppSelector(state => selectNextPrayer(state)?.at === at);
  const name = t(`times.prayers.${prayer}`);
  const fallsOn = localDateAt(at, timeZone);
  const overnight =
    fallsOn !== date && t(fallsOn > date ? 'times.afterMidnight' : 'times.beforeMidnight');
  const spoken = [t('times.at', { prayer: name, time }), overnight, isNext && t('times.next')];
  return (
    <Card
      tile
      accessible
      role="listitem"
      aria-label={formatList(spoken, 'comma')}
      style={[styles.tile, isNext && styles.next]}
    >
      <TintedIcon icon={PRAYER_BADGES[prayer].icon} />
      <Column style={clock.uses24Hours() ? styles.shortTime : styles.longTime}>
        <AppText variant="label" tone={isNext ? 'accent' : 'muted'}>
          {name}
        </AppText>
        <AppText variant="prompt">{time}</AppText>
        {overnight && (
          <AppText variant="tiny" tone="muted">
            {overnight}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

export function TimeTiles({ day }: { day: DayTimes }) {
  const { t } = useTranslation();
  const sunrise = useFormatTime()(day.sunrise, day.timeZone);
  return (
    <Column gap="md">
      <Row wrap gap="md" role="list">
        {momentsOf(day).map(moment => (
          <TimeTile key={moment.prayer} {...moment} timeZone={day.timeZone} />
        ))}
      </Row>
      <Row centered>
        <Icon name="weather-sunset" tone="muted" size={18} />
        <AppText variant="caption" tone="muted">
          {t('times.at', { prayer: t('times.prayers.sunrise'), time: sunrise })}
        </AppText>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors, font }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    padding: space.md,
    borderWidth: 2,
    borderColor: colors.card,
  },
  // Room for the widest time, so that on a narrow phone the tiles all wrap alike.
  shortTime: { minWidth: 2.7 * font('prompt').fontSize },
  longTime: { minWidth: 4.6 * font('prompt').fontSize },
  next: { borderColor: colors.accent },
}));
