import type { ServerDeps } from '../../functions/src/features';
import { publish } from '../../scripts/content/publish';
import { readContent } from '../../scripts/content/readContent';

/** The real quotes and guides. */
export async function sampleContent({ db }: Pick<ServerDeps, 'db'>) {
  await publish(db, readContent());
}
