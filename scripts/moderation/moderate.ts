import { parseArgs } from 'node:util';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { reports } from '../../functions/src/core/reports';
import { docOf, readDoc } from '../../functions/src/core/collections';
import { takeDownRequest } from '../../functions/src/requests/moderation';
import { idSchema } from '../../libs/domain/text';
import { SetupError } from '../../scripts/support/prerequisites';
import { targetProject } from '../support/targetProject';
import { listReports, suspend, takeDown } from './actions';

const USAGE = `Usage: npm run moderate -- COMMAND [--project ID]

  list               Print the open reports, oldest first
  take-down REPORT   Hide the reported post or request for good, and close its reports
  suspend REPORT     Bar the reported member from signing in
  dismiss REPORT     Close the report

Without --project it works on the local emulators.`;

const commandSchema = v.union([
  v.strictTuple([v.literal('list')]),
  v.strictTuple([v.picklist(['take-down', 'suspend', 'dismiss']), idSchema]),
]);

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
  const context = { db: getFirestore(app), auth: getAuth(app), now: Date.now };
  const [action, id] = command;
  if (action === 'list') {
    return listReports(context);
  }
  const ref = docOf(context.db, reports, id);
  const report = await readDoc(ref);
  if (!report) {
    throw new SetupError(`There is no open report ${id} in ${project ?? 'the local emulators'}.`);
  }
  switch (action) {
    case 'dismiss':
      await ref.delete();
      return 'Closed the report.';
    case 'suspend':
      await suspend(context, report.reportedId);
      return `Suspended ${report.reportedId}. The report is still open.`;
    case 'take-down':
      if (report.requestId) {
        await takeDownRequest(context, report.requestId);
        return 'Took the request down and closed its reports.';
      }
      if (!report.postId) {
        throw new SetupError('That report is about a person, not a post.');
      }
      await takeDown(context, report.postId);
      return 'Took the post down and closed its reports.';
  }
}

run().then(console.log, (error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
