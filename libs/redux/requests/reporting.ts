import type { ReportReason } from '../../domain/community/report';
import { reportRequest } from '../../domain/requests/endpoints';
import { notify } from '../core/notices';
import type { Thunk } from '../core/types';

export const sendRequestReport =
  (requestId: string, reason: ReportReason): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call(reportRequest, { requestId, reason });
    dispatch(notify({ text: 'community.report.sent', tone: 'success' }));
  };
