import { parseArgs } from 'node:util';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { SetupError } from '../support/prerequisites';
import { targetProject } from '../support/targetProject';
import { commandSchema, runCommand, USAGE } from './commands';

function readArguments() {
  try {
    const { values, positionals } = parseArgs({
      options: { project: { type: 'string' } },
      allowPositionals: true,
    });
    return { project: values.project, command: v.parse(commandSchema, positionals) };
  } catch {
    throw new SetupError(USAGE);
  }
}

async function run() {
  const { project, command } = readArguments();
  const app = await targetProject(project);
  return runCommand({ db: getFirestore(app), auth: getAuth(app), now: Date.now }, command);
}

run().then(console.log, (error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
