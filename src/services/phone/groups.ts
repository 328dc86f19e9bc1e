import { Linking } from 'react-native';
import type { GroupsDevice } from '../../../libs/ports/groups';

export const groupsDevice: GroupsDevice = {
  links: {
    watch(listener) {
      Linking.getInitialURL().then(link => link && listener(link));
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  },
};
