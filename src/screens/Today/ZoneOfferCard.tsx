import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Row, TintedIcon } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { formatDate } from '../../../libs/domain/localDate';
import { zoneCity } from '../../../libs/domain/travel';
import { selectZoneOffer } from '../../../libs/redux/practice/history';
import { choose } from '../../../libs/redux/practice/member';
import { zoneDeclined } from '../../../libs/redux/practice/practiceSlice';

/** After travel. The profile's zone changes only when the member says so. */
export function ZoneOfferCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offer = useAppSelector(selectZoneOffer);
  if (!offer) {
    return null;
  }
  const cities = { from: zoneCity(offer.from), to: zoneCity(offer.to) };
  return (
    <Card>
      <Row gap="md">
        <TintedIcon icon="airplane" />
        <AppText variant="heading" role="heading">
          {t('today.zone.title', cities)}
        </AppText>
      </Row>
      <AppText tone="muted">
        {offer.skips
          ? t('today.zone.skips', { ...cities, day: formatDate(offer.skips, 'dddd') })
          : t('today.zone.body', cities)}
      </AppText>
      <Row wrap>
        <Button
          compact
          kind={offer.skips ? 'secondary' : 'primary'}
          label={offer.skips ? t('today.zone.switchAnyway') : t('today.zone.switch', cities)}
          onPress={() => dispatch(choose({ timeZone: offer.to }))}
        />
        <Button
          compact
          kind="quiet"
          label={t('today.zone.keep', cities)}
          onPress={() => dispatch(zoneDeclined(offer.to))}
        />
      </Row>
    </Card>
  );
}
