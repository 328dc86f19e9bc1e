import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { CALLABLES } from '../../libs/domain/endpoint';
import { users } from '../../libs/domain/member';
import { createApi, rethrowForClient } from './core/api';
import { parseSnapshot, triggerPath } from './core/collections';
import { createFeatures, type ServerDeps } from './features';

/** Every Cloud Function, by its deployed name. */
export function createFunctions(deps: ServerDeps) {
  const features = createFeatures(deps);
  const api = createApi(
    deps,
    features.flatMap(feature => feature.handlers ?? []),
  );

  const functions: Record<string, object> = {
    onMemberChange: onDocumentUpdated(
      { document: triggerPath(users), retry: true },
      async ({ data, params }) => {
        const before = parseSnapshot(users, data?.before);
        const after = parseSnapshot(users, data?.after);
        if (before && after) {
          const change = { uid: params.id, before, after };
          await Promise.all(features.map(feature => feature.onMemberChange?.(change)));
        }
      },
    ),
  };
  // Each can serve any endpoint, since phones on version 1.0 send their photos to `api`.
  for (const name of CALLABLES) {
    functions[name] = onCall<unknown>({ memory: '1GiB', maxInstances: 20 }, ({ data, auth }) =>
      api(data, auth).catch(rethrowForClient),
    );
  }
  for (const feature of features) {
    Object.assign(functions, feature.functions);
    for (const [name, job] of Object.entries(feature.jobs ?? {})) {
      functions[name] = onSchedule(
        { schedule: `every ${job.everyMinutes} minutes`, timeoutSeconds: 540 },
        () => job.run(),
      );
    }
  }
  return functions;
}
