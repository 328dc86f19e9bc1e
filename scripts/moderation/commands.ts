import * as v from 'valibot';
import { startDeletion } from '../../functions/src/account';
import { docOf, readDoc } from '../../functions/src/core/collections';
import type { ServerContext } from '../../functions/src/core/feature';
import { reports } from '../../functions/src/core/reports';
import { takeDownRequest } from '../../functions/src/requests/moderation';
import { idSchema } from '../../libs/domain/text';
import { SetupError } from '../support/prerequisites';
import { listReports, takeDown } from './actions';
import { countMembers, grantPremium, lookUp, suspend, uidOf, unsuspend } from './members';

export const USAGE = `Usage: npm run moderate -- COMMAND [--project ID]

  list               Print the open reports: danger first, then the oldest
  take-down REPORT   Hide the reported post or request for good, and close its reports
  dismiss REPORT     Close the report
  suspend REPORT     Bar the reported member from signing in; a MEMBER works too
  unsuspend MEMBER   Let the member sign in again
  look-up MEMBER     Print the member's standing; an exact name works too
  grant MEMBER DATE  Give Premium through DATE (YYYY-MM-DD); a past date ends a grant
  delete MEMBER UID  Delete the account for good; its uid confirms which is meant
  counts             Count members and subscribers

A MEMBER is a uid or an email. Without --project it works on the local emulators.`;

export const commandSchema = v.union([
  v.strictTuple([v.picklist(['list', 'counts'])]),
  v.strictTuple([v.picklist(['take-down', 'dismiss']), idSchema]),
  v.strictTuple([v.picklist(['suspend', 'unsuspend', 'look-up']), v.string()]),
  v.strictTuple([v.picklist(['grant', 'delete']), v.string(), v.string()]),
]);

async function openReport({ db }: ServerContext, id: string) {
  const report = await readDoc(docOf(db, reports, id));
  if (!report) {
    throw new SetupError(`There is no open report ${id}.`);
  }
  return report;
}

async function takeDownReported(context: ServerContext, id: string) {
  const { postId, requestId } = await openReport(context, id);
  if (requestId) {
    await takeDownRequest(context, requestId);
    return 'Took the request down and closed its reports.';
  }
  if (!postId) {
    throw new SetupError('That report is about a person, not a post.');
  }
  await takeDown(context, postId);
  return 'Took the post down and closed its reports.';
}

/** Does one command, and gives what to print. */
export async function runCommand(
  context: ServerContext,
  [command, subject, detail]: v.InferOutput<typeof commandSchema>,
) {
  switch (command) {
    case 'list':
      return listReports(context);
    case 'counts':
      return countMembers(context);
    case 'take-down':
      return takeDownReported(context, subject);
    case 'dismiss':
      await openReport(context, subject);
      await docOf(context.db, reports, subject).delete();
      return 'Closed the report.';
    case 'suspend': {
      const report =
        v.is(idSchema, subject) && (await readDoc(docOf(context.db, reports, subject)));
      const uid = report ? report.reportedId : await uidOf(context, subject);
      await suspend(context, uid);
      return `Suspended ${uid}.${report ? ' The report is still open.' : ''}`;
    }
    case 'unsuspend': {
      const { uid } = await unsuspend(context, await uidOf(context, subject));
      return `${uid} can sign in again.`;
    }
    case 'look-up':
      return lookUp(context, subject);
    case 'grant':
      return grantPremium(context, await uidOf(context, subject), detail);
    case 'delete':
      if ((await uidOf(context, subject)) !== detail) {
        throw new SetupError('That is not the member’s uid, so nothing was deleted. Try look-up.');
      }
      await startDeletion(context, detail);
      return `Deleting ${detail}. Its records go within minutes.`;
  }
}
