import type { Routes } from '../libs/core/route';
import { accountFeature } from '../libs/redux/account';
import { communityFeature } from '../libs/redux/community';
import { contentFeature } from '../libs/redux/content';
import { globeFeature } from '../libs/redux/globe';
import { groupsFeature } from '../libs/redux/groups';
import { journalFeature } from '../libs/redux/journal';
import { leaderboardFeature } from '../libs/redux/leaderboard';
import { lockFeature } from '../libs/redux/lock';
import { memberFeature } from '../libs/redux/member';
import { prayFeature } from '../libs/redux/pray';
import { premiumFeature } from '../libs/redux/premium';
import { remindersFeature } from '../libs/redux/reminders';
import { requestsFeature } from '../libs/redux/requests';
import { restFeature } from '../libs/redux/rest';
import { streakFeature } from '../libs/redux/streak';
import { timesFeature } from '../libs/redux/times';
import type { Feature } from '../libs/redux/core/feature';

interface AppFeature extends Feature {
  /** Required on first use, so that a session can also run with no screens, as it does in tests. */
  screens?(): { routes: Routes };
}

/** Every feature of the app: its state, its background work and its screens. */
export const features: AppFeature[] = [
  memberFeature,
  lockFeature,
  streakFeature,
  { ...journalFeature, screens: () => require('./screens/journal/routes') },
  { ...premiumFeature, screens: () => require('./screens/premium/routes') },
  { ...timesFeature, screens: () => require('./screens/times/routes') },
  { ...restFeature, screens: () => require('./screens/rest/routes') },
  { ...remindersFeature, screens: () => require('./screens/reminders/routes') },
  { ...contentFeature, screens: () => require('./screens/content/routes') },
  { ...prayFeature, screens: () => require('./screens/pray/routes') },
  { ...communityFeature, screens: () => require('./screens/community/routes') },
  { ...groupsFeature, screens: () => require('./screens/groups/routes') },
  { ...requestsFeature, screens: () => require('./screens/requests/routes') },
  { ...leaderboardFeature, screens: () => require('./screens/leaderboard/routes') },
  { ...globeFeature, screens: () => require('./screens/globe/routes') },
  { ...accountFeature, screens: () => require('./screens/account/routes') },
  { screens: () => require('./screens/tabs/routes') },
];
