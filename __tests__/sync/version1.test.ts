import { DEFAULT_APPEARANCE } from '../../libs/common/appearance';
import { gatherArchive } from '../../libs/redux/account/gatherArchive';
import { selectActivity, selectSeenUpTo } from '../../libs/redux/community/activitySlice';
import { selectFeed, watchFeed } from '../../libs/redux/community/feed';
import { selectQuote } from '../../libs/redux/content/quotes';
import { selectUnsentCount } from '../../libs/redux/core/outbox/outboxSlice';
import { openDeviceStore } from '../../libs/redux/device/store';
import { selectLightsKnown } from '../../libs/redux/globe/lights';
import { selectGroups } from '../../libs/redux/groups/selectors';
import { selectDrafts, selectJournal } from '../../libs/redux/journal/selectors';
import { selectMember } from '../../libs/redux/member/selectors';
import { selectSubscription } from '../../libs/redux/premium/premiumSlice';
import { selectHistory } from '../../libs/redux/streak/selectors';
import { selectPlace } from '../../libs/redux/times/place';
import { eventually, noticesOn, testPhones } from '../support/phone';
import { version1 } from '../support/version1';

const world = testPhones();

const withoutTimes = records => records.map(record => ({ ...record, updatedAt: null }));

test('what version 1 stored opens whole offline, and its unsent work arrives', async () => {
  const { member, people, disk, photoFiles, exported, loadInto } = version1();
  await loadInto(world);
  const phone = await world.phoneOf(member, {
    unsentPhotos: {
      read: async (uid, key) => photoFiles.get(`${uid}/${key}`) ?? null,
      remove: async (uid, key) => photoFiles.delete(`${uid}/${key}`),
    },
  });
  await phone.kill();
  [...phone.disk.keys()]
    .filter(key => !key.startsWith('firebase'))
    .forEach(key => phone.disk.delete(key));
  disk.forEach((value, key) => phone.disk.set(key, value));
  phone.setOnline(false);
  await phone.launch();

  expect(phone.select(selectMember)).toMatchObject({
    displayName: 'Wren Hale-Moss',
    timeZone: 'Europe/Istanbul',
  });
  expect(phone.select(selectHistory).days).toMatch(/^pppgpppp/);
  expect(phone.select(selectUnsentCount)).toBe(14);
  expect(phone.select(selectDrafts)).toHaveLength(3);
  expect(phone.select(selectJournal)).toHaveLength(exported.json.reflections.length);
  expect(phone.select(selectPlace)).toMatchObject({ name: 'Istanbul' });
  expect(phone.select(selectGroups)).toHaveLength(2);
  expect(phone.select(selectFeed)).not.toEqual([]);
  expect(phone.select(selectActivity)).not.toBeNull();
  expect(phone.select(selectSeenUpTo)).toBeGreaterThan(0);
  expect(phone.select(selectQuote)).toBeDefined();
  expect(phone.select(selectSubscription)).not.toBeNull();
  expect(phone.select(selectLightsKnown)).toBe(true);
  expect(phone.select(state => state.leaderboard.rows)).not.toEqual({});
  const device = (await openDeviceStore(phone.services.storage)).getState();
  expect(device.appearance).not.toMatchObject(DEFAULT_APPEARANCE);
  expect(device.emails.remembered).not.toEqual([]);

  phone.setOnline(true);
  await eventually(() => expect(phone.select(selectUnsentCount)).toBe(0));
  const archive = await phone.dispatch(gatherArchive());
  expect(archive).toMatchObject({
    member: exported.json.member,
    logs: expect.arrayContaining(exported.json.logs),
    drafts: expect.arrayContaining(
      exported.json.drafts.map(draft => expect.objectContaining(draft)),
    ),
  });
  expect(withoutTimes(archive.reflections)).toMatchObject(withoutTimes(exported.json.reflections));
  expect(await world.read(`users/${member.uid}`)).toMatchObject({
    tradition: 'taoism',
    publicOnLeaderboard: false,
  });
  expect(await world.read(`prayerSettings/${member.uid}`)).toMatchObject({
    remindAt: '06:30',
    offsets: { fajr: -2, dhuhr: 3, isha: 5 },
    alerts: { fajr: false, maghrib: true },
  });
  expect(await world.read(`follows/${member.uid}_${people.stranger.uid}`)).not.toBeNull();
  await new Promise((next, error) => phone.dispatch(watchFeed({ next, error })));
  expect(phone.select(selectFeed)).toHaveLength(3);
  expect([noticesOn(phone), phone.reported]).toEqual([[], []]);
});
