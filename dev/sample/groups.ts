import type { ServerDeps } from '../../functions/src/features';
import { create, join } from '../../functions/src/groups/joining';

const GROUPS = [
  { name: 'Okafor family', owner: 'amara', others: ['chidi', 'ngozi'] },
  { name: 'Dawn companions', owner: 'yusuf', others: ['zeynep', 'noor', 'siti', 'ibrahima'] },
  {
    name: 'Thursday interfaith circle',
    owner: 'miriam',
    others: ['amara', 'yusuf', 'priya', 'harpreet', 'tenzin', 'elodie', 'haruka', 'noa'],
  },
];

export async function sampleGroups(deps: ServerDeps) {
  for (const { name, owner, others } of GROUPS) {
    const { inviteCode } = await create(deps, owner, 'sample', name);
    for (const uid of others) {
      await join(deps, uid, inviteCode);
    }
  }
}
