// Who may see what in some groups, worked out with none of the app's own code.
import { choice } from './choice';

/** The first member owns the groups. */
export function circleModel(uids, groupIds) {
  const byGroup = make => Object.fromEntries(groupIds.map(id => [id, make()]));
  const members = byGroup(() => new Set(uids));
  /** A choice of theirs may have arrived while they were out of the group. */
  const lately = byGroup(() => new Set());
  const hidden = Object.fromEntries(uids.map(uid => [uid, byGroup(() => choice(false))]));
  const blocks = new Set();
  /** Nothing of theirs is shared while they block the owner. */
  const latelyBlockingOwner = new Set();
  const requests = [];

  const isBlocked = (one, other) => blocks.has(`${one} ${other}`) || blocks.has(`${other} ${one}`);
  const groupsOf = (...people) => groupIds.filter(id => people.every(uid => members[id].has(uid)));
  const mayUnshare = (uid, groupId) =>
    requests.forEach(({ author, shared }) => author === uid && shared[groupId].try(false));

  return {
    requests,
    hidden,
    groupsOf,
    isBlocked,
    blocks: (from, to) => blocks.has(`${from} ${to}`),

    addRequest(id, author) {
      const shared = byGroup(() => choice(false));
      requests.push({ id, author, shared, written: choice(false), deleted: choice(false) });
      return requests.at(-1);
    },

    toggleMembership(uid, groupId) {
      lately[groupId].add(uid);
      hidden[uid][groupId].try(false);
      if (!members[groupId].delete(uid)) {
        members[groupId].add(uid);
      }
    },

    /** Gives whether the block stands afterwards. */
    toggleBlock(from, to) {
      if (to === uids[0]) {
        latelyBlockingOwner.add(from);
      }
      return !blocks.delete(`${from} ${to}`) && blocks.add(`${from} ${to}`).size > 0;
    },

    /** Call it once nothing is unsent. Leaving ends what was shared or hidden there. */
    allSent() {
      for (const uid of latelyBlockingOwner) {
        groupIds.forEach(groupId => mayUnshare(uid, groupId));
        if (!blocks.has(`${uid} ${uids[0]}`)) {
          latelyBlockingOwner.delete(uid);
        }
      }
      for (const groupId of groupIds) {
        for (const uid of lately[groupId]) {
          hidden[uid][groupId].try(false);
          mayUnshare(uid, groupId);
          if (members[groupId].has(uid)) {
            lately[groupId].delete(uid);
          }
        }
      }
    },

    /** Whether the viewer may, and must, have a request's words. */
    sightOf({ author, shared, written, deleted }, viewer) {
      const reaches = sure =>
        written[sure](true) &&
        deleted[sure](false) &&
        (viewer === author ||
          (!isBlocked(author, viewer) &&
            groupsOf(author, viewer).some(id => shared[id][sure](true))));
      return { may: reaches('maybe'), must: reaches('surely') };
    },
  };
}
