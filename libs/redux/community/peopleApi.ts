import {
  getProfile,
  listPeople,
  searchPeople,
  type ListedPerson,
  type PeopleList,
  type PeoplePage,
  type Profile,
} from '../../domain/community/people';
import { api } from '../core/api';
import { peopleFound } from './followsSlice';

/** Other people's details are never saved, since nothing would tell the phone when to forget them. */
export const peopleApi = api
  .enhanceEndpoints({ addTagTypes: ['People', 'Profile'] })
  .injectEndpoints({
    endpoints: build => ({
      searchPeople: build.query<ListedPerson[], string>({
        query:
          typed =>
          async (dispatch, _getState, { backend }) =>
            dispatch(peopleFound(await backend.call(searchPeople, { typed }))).payload,
        keepUnusedDataFor: 0,
      }),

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
            dispatch(peopleFound(profile ? [profile] : []));
            return profile;
          },
        providesTags: (_profile, _error, id) => [{ type: 'Profile', id }],
        keepUnusedDataFor: 0,
      }),
    }),
  });
