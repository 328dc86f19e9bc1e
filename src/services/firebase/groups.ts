import { doc } from 'firebase/firestore';
import { groupFromStored } from '../../../libs/domain/groups/group';
import { isRefusal } from '../../../libs/ports/errors';
import type { GroupsBackend } from '../../../libs/ports/groups';
import type { Connection } from './connection';
import { watchDocument } from './documents';

export function groupsBackend({ db }: Connection): GroupsBackend {
  return {
    watchGroup: (groupId, observer) =>
      watchDocument<object>(doc(db, 'groups', groupId), {
        next: data => observer.next(data && groupFromStored(groupId, data)),
        error: error => (isRefusal(error) ? observer.next(null) : observer.error?.(error)),
      }),
  };
}
