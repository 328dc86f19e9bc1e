import type { Group } from '../domain/groups/group';
import type { Observer, Stop } from './listening';

export interface GroupsBackend {
  /** Gives null once the group is deleted or the member is no longer in it. */
  watchGroup(groupId: string, observer: Observer<Group | null>): Stop;
}
