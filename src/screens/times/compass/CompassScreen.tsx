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
import { bearingBetween, HOLY_PLACES, type HolyPlace } from '../../../../libs/domain/qibla';
import { onCompass } from '../../../../libs/domain/times/angles';
import { kilometresBetween, type Place } from '../../../../libs/domain/times/place';
import { formatNumber } from '../../../../libs/localization/formats';
import { selectPlace } from '../../../../libs/redux/times/place';
import { selectPlaceLeftBehind } from '../../../../libs/redux/times/travel';
import { PlaceOffer } from '../../shared/PlaceOffer';
import { PlacePrompt } from '../../shared/PlacePrompt';
import { PlaceRow } from '../location/PlaceRow';
import { Dial } from './Dial';
import { useHeading } from './useHeading';

const KM_PER_MILE = 1.609344;
/** Nearer than this, a position known to a kilometre can put the bearing far out. */
const TOO_NEAR_KM = 8;

const WORDING = {
  mecca: {
    icon: 'mosque',
    needsPlace: 'times.compass.needsPlace',
    facing: 'times.compass.guidance.facing',
    fromNorth: 'times.compass.fromNorth',
    distance: 'times.compass.distance',
    near: 'times.compass.nearKaaba',
    nearBody: 'times.compass.nearKaabaBody',
  },
  jerusalem: {
    icon: 'star-david',
    needsPlace: 'traditions.jerusalem.needsPlace',
    facing: 'traditions.jerusalem.facing',
    fromNorth: 'traditions.jerusalem.fromNorth',
    distance: 'traditions.jerusalem.distance',
    near: 'traditions.jerusalem.near',
    nearBody: 'traditions.jerusalem.nearBody',
  },
} as const;

const GUIDANCE_ICONS = {
  waiting: 'compass-outline',
  left: 'arrow-left-top',
  slightLeft: 'arrow-top-left',
  facing: 'check-circle',
  slightRight: 'arrow-top-right',
  right: 'arrow-right-top',
} as const;

function GuidanceLine({
  status,
  toward,
}: {
  status: keyof typeof GUIDANCE_ICONS;
  toward: HolyPlace;
}) {
  const { t } = useTranslation();
  const words = t(
    status === 'facing' ? WORDING[toward].facing : `times.compass.guidance.${status}`,
  );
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

function Compass({ place, toward }: { place: Place; toward: HolyPlace }) {
  const { t } = useTranslation();
  const wording = WORDING[toward];
  const bearing = bearingBetween(place, HOLY_PLACES[toward]);
  const km = kilometresBetween(place, HOLY_PLACES[toward]);
  const { heading, status } = useHeading(place, bearing);
  return (
    <>
      {km < TOO_NEAR_KM && (
        <Banner icon={wording.icon} title={t(wording.near)} body={t(wording.nearBody)} />
      )}
      {status !== 'noSensor' && (
        <>
          <GuidanceLine status={status} toward={toward} />
          <Dial toward={toward} heading={heading} bearing={bearing} facing={status === 'facing'} />
        </>
      )}
      <Card accessible>
        <Column centered>
          <AppText variant="figure">
            {formatNumber(onCompass(Math.round(bearing)), 'degrees')}
          </AppText>
          <AppText variant="caption" tone="muted" centered>
            {t(wording.fromNorth)}
          </AppText>
        </Column>
        <AppText variant="row" tone="accent" centered>
          {t(wording.distance, { km: Math.round(km), miles: Math.round(km / KM_PER_MILE) })}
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

function CompassPage({ toward }: { toward: HolyPlace }) {
  const { t } = useTranslation();
  const place = useAppSelector(selectPlace);
  const leftBehind = useAppSelector(selectPlaceLeftBehind);
  // A needle for the wrong place would point the member the wrong way, so it waits for their answer.
  if (leftBehind) {
    return (
      <Screen>
        <PlaceOffer />
        <RowGroup footnote={t('times.travel.compassWaits')}>
          <PlaceRow place={leftBehind} />
        </RowGroup>
      </Screen>
    );
  }
  return (
    <Screen>
      {place ? (
        <Compass place={place} toward={toward} />
      ) : (
        <PlacePrompt body={t(WORDING[toward].needsPlace)} />
      )}
    </Screen>
  );
}

export const CompassScreen = () => <CompassPage toward="mecca" />;

export const JerusalemCompassScreen = () => <CompassPage toward="jerusalem" />;
