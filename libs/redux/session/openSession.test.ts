import { testDevice } from '../../../__tests__/support/device';
import { EMPTY_SUMMARY } from '../../domain/journal/summary';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/localDate';
import { MEMBER_DEFAULTS } from '../../domain/member';
import { unreachable } from '../../ports/errors';
import { completeOnboarding } from '../account/onboarding';
import { communityFeature } from '../community';
import { authorsReceived } from '../community/feedSlice';
import { selectFollowStatus, toggleFollow } from '../community/follows';
import { checkClock } from '../core/clock';
import { retryRequested } from '../core/events';
import { languageChanged } from '../core/statusSlice';
import { journalFeature } from '../journal';
import { draftSaved } from '../journal/draftsSlice';
import { pagesReceived, summaryReceived } from '../journal/journalSlices';
import { photosLane } from '../journal/lanes';
import { attachPhoto } from '../journal/photos';
import { selectDraft, selectJournal, selectJournalKnown } from '../journal/selectors';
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
async function phoneWith(features, { backend, disk, ...parts } = {}) {
  const { boot, controls, withQuietRest } = testDevice();
  disk?.forEach((value, key) => controls.disk.set(key, value));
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

test('the server’s time is asked for again when its reply is heard after a night’s sleep', async () => {
  const phone = await phoneWith([]);
  const askServer = jest.fn(async () => Date.now());
  const checked = phone.dispatch(checkClock(askServer));
  jest.setSystemTime(Date.now() + DAY_MS);
  await checked;
  expect(phone.select(selectToday)).toBe('2027-03-11');
});

test('a clock that is reset a day after its last check does not bring yesterday back', async () => {
  const phone = await phoneWith([]);
  phone.setForeground(false);
  await after(DAY_MS);
  phone.setOnline(false);
  phone.setClock(0);
  phone.setForeground(true);
  expect(phone.select(selectToday)).toBe('2027-03-11');
});

test.each(['before', 'after'])(
  'a follow that was accepted and ended unseen does not show, with its reply heard %s the news',
  async order => {
    let reply;
    const call = async ({ name }) =>
      name === 'setFollowing' ? new Promise(resolve => (reply = resolve)) : Date.now();
    const phone = await phoneWith([communityFeature], { backend: { call } });
    const steps = [() => reply('accepted'), () => phone.dispatch(authorsReceived({}))];
    phone.dispatch(toggleFollow('ana'));
    for (const step of order === 'before' ? steps : steps.reverse()) {
      await after(10);
      step();
    }
    await after(10);
    expect(phone.select(state => selectFollowStatus(state, 'ana'))).toBe('none');
  },
);

describe('the launch after a kill', () => {
  async function phoneWithDraftedPhoto() {
    const files = new Set();
    const parts = {
      unsentPhotos: {
        list: async () => [...files],
        write: async (_uid, key) => files.add(key),
        remove: async (_uid, key) => files.delete(key),
      },
    };
    const phone = await phoneWith([journalFeature], parts);
    const { id } = phone.dispatch(draftFor('2027-03-10'));
    await phone.dispatch(attachPhoto(id, 'picked'));
    async function filesAfterLaunch() {
      await after(100);
      await phoneWith([journalFeature], { ...parts, disk: phone.disk });
      return [...files];
    }
    return {
      ...phone,
      files,
      filesAfterLaunch,
      draft: phone.select(state => selectDraft(state, id)),
    };
  }

  test('removes a photo that nothing names, and keeps that of a draft which it cannot read', async () => {
    const { disk, files, draft, filesAfterLaunch } = await phoneWithDraftedPhoto();
    const key = `kept:sam:drafts:${draft.id}`;
    disk.set(key, disk.get(key).slice(0, -1));
    files.add('stray');
    expect(await filesAfterLaunch()).toEqual([draft.photoKey]);
  });

  function reflectionOf(draft, storedPhotoKey) {
    const times = { createdAt: Date.now(), updatedAt: Date.now() };
    return {
      ...draft,
      ...times,
      id: draft.reflectionId,
      userId: 'sam',
      revisions: ['1'],
      storedPhotoKey,
    };
  }

  test('removes the uploaded photo of a draft that outlived its save', async () => {
    const { dispatch, draft, filesAfterLaunch } = await phoneWithDraftedPhoto();
    const saved = reflectionOf(draft, draft.photoKey);
    dispatch(draftSaved({ draft, as: saved }));
    dispatch(pagesReceived({ reflections: [saved], complete: true }));
    expect(await filesAfterLaunch()).toEqual([]);
  });

  test('sends the photo of a save that reached the server but not the disk', async () => {
    const { dispatch, select, draft, filesAfterLaunch } = await phoneWithDraftedPhoto();
    const { reflectionId, photoKey } = draft;
    dispatch(pagesReceived({ reflections: [reflectionOf(draft, null)], complete: true }));
    expect(await filesAfterLaunch()).toEqual([photoKey]);
    expect(select(photosLane.selectWaiting)).toEqual([{ reflectionId, photoKey }]);
  });
});
