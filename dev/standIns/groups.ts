import type { GroupsDevice } from '../../libs/ports/groups';
import { control } from '../controls';

const opened = control<string>('link', 'Open a link, such as daywick://join/CODE', [''], true);

/** The page's own address launches the app, and the control opens a link while it runs. */
export const groupsStandIns: GroupsDevice = {
  links: {
    watch(listener) {
      listener(location.href);
      // A reload stands for a plain launch, which has no link.
      window.history.replaceState(null, '', `/${location.search}`);
      return opened.watch(listener);
    },
  },
};
