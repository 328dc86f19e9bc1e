import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  FollowStatus,
  ListedPerson,
  PeopleList,
  PeoplePage,
  Profile,
} from '../../domain/community/people';

interface PeopleState {
  /** The member's follow of each person met since launch. */
  follows: Record<string, FollowStatus>;
  /** Null for an account that is gone. */
  profiles: Record<string, Profile | null>;
  lists: Partial<Record<PeopleList, PeoplePage>>;
}

const initialState: PeopleState = { follows: {}, profiles: {}, lists: {} };

function noteFollows({ follows }: PeopleState, people: ListedPerson[]) {
  for (const { uid, status } of people) {
    if (status) {
      follows[uid] = status;
    }
  }
}

/** Other people's details are never saved, since nothing would tell the phone when to forget them. */
export const peopleSlice = createSlice({
  name: 'people',
  initialState,
  reducers: {
    followReceived(state, { payload }: PayloadAction<{ uid: string; status: FollowStatus }>) {
      state.follows[payload.uid] = payload.status;
    },
    peopleFound: (state, { payload }: PayloadAction<ListedPerson[]>) => noteFollows(state, payload),
    profileReceived(state, { payload }: PayloadAction<{ uid: string; profile: Profile | null }>) {
      state.profiles[payload.uid] = payload.profile;
    },
    /** Whatever ended the access may have closed the whole profile, so it is read afresh. */
    postsRecalled({ profiles }, { payload: shareIds }: PayloadAction<string[]>) {
      for (const [uid, profile] of Object.entries(profiles)) {
        if (profile?.posts.some(post => shareIds.includes(post.shareId))) {
          delete profiles[uid];
        }
      }
    },
    /** A page replaces only its own stretch, so that a long list keeps its place through a refresh. */
    pageReceived(
      state,
      { payload }: PayloadAction<PeoplePage & { list: PeopleList; from: string | null }>,
    ) {
      const { list, from, people, next } = payload;
      const known = state.lists[list] ?? { people: [], next };
      const before = known.people.filter(({ uid }) => from !== null && uid < from);
      const after = known.people.filter(({ uid }) => next !== null && uid >= next);
      state.lists[list] = {
        people: [...before, ...people, ...after],
        next: after.length > 0 ? known.next : next,
      };
      noteFollows(state, people);
    },
    personUnlisted({ lists }, { payload }: PayloadAction<{ list: PeopleList; uid: string }>) {
      const page = lists[payload.list];
      if (page) {
        page.people = page.people.filter(({ uid }) => uid !== payload.uid);
      }
    },
  },
});

export const {
  followReceived,
  peopleFound,
  profileReceived,
  postsRecalled,
  pageReceived,
  personUnlisted,
} = peopleSlice.actions;
