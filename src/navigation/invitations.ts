import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDeviceDispatch, useDeviceSelector } from '../../libs/core/deviceStore';
import { useServices } from '../../libs/core/services';
import { codeInLink } from '../../libs/domain/groups/invitation';
import { invitationReceived } from '../../libs/redux/device/invitationSlice';

/** Keeps the code of any invitation that is opened, whoever is signed in. */
export function useInvitationLinks() {
  const { links } = useServices();
  const dispatch = useDeviceDispatch();
  useEffect(
    () =>
      links.watch(link => {
        const code = codeInLink(link);
        if (code) {
          dispatch(invitationReceived(code));
        }
      }),
    [links, dispatch],
  );
}

/** Puts a waiting invitation to the member, over whatever they were doing. */
export function useOpenInvitation() {
  const { navigate } = useNavigation();
  const invitation = useDeviceSelector(state => state.invitation);
  useEffect(() => {
    if (invitation.code) {
      navigate('Invitation', { code: invitation.code });
    }
  }, [invitation, navigate]);
}
