import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { selectMember } from '../../../libs/redux/member/selectors';
import { selectSchedule } from '../../../libs/redux/times/observance';
import { PrayNowRow } from '../pray/entries';

const BADGES = {
  Guides: { icon: 'book-open-page-variant', hue: 'violet' },
  PrayerTimes: { icon: 'weather-sunset', hue: 'amber' },
  Compass: { icon: 'compass', hue: 'teal' },
  Hours: { icon: 'sun-clock', hue: 'night' },
  JerusalemCompass: { icon: 'compass', hue: 'blue' },
  HolyDays: { icon: 'calendar-star', hue: 'rose' },
} as const;

function ToolRow({ tool }: { tool: keyof typeof BADGES }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListRow
      {...BADGES[tool]}
      title={t(`common.explore.${tool}.title`)}
      description={t(`common.explore.${tool}.description`)}
      onPress={() => navigate(tool)}
    />
  );
}

/** The tools of the member's own tradition, then those of others, which are open to all. */
export function ExploreTools() {
  const { t } = useTranslation();
  const muslim = useAppSelector(selectMember).tradition === 'islam';
  const schedule = useAppSelector(selectSchedule);
  return (
    <>
      <RowGroup title={t('common.explore.own')}>
        <PrayNowRow />
        {muslim && <ToolRow tool="PrayerTimes" />}
        {muslim && <ToolRow tool="Compass" />}
        {schedule !== 'islam' && <ToolRow tool="Hours" />}
        {schedule === 'judaism' && <ToolRow tool="JerusalemCompass" />}
        <ToolRow tool="HolyDays" />
        <ToolRow tool="Guides" />
      </RowGroup>
      {!muslim && (
        <RowGroup title={t('common.explore.islam')}>
          <ToolRow tool="PrayerTimes" />
          <ToolRow tool="Compass" />
        </RowGroup>
      )}
    </>
  );
}
