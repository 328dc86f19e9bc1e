import { range, type MemberSketch } from './members';

const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The accounts that `npm run dev` prints. */
export const LOGINS = {
  free: {
    uid: 'amara',
    email: 'amara@example.test',
    displayName: 'Amara Okafor',
    tradition: 'christianity',
    timeZone,
    prayedDaysAgo: [...range(1, 6), ...range(9, 24), ...range(27, 33)],
  },
  premium: {
    uid: 'yusuf',
    email: 'yusuf@example.test',
    displayName: 'Yusuf Demir',
    tradition: 'islam',
    timeZone,
    premium: true,
    prayedDaysAgo: range(1, 41),
  },
} satisfies Record<string, MemberSketch>;
