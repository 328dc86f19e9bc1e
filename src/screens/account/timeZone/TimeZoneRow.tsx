import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ChoiceSheet, ListRow, TextField } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppSelector } from '../../../../libs/core/store';
import { useFormatTime } from '../../../../libs/core/useFormatTime';
import { formatList } from '../../../../libs/localization/formats';
import { zoneName } from '../../../../libs/localization/places';
import { selectNow } from '../../../../libs/redux/core/statusSlice';
import { countryOfZone, searchZones } from './searchZones';

interface Props {
  value: string;
  pending?: boolean;
  onChange(timeZone: string): void;
}

function TimeZoneSheet({ value, onChange, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const { clock, cities } = useServices();
  const now = useAppSelector(selectNow);
  const formatTime = useFormatTime();
  const [query, setQuery] = useState('');
  const zones = query.trim()
    ? searchZones(query, cities.search)
    : [...new Set([value, clock.timeZone()])];
  const options = zones.map(zone => ({
    value: zone,
    label: zoneName(zone),
    description: formatList([formatTime(now, zone), countryOfZone(zone)], 'dot'),
  }));
  return (
    <ChoiceSheet
      tall
      title={t('account.timeZone.title')}
      options={options}
      value={value}
      onChoose={onChange}
      onClose={onClose}
    >
      <TextField
        label={t('account.timeZone.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        maxLength={60}
      />
      {zones.length === 0 && <AppText tone="muted">{t('account.timeZone.none')}</AppText>}
    </ChoiceSheet>
  );
}

export function TimeZoneRow(props: Props) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon="clock-outline"
        hue="blue"
        title={t('account.timeZone.title')}
        description={zoneName(props.value)}
        pending={props.pending}
        onPress={() => setChoosing(true)}
      />
      {choosing && <TimeZoneSheet {...props} onClose={() => setChoosing(false)} />}
    </>
  );
}
