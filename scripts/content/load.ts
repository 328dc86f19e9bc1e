import { parseArgs } from 'node:util';
import { getFirestore } from 'firebase-admin/firestore';
import { SetupError } from '../../scripts/support/prerequisites';
import { targetProject } from '../support/targetProject';
import { checkFile } from './checkFile';
import { publish } from './publish';
import { readContent } from './readContent';

const USAGE = `Usage: npm run content:load -- [options]

  --dry-run       Print what would change, and write nothing
  --project ID    Load this Firebase project instead of the local emulators
  --from FOLDER   Read this folder instead of content/
  --check FILE    Only read one .csv or .md file, and print it as JSON`;

function readOptions() {
  try {
    return parseArgs({
      options: {
        // Typed without the lone --, the flag goes to npm, which still runs the script.
        'dry-run': { type: 'boolean', default: process.env.npm_config_dry_run === 'true' },
        project: { type: 'string' },
        from: { type: 'string' },
        check: { type: 'string' },
        help: { type: 'boolean' },
      },
    }).values;
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

async function run() {
  const { 'dry-run': dryRun, project, from, check, help } = readOptions();
  if (help) {
    return [USAGE];
  }
  if (check !== undefined) {
    return [JSON.stringify(checkFile(check, from), null, 2)];
  }

  const content = readContent(from);
  const db = getFirestore(await targetProject(project));
  const { changes, crowded, rotation, writes } = await publish(db, content, { dryRun });
  const target = project ? `project ${project}` : 'the local emulators';
  const outcome = dryRun ? `Dry run: nothing was written to ${target}.` : `Loaded into ${target}.`;
  return [
    ...changes,
    ...crowded.map(tradition => `Note: ${tradition} falls on neighbouring days. Add quotes from other traditions.`),
    `Free quotes: ${rotation.free}. Premium quotes: ${rotation.premium}. Guides: ${content.guides.length}. Courses: ${content.courses.length}.`,
    ...content.translations.map(({ language, quotes, guides, courses }) => `Translated into ${language}. Quotes: ${quotes.length}. Guides: ${guides.length}. Courses: ${courses.length}.`),
    writes > 0 ? outcome : `Nothing to change in ${target}.`,
  ];
}

// No `process.exit` here, which would cut off long output that is being piped.
run().then(
  lines => console.log(lines.join('\n')),
  (error: unknown) => {
    console.error(error instanceof SetupError ? `Nothing was written.\n${error.message}` : error);
    process.exitCode = 1;
  },
);
