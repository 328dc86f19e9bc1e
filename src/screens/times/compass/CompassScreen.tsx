import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Card,
  Column,
  Icon,
  Row,
  RowGroup,
  Screen,
} from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useAnnouncement } from '../../../../libs/core/useAnnouncement';
import { kilometresToKaaba, qiblaBearing } from '../../../../libs/domain/qibla';
import { onCompass } from '../../../../libs/domain/times/angles';
import type { Place } from '../../../../libs/domain/times/place';
import { formatNumber } from '../../../../libs/localization/formats';
import { selectPlace } from '../../../../libs/redux/times/place';
import { PlacePrompt } from '../../shared/PlacePrompt';
import { PlaceRow } from '../location/PlaceRow';
import { Dial } from './Dial';
import { useHeading } from './useHeading';

const KM_PER_MILE = 1.609344;
/** Nearer than this, a position known to a kilometre can put the bearing far out. */
const TOO_NEAR_KM = 8;

const GUIDANCE_ICONS = {
  waiting: 'compass-outline',
  left: 'arrow-left-top',
  slightLeft: 'arrow-top-left',
  facing: 'check-circle',
  slightRight: 'arrow-top-right',
  right: 'arrow-right-top',
} as const;

function GuidanceLine({ status }: { status: keyof typeof GUIDANCE_ICONS }) {
  const { t } = useTranslation();
  const words = t(`times.compass.guidance.${status}`);
  useAnnouncement(words);
  return (
    <Row centered>
      <Icon name={GUIDANCE_ICONS[status]} size={26} tone="accent" />
      <AppText role="status" variant="prompt" tone={status === 'facing' ? 'accent' : 'text'}>
        {words}
      </AppText>
    </Row>
  );
}

function Compass({ place }: { place: Place }) {
  const { t } = useTranslation();
  const bearing = qiblaBearing(place);
  const km = kilometresToKaaba(place);
  const { heading, status } = useHeading(place, bearing);
  return (
    <>
      {km < TOO_NEAR_KM && (
        <Banner
          icon="mosque"
          title={t('times.compass.nearKaaba')}
          body={t('times.compass.nearKaabaBody')}
        />
      )}
      {status !== 'noSensor' && (
        <>
          <GuidanceLine status={status} />
          <Dial heading={heading} bearing={bearing} facing={status === 'facing'} />
        </>
      )}
      <Card accessible>
        <Column centered>
          <AppText variant="figure">
            {formatNumber(onCompass(Math.round(bearing)), 'degrees')}
          </AppText>
          <AppText variant="caption" tone="muted" centered>
            {t('times.compass.fromNorth')}
          </AppText>
        </Column>
        <AppText variant="row" tone="accent" centered>
          {t('times.compass.distance', { km: Math.round(km), miles: Math.round(km / KM_PER_MILE) })}
        </AppText>
      </Card>
      {status === 'noSensor' && (
        <Banner
          icon="compass-off-outline"
          title={t('times.compass.noSensor')}
          body={t('times.compass.noSensorBody')}
        />
      )}
      <RowGroup footnote={status === 'noSensor' ? undefined : t('times.compass.tip')}>
        <PlaceRow place={place} />
      </RowGroup>
    </>
  );
}

export function CompassScreen() {
  const { t } = useTranslation();
  const place = useAppSelector(selectPlace);
  return (
    <Screen>
      {place ? <Compass place={place} /> : <PlacePrompt body={t('times.compass.needsPlace')} />}
    </Screen>
  );
}
