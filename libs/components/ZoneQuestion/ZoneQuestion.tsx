import { useTranslation } from 'react-i18next';
import type { ZoneOffer } from '../../domain/travel';
import { formatDate } from '../../localization/formats';
import { zoneName } from '../../localization/places';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Row } from '../Layout/Layout';

interface Props {
  offer: ZoneOffer;
  onSwitch(): void;
  onKeep(): void;
}

export function ZoneQuestion({ offer, onSwitch, onKeep }: Props) {
  const { t } = useTranslation();
  const cities = { from: zoneName(offer.from), to: zoneName(offer.to) };
  return (
    <>
      <AppText tone="muted">
        {offer.skips
          ? t('today.zone.skips', { ...cities, day: formatDate(offer.skips, 'weekday') })
          : t('today.zone.body', cities)}
      </AppText>
      <Row wrap>
        <Button
          compact
          kind="secondary"
          label={offer.skips ? t('today.zone.switchAnyway') : t('today.zone.switch', cities)}
          onPress={onSwitch}
        />
        <Button compact kind="quiet" label={t('today.zone.keep', cities)} onPress={onKeep} />
      </Row>
    </>
  );
}
