import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, TRADITION_BADGES } from '../../../../libs/components';
import type { Highlight } from '../../../../libs/domain/calendars/highlights';
import type { Tradition } from '../../../../libs/domain/member';
import { formatList } from '../../../../libs/localization/formats';
import { useHolyDayWords } from '../holyDays/useHolyDayWords';

function headingOf({ day, number, byNight }: Highlight) {
  if (number === 0 && day.begins === 'eve') {
    return day.varies === 'sighting' ? 'expectedThisEvening' : 'thisEvening';
  }
  if (number === 0) {
    return day.date === day.lastDate ? 'tomorrow' : 'beginsTomorrow';
  }
  if (day.counted) {
    return byNight ? 'night' : 'day';
  }
  return day.begins === 'night' ? 'tonight' : null;
}

export function HighlightRow({ tradition, ...highlight }: Highlight & { tradition: Tradition }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { day, number } = highlight;
  const { name, about, varies } = useHolyDayWords(day);
  const { icon, hue } = TRADITION_BADGES[tradition];
  const heading = headingOf(highlight);
  return (
    <ListRow
      icon={day.season ? 'calendar-star' : icon}
      hue={hue}
      title={heading ? t(`holyDays.heading.${heading}`, { name, number }) : name}
      description={formatList([about, number <= 1 && varies], 'space')}
      onPress={() => navigate('HolyDays')}
    />
  );
}
