import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { AppText, Card, Column, Loadable, RowGroup, Screen } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { useLive } from '../../../libs/core/useLive';
import { lightsNear, peopleIn } from '../../../libs/domain/globe/lights';
import { formatList, formatNumber } from '../../../libs/localization/formats';
import { selectNow } from '../../../libs/redux/core/statusSlice';
import { watchNothing } from '../../../libs/redux/core/liveQuery';
import type { RootState } from '../../../libs/redux/core/types';
import {
  selectLights,
  selectLightsKnown,
  selectMayHaveDot,
  selectOwnLight,
  watchLights,
  watchOwnDot,
} from '../../../libs/redux/globe/lights';
import { selectSharedPosition } from '../../../libs/redux/globe/sharing';
import { selectTimeZone } from '../../../libs/redux/member/selectors';
import { selectPlace } from '../../../libs/redux/times/place';
import { positionOfZone } from './drawing/earth';
import { Globe } from './drawing/Globe';
import { GlobeSwitch } from './GlobeSwitch';

const selectOwnPosition = (state: RootState) => selectPlace(state) ?? selectSharedPosition(state);

const selectHome = (state: RootState) =>
  selectOwnPosition(state) ?? positionOfZone(selectTimeZone(state), selectNow(state));

export function GlobeScreen() {
  const { t } = useTranslation();
  const live = useLive(watchLights);
  useLive(useAppSelector(selectMayHaveDot) ? watchOwnDot : watchNothing);
  const known = useAppSelector(selectLightsKnown);
  const lights = useAppSelector(selectLights);
  const ownLight = useAppSelector(selectOwnLight);
  const sharing = useAppSelector(selectSharedPosition) !== null;
  const ownPosition = useAppSelector(state => ownLight ?? selectOwnPosition(state));
  const home = useAppSelector(selectHome, shallowEqual);

  const count = peopleIn(lights);
  const near = useMemo(
    () => (ownPosition ? peopleIn(lightsNear(lights, ownPosition)) : 0),
    [lights, ownPosition],
  );
  const othersNear = near - Number(ownLight !== null);

  const figure = count > 0 ? formatNumber(count) : t('globe.emptyTitle');
  const caption = count > 0 ? t('globe.prayed', { count }) : t('globe.emptyBody');
  const aboutYou = [
    sharing && t(ownLight ? 'globe.lit' : 'globe.unlit'),
    othersNear > 0 && t(ownLight ? 'globe.nearWithYou' : 'globe.near', { count: othersNear }),
  ].filter(line => line !== false);
  const summary = known
    ? formatList([t('globe.summary', { count }), ...aboutYou], 'space')
    : t('globe.title');

  return (
    <Screen live={live}>
      <Globe lights={lights} home={home} ownLight={ownLight} summary={summary} />
      <Loadable state={live} saved={known}>
        <Card>
          <Column accessible centered>
            <AppText variant={count > 0 ? 'hero' : 'prompt'} centered testID="globe-total">
              {figure}
            </AppText>
            <AppText tone="muted" centered>
              {caption}
            </AppText>
          </Column>
          {aboutYou.length > 0 && (
            <Column accessible>
              {aboutYou.map(line => (
                <AppText key={line} variant="label" tone="accent" centered>
                  {line}
                </AppText>
              ))}
            </Column>
          )}
        </Card>
      </Loadable>
      <RowGroup footnote={t('globe.key')}>
        <GlobeSwitch />
      </RowGroup>
    </Screen>
  );
}
