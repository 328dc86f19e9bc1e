import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { CALLABLES } from '../../libs/domain/endpoint';
import { users } from '../../libs/domain/member';
import { createApi } from './core/api';
import { callable } from './core/callable';
import { parseSnapshot, triggerPath } from './core/collections';
import { createFeatures, type ServerDeps } from './features';

/** The largest photo is copied some eight times, or 20 MB, on its way in. The usual 80 would not fit in memory. */
const UPLOADS_AT_ONCE = 25;

/** Every Cloud Function, by its deployed name. */
export function createFunctions(deps: ServerDeps) {
  // Bounds the bill if a trigger loops or a caller floods. Waiting events are retried.
  setGlobalOptions({ maxInstances: 20 });
  const features = createFeatures(deps);
  const api = createApi(
    deps,
    features.flatMap(feature => feature.handlers ?? []),
  );

  const secretsOf = (name: string) => features.flatMap(feature => feature.secrets?.[name] ?? []);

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
    const limit = name === 'upload' && { concurrency: UPLOADS_AT_ONCE };
    functions[name] = callable(
      { memory: '1GiB', ...limit, secrets: secretsOf(name) },
      ({ data, auth }) => api(data, auth),
    );
  }
  for (const feature of features) {
    Object.assign(functions, feature.functions);
    for (const [name, job] of Object.entries(feature.jobs ?? {})) {
      functions[name] = onSchedule(
        {
          schedule: `every ${job.everyMinutes} minutes`,
          timeoutSeconds: 540,
          secrets: secretsOf(name),
        },
        () => job.run(),
      );
    }
  }
  return functions;
}
