import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { chooseListing, listingLane, selectOptedIn } from '../../../libs/redux/leaderboard/listing';
import { selectIsPremium } from '../../../libs/redux/member/selectors';

export function LeaderboardSwitch() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const premium = useAppSelector(selectIsPremium);
  const optedIn = useAppSelector(selectOptedIn);
  const pending = useAppSelector(listingLane.selectIsPending);
  const withoutPremium = optedIn ? 'paused' : 'locked';
  return (
    <SwitchRow
      icon="podium"
      hue="amber"
      title={t('leaderboard.listing.title')}
      description={t(`leaderboard.listing.${premium ? 'description' : withoutPremium}`)}
      pending={pending}
      value={optedIn}
      onChange={listed =>
        listed && !premium
          ? navigate('Paywall', { benefit: 'listing' })
          : dispatch(chooseListing(listed))
      }
    />
  );
}
