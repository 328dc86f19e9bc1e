import type { Group } from '../../../libs/domain/groups/group';
import { refused } from '../../../libs/ports/errors';
import type { ServerContext } from '../core/feature';
import { countUse } from '../core/hourlyLimit';
import { readMember } from '../core/members';
import { groupWithCode } from './records';

const WRONG_CODES = { name: 'wrongCode', perHour: 10, refusal: 'tooManyGuesses' };

async function isBarred({ db }: ServerContext, { roster, ownerId }: Group, uid: string) {
  return !Object.hasOwn(roster, uid) && (await readMember(db, ownerId))?.blockedIds.includes(uid);
}

/** The group with this invite code. To someone whom its owner has blocked, the code is wrong like any other. */
export async function lookUpCode(context: ServerContext, uid: string, code: string) {
  const uncount = await countUse(context, uid, WRONG_CODES);
  const group = await groupWithCode(context.db, code);
  if (!group || (await isBarred(context, group, uid))) {
    throw refused('groupNotFound');
  }
  await uncount();
  return group;
}
