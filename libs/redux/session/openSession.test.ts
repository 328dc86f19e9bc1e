import { testDevice } from '../../../__tests__/support/device';
import { EMPTY_SUMMARY } from '../../domain/journal/summary';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/localDate';
import { MEMBER_DEFAULTS } from '../../domain/member';
import { unreachable } from '../../ports/errors';
import { completeOnboarding } from '../account/onboarding';
import { retryRequested } from '../core/events';
import { languageChanged } from '../core/statusSlice';
import { journalFeature } from '../journal';
import { summaryReceived } from '../journal/journalSlices';
import { selectJournal, selectJournalKnown } from '../journal/selectors';
import { draftFor, editOf, saveDraft } from '../journal/writing';
import { memberFeature } from '../member';
import { memberReceived } from '../member/memberSlice';
import { selectToday } from '../member/selectors';
import { prayFeature } from '../pray';
import { selectTimer, startTimer } from '../pray/timer';
import { remindersFeature } from '../reminders';
import { switchDailyReminder } from '../reminders/choices';
import { streakFeature } from '../streak';
import { timesFeature } from '../times';
import { openSession } from './openSession';

jest.useFakeTimers();

const after = jest.advanceTimersByTimeAsync;
const ANSWERS = { displayName: 'Sam', tradition: null, timeZone: 'UTC' };

beforeEach(() => jest.setSystemTime(Date.parse('2027-03-10T12:00Z')));
afterEach(jest.clearAllTimers);

/** A session whose server tells the time while the phone is online, and answers only what `backend` adds. */
async function phoneWith(features, { backend, ...parts } = {}) {
  const { boot, controls, withQuietRest } = testDevice();
  const silence = () => new Promise(() => {});
  const answer = async () => (controls.isOnline() ? Date.now() : Promise.reject(unreachable()));
  const services = withQuietRest({
    ...boot().device,
    ...parts,
    setNetworkEnabled() {},
    backendFor: () => ({
      ping: answer,
      call: ({ name }) => (name === 'getServerTime' ? answer() : silence()),
      transact: silence,
      watch: () => () => {},
      ...backend,
    }),
  });
  const { store } = await openSession([memberFeature, ...features], services, { uid: 'sam' });
  await after(10);
  return { ...controls, dispatch: store.dispatch, select: selector => selector(store.getState()) };
}

describe('before the server has the member’s record', () => {
  function onboardOffline(phone) {
    phone.setOnline(false);
    phone.dispatch(completeOnboarding(ANSWERS, false));
  }

  test('the timer sets its alarm, and ends', async () => {
    const set = jest.fn(async () => null);
    const timerAlarm = { set, requestAccess: async () => {}, clear: async () => {} };
    const phone = await phoneWith([timesFeature, prayFeature], { timerAlarm });
    onboardOffline(phone);
    await phone.dispatch(startTimer);
    await after(5 * MINUTE_MS);
    expect([set.mock.calls.length, phone.select(selectTimer).phase]).toEqual([1, 'ended']);
  });

  test('a reminder that is switched on is scheduled, and again in a new language', async () => {
    let planned = [];
    const allowed = async () => ({ daily: true, prayer: true, activity: true, exact: true });
    const reminders = {
      checkAccess: allowed,
      requestAccess: allowed,
      replaceAll: async plan => (planned = plan),
    };
    const phone = await phoneWith([streakFeature, timesFeature, remindersFeature], { reminders });
    onboardOffline(phone);
    await phone.dispatch(switchDailyReminder(true));
    await after(1000);
    expect(planned[0]).toMatchObject({ kind: 'daily', at: Date.parse('2027-03-10T20:00Z') });

    const first = planned;
    phone.dispatch(languageChanged('es'));
    await after(1000);
    expect(planned).not.toBe(first);
  });
});

describe('the journal', () => {
  async function memberPhone(backend) {
    const phone = await phoneWith([journalFeature], { backend });
    phone.dispatch(memberReceived({ ...MEMBER_DEFAULTS, ...ANSWERS, createdAt: 0 }));
    return phone;
  }

  test('catches up on a pull to refresh, after a read that timed out while online', async () => {
    const list = jest.fn(async () => []).mockRejectedValueOnce(unreachable('timeout'));
    const phone = await memberPhone({ list });
    phone.dispatch(summaryReceived(EMPTY_SUMMARY));
    await after(10);
    expect(phone.select(selectJournalKnown)).toBe(false);
    phone.dispatch(retryRequested());
    await after(10);
    expect(phone.select(selectJournalKnown)).toBe(true);
  });

  test.each([
    ['went a year ahead between the two', 0, 365 * DAY_MS],
    ['was 13 hours ahead for both', 13 * HOUR_MS, 13 * HOUR_MS],
  ])('dates an offline save and its edit truly when the clock %s', async (_how, first, second) => {
    const phone = await memberPhone();
    phone.setOnline(false);
    phone.setClock(Date.now() + first);
    await after(1000);
    phone.dispatch(
      saveDraft({ ...phone.dispatch(draftFor(phone.select(selectToday))), text: 'A' }),
    );
    jest.setSystemTime(Date.now() + DAY_MS);
    phone.setClock(Date.now() + second);
    const [saved] = phone.select(selectJournal);
    phone.dispatch(saveDraft({ ...phone.dispatch(editOf(saved)), text: 'B' }));
    phone.setOnline(true);
    await after(10);
    expect(phone.select(selectJournal)).toMatchObject([{ text: 'B', localDate: '2027-03-10' }]);
  });
});
