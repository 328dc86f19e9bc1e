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
import type { Tradition } from '../../../../libs/domain/member';
import type { Moment } from '../../../../libs/domain/schedule/moment';
import { formatList } from '../../../../libs/localization/formats';
import { selectMomentsToday, selectNextMoment } from '../../../../libs/redux/times/day';
import { selectTimesToday } from '../../../../libs/redux/times/schedule';

interface Props {
  tradition: Tradition;
  timeZone: string;
}

function TimeTile({ moment, tradition, timeZone }: Props & { moment: Moment }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const formatTime = useFormatTime();
  const { id, at, until, meal, date } = moment;
  const time = formatTime(at, timeZone);
  const isNext = useAppSelector(state => selectNextMoment(state, tradition) === moment);
  // Whoever does not go to Jumu'ah prays Dhuhr, so Friday's tile has both names.
  const isJumuah = moment.name === 'jumuah';
  const name = t(`traditions.moments.${isJumuah ? id : moment.name}.name`);
  const fallsOn = localDateAt(at, timeZone);
  const note = formatList(
    [
      fallsOn !== date && t(fallsOn > date ? 'times.afterMidnight' : 'times.beforeMidnight'),
      isJumuah && t('traditions.moments.jumuah.name'),
      meal && t(`traditions.meals.${meal}`),
      until !== undefined && t('traditions.windowEnds', { time: formatTime(until, timeZone) }),
      tradition !== 'islam' && !until && t(`traditions.moments.${moment.name}.about`),
    ],
    'comma',
  );
  const spoken = [t('times.at', { prayer: name, time }), note, isNext && t('times.next')];
  return (
    <Card
      tile
      accessible
      role="listitem"
      aria-label={formatList(spoken, 'comma')}
      style={[styles.tile, tradition !== 'islam' && styles.stacked, isNext && styles.next]}
    >
      <TintedIcon icon={PRAYER_BADGES[id].icon} />
      <Column style={clock.uses24Hours() ? styles.shortTime : styles.longTime}>
        <AppText variant="label" tone={isNext ? 'accent' : 'muted'}>
          {name}
        </AppText>
        <AppText variant="prompt">{time}</AppText>
        {note !== '' && (
          <AppText variant="tiny" tone="muted">
            {note}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

function Sunrise() {
  const { t } = useTranslation();
  const formatTime = useFormatTime();
  const day = useAppSelector(selectTimesToday);
  return (
    day && (
      <Row centered>
        <Icon name="weather-sunset" tone="muted" size={18} />
        <AppText variant="caption" tone="muted">
          {t('times.at', {
            prayer: t('times.prayers.sunrise'),
            time: formatTime(day.sunrise, day.timeZone),
          })}
        </AppText>
      </Row>
    )
  );
}

export function TimeTiles(props: Props) {
  const moments = useAppSelector(state => selectMomentsToday(state, props.tradition));
  return (
    <Column gap="md">
      <Row wrap gap="md" role="list">
        {moments.map(moment => (
          <TimeTile key={moment.id} moment={moment} {...props} />
        ))}
      </Row>
      {props.tradition === 'islam' && <Sunrise />}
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
  // Longer names go under the icon.
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
  // Room for the widest time, so that on a narrow phone the tiles all wrap alike.
  shortTime: { minWidth: 2.7 * font('prompt').fontSize },
  longTime: { minWidth: 4.6 * font('prompt').fontSize },
  next: { borderColor: colors.accent },
}));
