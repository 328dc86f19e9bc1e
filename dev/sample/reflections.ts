import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { syncReflectionPost } from '../../functions/src/community/reflectionPost';
import { docOf } from '../../functions/src/core/collections';
import { readMember } from '../../functions/src/core/members';
import type { JournalContext } from '../../functions/src/journal/adapters';
import { storeKey } from '../../functions/src/journal/photos';
import { readSummary } from '../../functions/src/journal/records';
import { reflections, type Reflection } from '../../libs/domain/journal/reflection';
import { journals, summaryAfter } from '../../libs/domain/journal/summary';
import { addDays, HOUR_MS, localDateAt, startOfDate } from '../../libs/domain/localDate';

interface ReflectionSketch {
  /** 0, the default, is today in the member's zone. */
  daysAgo?: number;
  text?: string;
  /** Also makes its feed post. */
  shared?: boolean;
  photo?: boolean;
}

export const samplePhoto = () => readFileSync('dev/sample/sunrise.jpg');

/** Gives a member reflections as the server would have left them, whatever the free limit says. */
export async function giveReflections(
  context: JournalContext,
  uid: string,
  sketches: ReflectionSketch[],
) {
  const { db, now, photoStore } = context;
  const member = await readMember(db, uid);
  if (!member) {
    throw new Error(`${uid} is not a member`);
  }
  const today = localDateAt(now(), member.timeZone);
  const records = sketches.map((sketch, index): Reflection => {
    const { daysAgo = 0, text = `Quiet thought ${index + 1}.`, shared = false, photo } = sketch;
    const localDate = addDays(today, -daysAgo);
    const createdAt = Math.min(now(), startOfDate(localDate, member.timeZone) + 7.25 * HOUR_MS);
    return {
      id: randomUUID(),
      userId: uid,
      localDate,
      text,
      shared,
      photoKey: photo ? randomUUID() : null,
      createdAt,
      updatedAt: createdAt,
      revisions: [randomUUID()],
    };
  });

  for (const { id: reflectionId, photoKey } of records) {
    if (photoKey) {
      await photoStore.put(storeKey({ userId: uid, reflectionId, photoKey }), samplePhoto());
    }
  }
  await db.runTransaction(async transaction => {
    let summary = await readSummary(db, uid, transaction);
    for (const after of records) {
      transaction.set(docOf(db, reflections, after.id), after);
      const change = { uid, member, reflectionId: after.id, before: null, after };
      await syncReflectionPost(context, transaction, change);
      summary = summaryAfter(summary, {
        id: after.id,
        date: after.localDate,
        gained: 1,
        written: true,
      });
    }
    transaction.set(docOf(db, journals, uid), summary);
  });
  return records;
}
