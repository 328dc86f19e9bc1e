import { previewInvitation, type InvitationPreview } from '../../domain/groups/endpoints';
import { getOlderRequests } from '../../domain/requests/endpoints';
import { NO_REQUESTS, type RequestCursor, type RequestPage } from '../../domain/requests/page';
import { api } from '../core/api';
import { waitUntil } from '../core/tasks';
import { selectHasRecord } from '../member/selectors';
import { selectGroup } from './selectors';

export const groupsApi = api.enhanceEndpoints({ addTagTypes: ['OlderRequests'] }).injectEndpoints({
  endpoints: build => ({
    invitation: build.query<InvitationPreview, string>({
      query:
        code =>
        async (dispatch, _getState, { backend }) => {
          // A newcomer gets here while their onboarding is still on its way.
          await dispatch(waitUntil(selectHasRecord));
          return backend.call(previewInvitation, { code });
        },
      keepUnusedDataFor: 0,
    }),

    /** The pages after a group's first. They are never saved. */
    olderRequests: build.infiniteQuery<RequestPage, string, RequestCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.next },
      query:
        ({ queryArg: groupId, pageParam }) =>
        async (_dispatch, getState, { backend }) => {
          const after = pageParam ?? selectGroup(getState(), groupId)?.firstPage.next;
          return after ? backend.call(getOlderRequests, { groupId, after }) : NO_REQUESTS;
        },
      providesTags: (_pages, _error, id) => [{ type: 'OlderRequests', id }],
      keepUnusedDataFor: 0,
    }),
  }),
});
