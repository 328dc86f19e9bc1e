// Who follows whom, and so may see what, worked out with none of the app's own code.
import { choice } from './choice';

const COOLING_OFF = 7 * 86_400_000;

/** It is told of each call as it reaches the server. `isPrivate(uid)` is the server's setting then. */
export function friendsModel(isPrivate, now) {
  const links = {};
  const sharing = {};

  /** `status` is what the follower is told; `waiting` is whether the other member has been asked. */
  const link = (from, to) =>
    (links[`${from} ${to}`] ??= {
      status: 'none',
      waiting: false,
      blocks: false,
      declinedAt: -Infinity,
      wish: choice(false),
      lastHeard: false,
    });

  const set = (follow, status, waiting = false) => Object.assign(follow, { status, waiting });

  function ask(from, to) {
    const [follow, isBlocked] = [link(from, to), link(to, from).blocks];
    if (!isBlocked && !isPrivate(to)) {
      set(follow, 'accepted');
    } else if (follow.status === 'none') {
      set(follow, 'pending', !isBlocked && now() >= follow.declinedAt + COOLING_OFF);
    }
  }

  const calls = {
    setFollowing(me, { uid, following, requestOnly }) {
      const follow = link(me, uid);
      follow.lastHeard = following;
      if (following && !follow.blocks) {
        ask(me, uid);
      } else if (!following && !(requestOnly && follow.status === 'accepted')) {
        set(follow, 'none');
      }
    },
    answerRequest(me, { uid, accept }) {
      const follow = link(uid, me);
      if (follow.waiting) {
        set(follow, accept ? 'accepted' : 'pending');
        follow.declinedAt = accept ? follow.declinedAt : now();
      }
    },
    removeFollower: (me, { uid }) => set(link(uid, me), 'none'),
    setBlocked(me, { uid, blocked }) {
      const [own, theirs] = [link(me, uid), link(uid, me)];
      own.blocks = blocked;
      if (blocked) {
        set(own, 'none');
        set(theirs, theirs.status === 'pending' ? 'pending' : 'none');
      }
    },
  };

  const follows = (from, to) => link(from, to).status === 'accepted';

  return {
    link,
    follows,
    hear: ({ name, uid, input }) => calls[name]?.(uid, input),
    /** By reflection: whether its author wants it shared. */
    shared: id => (sharing[id] ??= choice(false)),

    /** Turning public accepts a waiting request, at any moment until its trigger has run. */
    isDue: (from, to) => link(from, to).waiting && !isPrivate(to),
    accept: (from, to) => set(link(from, to), 'accepted'),

    startWith({ followerId, followeeId, status }) {
      const follow = set(link(followerId, followeeId), status, status === 'pending');
      Object.assign(follow, { wish: choice(true), lastHeard: true });
    },

    seesProfile: (viewer, uid) =>
      follows(viewer, uid) ||
      !(isPrivate(uid) || link(viewer, uid).blocks || link(uid, viewer).blocks),
  };
}
