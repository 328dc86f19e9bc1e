import { startFollow } from '../../functions/src/community/follows';
import { latestPostBy } from '../../functions/src/community/posts';
import type { ServerDeps } from '../../functions/src/features';
import { visiblePost } from '../../libs/domain/community/post';
import { HOUR_MS } from '../../libs/domain/localDate';
import { LOGINS } from './logins';
import { createMember } from './members';
import { PEOPLE } from './people';
import { giveReflections } from './reflections';
import { giveEncouragement, givePrayedPost, makeFollower } from './social';

const EVERYONE = [...PEOPLE, ...Object.values(LOGINS)];

const CIRCLES = [
  {
    uid: LOGINS.free.uid,
    friends: ['chidi', 'ngozi', 'miriam', 'zeynep'],
    alsoFollows: ['priya', 'elodie', 'tenzin', 'haruka', 'joao', 'noor', LOGINS.premium.uid],
    askedBy: ['harpreet', 'lucia'],
  },
  {
    uid: LOGINS.premium.uid,
    friends: ['zeynep', 'noor', 'ibrahima'],
    alsoFollows: ['siti', 'miriam', 'ming', 'harpreet', LOGINS.free.uid],
    askedBy: ['soren'],
  },
];

const SHARED: [uid: string, hoursAgo: number, text: string][] = [
  [
    'miriam',
    0.4,
    'Said the morning blessings with my daughter on my hip. She hummed along, entirely out of tune. Best minute of my week.',
  ],
  [
    'priya',
    4,
    'Lit the lamp before sunrise and sat until the street woke up. I keep forgetting how little it takes.',
  ],
  ['noor', 9, 'دعوت اليوم لأمي ولكل من أتعبه الانتظار. عسى أن يكون الغد ألطف.'],
  ['chidi', 20, 'Exams start on Monday. If you have a moment to spare, think of me.'],
  [
    'elodie',
    27,
    'I’m still not sure who I’m talking to. But I’ve noticed that I’m kinder on the days I try.',
  ],
  ['haruka', 33, '朝、神社まで歩きました。空気が冷たくて、心が静かになりました。'],
  ['tenzin', 45, 'My mind wandered forty times. That is forty times I came back.'],
  [
    'siti',
    50,
    'The power went out during the evening prayer and nobody moved. Just the rain, and all of us breathing.',
  ],
];

/** A post for each of the last two days that someone prayed, at an hour of their own. */
function recentPrayers() {
  return EVERYONE.flatMap((person, index) =>
    person.prayedDaysAgo
      .filter(daysAgo => daysAgo <= 1)
      .map(daysAgo => ({
        person,
        hoursAgo: 24 * daysAgo + (index % 7),
        streak: person.prayedDaysAgo
          .filter(day => day >= daysAgo)
          .filter((day, run) => day === daysAgo + run).length,
      })),
  );
}

export async function sampleCommunity(deps: ServerDeps) {
  const earlier = (hours: number) => ({ ...deps, now: () => deps.now() - hours * HOUR_MS });
  const latestPostOf = async (uid: string) =>
    visiblePost((await latestPostBy(deps.db, uid).get()).docs[0]?.data());
  await Promise.all(PEOPLE.map(person => createMember(deps, person)));
  await Promise.all([
    ...recentPrayers().map(({ person, hoursAgo, streak }) =>
      givePrayedPost(earlier(hoursAgo), person, streak),
    ),
    ...SHARED.map(([uid, hoursAgo, text]) =>
      giveReflections(earlier(hoursAgo), uid, [{ text, shared: true }]),
    ),
  ]);

  for (const { uid, friends, alsoFollows, askedBy } of CIRCLES) {
    const ownPost = await latestPostOf(uid);
    for (const [index, other] of [...friends, ...alsoFollows].entries()) {
      await makeFollower(earlier(60 + 40 * index), uid, other);
    }
    for (const [index, friend] of friends.entries()) {
      await makeFollower(earlier(70 + 40 * index), friend, uid);
      if (ownPost) {
        await giveEncouragement(earlier(2 + 5 * index), friend, ownPost);
      }
    }
    for (const [index, other] of askedBy.entries()) {
      await startFollow(earlier(1 + 8 * index), other, uid);
    }
  }

  for (const [index, { uid }] of PEOPLE.slice(0, 12).entries()) {
    const latest = await latestPostOf(uid);
    for (const wellWisher of PEOPLE.slice(index + 1, index + 1 + ((index + 3) % 4))) {
      if (latest) {
        await makeFollower(earlier(200), wellWisher.uid, uid);
        await giveEncouragement(deps, wellWisher.uid, latest);
      }
    }
  }
}
