import * as v from 'valibot';
import { REPORT_REASONS } from '../community/report';
import { endpoint } from '../endpoint';
import { localDateSchema } from '../localDate';
import { idSchema } from '../text';
import { requestChangeSchema } from './change';
import { cursorSchema, type RequestPage } from './page';
import type { PrayerRequest } from './request';

/** Adds, edits, shares, withdraws, answers or deletes one of the caller's own requests. */
export const saveRequest = endpoint<PrayerRequest>()('saveRequest', requestChangeSchema, {
  maxBytes: 12_000,
  perMinute: 120,
});

/** The first page comes with the group, from `getGroups`. */
export const getOlderRequests = endpoint<RequestPage>()(
  'getOlderRequests',
  v.object({ groupId: idSchema, after: cursorSchema }),
);

/** Answers with the request's count of prayers. `date` is the caller's own date when they tapped. */
export const prayForRequest = endpoint<number>()(
  'prayForRequest',
  v.object({ requestId: idSchema, date: localDateSchema }),
);

export const removeRequest = endpoint()(
  'removeRequest',
  v.object({ groupId: idSchema, requestId: idSchema }),
);

export const reportRequest = endpoint()(
  'reportRequest',
  v.object({ requestId: idSchema, reason: v.picklist(REPORT_REASONS) }),
  { perMinute: 10 },
);
