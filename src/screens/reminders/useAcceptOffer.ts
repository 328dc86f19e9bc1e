import { useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '../../../libs/core/store';
import type { TextKey } from '../../../libs/localization';
import { notify } from '../../../libs/redux/core/notices';
import type { Thunk } from '../../../libs/redux/core/types';

/** Switches something on and says so. If the phone blocks it, Reminders opens to show the way out. */
export function useAcceptOffer(confirmation: TextKey) {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  return async (switchOn: Thunk<Promise<boolean>>) => {
    if (await dispatch(switchOn)) {
      dispatch(notify({ text: confirmation, tone: 'success' }));
    } else {
      navigate('Reminders');
    }
  };
}
