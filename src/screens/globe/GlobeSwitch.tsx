import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { joinGlobe, leaveGlobe, selectSharedPosition } from '../../../libs/redux/globe/sharing';
import { selectChoicePending } from '../../../libs/redux/member/selectors';
import { selectPlace } from '../../../libs/redux/times/place';
import { PlacePrompt } from '../shared/PlacePrompt';

/** If the member has no location yet, switching on asks for one and joins the globe once it is set. */
export function GlobeSwitch() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectPlace);
  const sharing = useAppSelector(selectSharedPosition) !== null;
  const pending = useAppSelector(state => selectChoicePending(state, 'coarseLat'));
  const [joining, setJoining] = useState(false);
  const needsPlace = joining && !place;

  useEffect(() => {
    if (joining && place) {
      dispatch(joinGlobe(place));
      setJoining(false);
    }
  }, [dispatch, joining, place]);

  function change(on: boolean) {
    setJoining(on);
    if (!on && sharing) {
      dispatch(leaveGlobe());
    }
  }

  return (
    <>
      <SwitchRow
        icon="earth"
        hue="night"
        title={t('globe.switch.title')}
        description={t(needsPlace ? 'globe.switch.placeFirst' : 'globe.switch.description')}
        pending={pending}
        value={sharing || joining}
        onChange={change}
      />
      {needsPlace && <PlacePrompt body={t('globe.switch.needsPlace')} />}
    </>
  );
}
