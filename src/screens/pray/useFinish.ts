import { StackActions, useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '../../../libs/core/store';
import { finishSitting } from '../../../libs/redux/pray/finish';

/** Ends the sitting, and leads to the ring on Today. */
export function useFinish() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return () => {
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Today', params: { screen: 'TodayHome', pop: true } }),
    );
    dispatch(finishSitting);
  };
}
