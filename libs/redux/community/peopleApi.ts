import { profiles, SEARCHED_FIELDS } from '../../domain/community/nameSearch';
import {
  follows,
  getProfile,
  listPeople,
  PEOPLE_PAGE_SIZE,
  type ListedPerson,
  type PeopleList,
  type PeoplePage,
  type Profile,
} from '../../domain/community/people';
import { api } from '../core/api';
import type { Thunk } from '../core/types';
import { peopleFound } from './followsSlice';
import { postReceived } from './postsSlice';

const LAST_CODE_POINT = '\u{10ffff}';

const search =
  (prefix: string): Thunk<Promise<ListedPerson[]>> =>
  async (dispatch, _getState, { backend, account: { uid } }) => {
    const found = await Promise.all(
      SEARCHED_FIELDS.map(field =>
        backend.list(profiles, {
          where: [
            [field, '>=', prefix],
            [field, '<', prefix + LAST_CODE_POINT],
          ],
          limit: PEOPLE_PAGE_SIZE,
        }),
      ),
    );
    const byId = new Map(found.flat().map(profile => [profile.id, profile]));
    const others = [...byId.values()].filter(({ id }) => id !== uid).slice(0, PEOPLE_PAGE_SIZE);
    const ids = others.map(({ id }) => id);
    const own =
      ids.length > 0
        ? await backend.list(follows, {
            where: [
              ['followerId', '==', uid],
              ['followeeId', 'in', ids],
            ],
          })
        : [];
    const people = others.map(({ id, displayName }): ListedPerson => ({
      uid: id,
      displayName,
      status: own.find(follow => follow.followeeId === id)?.status ?? 'none',
    }));
    return dispatch(peopleFound(people)).payload;
  };

/** Other people's details are never saved, since nothing would tell the phone when to forget them. */
export const peopleApi = api
  .enhanceEndpoints({ addTagTypes: ['People', 'Profile'] })
  .injectEndpoints({
    endpoints: build => ({
      searchPeople: build.query<ListedPerson[], string>({ query: search, keepUnusedDataFor: 0 }),

      people: build.infiniteQuery<PeoplePage, PeopleList, string | null>({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.next },
        query:
          ({ queryArg: list, pageParam: from }) =>
          async (dispatch, _getState, { backend }) => {
            const page = await backend.call(listPeople, { list, from });
            dispatch(peopleFound(page.people));
            return page;
          },
        providesTags: ['People'],
      }),

      /** Null for an account that is gone. */
      profile: build.query<Profile | null, string>({
        query:
          uid =>
          async (dispatch, _getState, { backend }) => {
            const profile = await backend.call(getProfile, { uid });
            profile?.posts.forEach(post => dispatch(postReceived(post)));
            return profile;
          },
        providesTags: (profile, _error, uid) =>
          [uid, ...(profile?.posts.map(post => post.shareId) ?? [])].map(id => ({
            type: 'Profile',
            id,
          })),
      }),
    }),
  });
