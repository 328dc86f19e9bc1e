import type { GroupsDevice } from '../../libs/ports/groups';
import { control } from '../controls';

const opened = control<string>('link', 'Open a link, such as daywick://join/CODE', [''], true);

/** `?link=daywick://join/CODE` launches the page with a link, and the control opens one while it runs. */
export const groupsStandIns: GroupsDevice = {
  links: {
    watch(listener) {
      const address = new URL(location.href);
      const launchedWith = address.searchParams.get('link');
      if (launchedWith) {
        listener(launchedWith);
        // A reload stands for a plain launch.
        address.searchParams.delete('link');
        window.history.replaceState(null, '', address);
      }
      return opened.watch(listener);
    },
  },
};
