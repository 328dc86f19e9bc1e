import { readMember } from '../../functions/src/core/members';
import type { ServerDeps } from '../../functions/src/features';
import { create, join } from '../../functions/src/groups/joining';
import { countPrayer } from '../../functions/src/requests/praying';
import { HOUR_MS, localDateAt } from '../../libs/domain/localDate';
import { addRequest } from './requests';

interface SampleRequest {
  by: string;
  hoursAgo: number;
  text: string;
  answer?: string;
  prayedBy: string[];
}

const GROUPS: { name: string; owner: string; others: string[]; requests: SampleRequest[] }[] = [
  {
    name: 'Okafor family',
    owner: 'amara',
    others: ['chidi', 'ngozi'],
    requests: [
      {
        by: 'ngozi',
        hoursAgo: 2,
        text: 'Mama has her eye operation on Tuesday. Pray for steady hands, and that she sleeps the night before.',
        prayedBy: ['chidi'],
      },
      {
        by: 'amara',
        hoursAgo: 20,
        text: 'For patience with the children this week.',
        prayedBy: ['chidi', 'ngozi'],
      },
      {
        by: 'chidi',
        hoursAgo: 50,
        text: 'My second interview in Abuja.',
        answer: 'I start next month. Thank you all.',
        prayedBy: ['ngozi'],
      },
    ],
  },
  {
    name: 'Dawn companions',
    owner: 'yusuf',
    others: ['zeynep', 'noor', 'siti', 'ibrahima'],
    requests: [
      {
        by: 'siti',
        hoursAgo: 5,
        text: 'Please make du’a for our neighbours, whose house was flooded.',
        prayedBy: ['noor', 'zeynep'],
      },
    ],
  },
  {
    name: 'Thursday interfaith circle',
    owner: 'miriam',
    others: ['amara', 'yusuf', 'priya', 'harpreet', 'tenzin', 'elodie', 'haruka', 'noa'],
    requests: [
      {
        by: 'tenzin',
        hoursAgo: 9,
        text: 'My old teacher is near the end of her life. Hold her in mind, in whatever way is yours.',
        prayedBy: ['miriam', 'priya', 'elodie'],
      },
    ],
  },
];

async function share(deps: ServerDeps, groupId: string, request: SampleRequest) {
  const { by, hoursAgo, prayedBy, ...words } = request;
  const earlier = { ...deps, now: () => deps.now() - hoursAgo * HOUR_MS };
  const { id } = await addRequest(earlier, by, { ...words, sharing: { [groupId]: true } });
  for (const uid of prayedBy) {
    const member = await readMember(deps.db, uid);
    if (member) {
      const today = localDateAt(deps.now(), member.timeZone);
      await countPrayer(deps, { uid, member, signedInAt: 0 }, id, today);
    }
  }
}

export async function sampleGroups(deps: ServerDeps) {
  for (const { name, owner, others, requests } of GROUPS) {
    const { id, inviteCode } = await create(deps, owner, 'sample', name);
    for (const uid of others) {
      await join(deps, uid, inviteCode);
    }
    for (const request of requests) {
      await share(deps, id, request);
    }
    await addRequest(deps, owner, { text: 'The courage to call an old friend.' });
  }
}
