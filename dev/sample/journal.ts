import type { ServerDeps } from '../../functions/src/features';
import { LOGINS } from './logins';
import { giveReflections } from './reflections';

export async function sampleJournal(deps: ServerDeps) {
  await giveReflections(deps, LOGINS.free.uid, [
    {
      daysAgo: 1,
      text: 'Up before the house woke. I watched the light come over the hills and, for once, asked for nothing.',
      photo: true,
    },
    { daysAgo: 3, text: 'Prayed for Mum before her appointment. Less afraid than I was.' },
    { daysAgo: 6, text: 'Two days away, and it was easier to come back than I expected.' },
    { daysAgo: 12, text: 'Five minutes at the café window. Thankful for Zoë, and for warm bread.' },
    { daysAgo: 20, text: 'Distracted from start to finish. I stayed anyway.' },
  ]);
  await giveReflections(deps, LOGINS.premium.uid, [
    { daysAgo: 1, text: 'الحمد لله على صباح هادئ وقلب مطمئن.' },
    { daysAgo: 2, text: 'Walked home the long way after the dawn prayer.', photo: true },
    { daysAgo: 9, text: 'Patience with my brother is a kind of prayer too. Still practising.' },
    { daysAgo: 40, text: 'A small beginning. One day, then the next.' },
  ]);
}
