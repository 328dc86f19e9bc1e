import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../libs/domain/localDate';
import { selectToday } from '../../libs/redux/member/selectors';
import { countBead, selectCount, selectRoundDate, undoBead } from '../../libs/redux/pray/beads';
import { selectStrand } from '../../libs/redux/pray/choices';
import { selectAlarmFault, sittingChanged } from '../../libs/redux/pray/praySlice';
import { pauseTimer, resumeTimer, selectTimer, startTimer } from '../../libs/redux/pray/timer';
import { diskOf, eventually, offlineSince, testPhones } from '../support/phone';

const world = testPhones();

const repeat = (phone, times, action) =>
  Array.from({ length: times }, () => phone.dispatch(action));

/** A phone whose five-minute timer has just begun, and what its alarm and bell were told. */
async function timing() {
  const member = await world.member();
  const heard = { alarmAt: null, bells: 0 };
  const phone = await world.phoneOf(member, {
    bell: { ring: async () => heard.bells++ },
    timerAlarm: {
      requestAccess: async () => {},
      set: async ({ at }) => (heard.alarmAt = at) && null,
      clear: async () => (heard.alarmAt = null),
    },
  });
  await phone.dispatch(startTimer);
  return { member, phone, heard, endsAt: phone.select(selectTimer).endsAt };
}

test('a count outlasts a kill and a sign-out, and no other account sees it', async () => {
  const [owner, other] = await Promise.all([1, 2].map(() => world.member({ tradition: 'islam' })));
  const phone = await world.phoneOf(owner);
  phone.dispatch(sittingChanged({ strand: 'mala' }));
  phone.dispatch(undoBead);
  repeat(phone, 200, countBead);
  await eventually(() => expect(diskOf(phone)).toContain('"count":200'));
  await phone.restart();
  expect(phone.select(selectCount)).toBe(200);

  await phone.signOut();
  await phone.signIn(other);
  expect(phone.select(selectStrand)).toBe('tasbih');
  phone.dispatch(sittingChanged({ strand: 'mala' }));
  expect(phone.select(selectCount)).toBe(0);

  await phone.signOut();
  await phone.signIn(owner);
  expect(phone.select(selectCount)).toBe(200);
});

test('a rosary keeps its date past midnight, and the next takes the new one', async () => {
  const member = await world.member({ tradition: 'christianity' });
  const phone = await world.phoneOf(member);
  repeat(phone, 30, countBead);
  offlineSince(phone, Date.now() + DAY_MS);
  repeat(phone, 36, countBead);
  expect(phone.select(selectToday)).not.toBe(member.today);
  expect(phone.select(selectRoundDate)).toBe(member.today);
  phone.dispatch(countBead);
  expect(phone.select(selectRoundDate)).toBe(phone.select(selectToday));
});

test('a timer outlasts a kill, and in view the bell takes the alarm’s place', async () => {
  const { phone, heard, endsAt } = await timing();
  await eventually(() => expect(diskOf(phone)).toContain(String(endsAt)));
  await phone.restart();
  expect(heard).toEqual({ alarmAt: endsAt, bells: 0 });
  phone.setClock(endsAt - 2000);
  await eventually(() => expect(heard).toEqual({ alarmAt: null, bells: 1 }));
  expect(phone.select(selectTimer).phase).toBe('ended');
});

test('locked in its last moments, it is the alarm that rings, and only that', async () => {
  const { phone, heard, endsAt } = await timing();
  phone.setClock(endsAt - 1900);
  phone.resume();
  expect(heard.alarmAt).toBeNull();
  phone.setForeground(false);
  expect(heard.alarmAt).toBe(endsAt);

  phone.setClock(endsAt + MINUTE_MS);
  phone.setForeground(true);
  expect(phone.select(selectTimer).phase).toBe('ended');
  expect(heard).toEqual({ alarmAt: null, bells: 0 });
  offlineSince(phone, endsAt + 2 * HOUR_MS);
  expect(phone.select(selectTimer)).toBeNull();
});

test('a pause holds the time that is left', async () => {
  const { phone, heard, endsAt } = await timing();
  phone.setClock(endsAt - MINUTE_MS);
  phone.dispatch(pauseTimer);
  expect(heard.alarmAt).toBeNull();
  phone.setClock(endsAt + HOUR_MS);
  phone.dispatch(resumeTimer);
  expect((heard.alarmAt - endsAt) / MINUTE_MS).toBeCloseTo(61, 1);
});

test('signing out silences the alarm, and signing back in sets it again', async () => {
  const { member, phone, heard, endsAt } = await timing();
  await phone.signOut();
  await eventually(() => expect(heard.alarmAt).toBeNull());
  await phone.signIn(member);
  expect(heard.alarmAt).toBe(endsAt);
});

test('a timer runs even if its alarm cannot be set, and that is known', async () => {
  const broken = () => Promise.reject(new Error('No alarms'));
  const phone = await world.phoneOf(await world.member(), {
    timerAlarm: { requestAccess: broken, set: broken, clear: async () => {} },
  });
  await phone.dispatch(startTimer);
  await eventually(() => expect(phone.select(selectAlarmFault)).toBe('failed'));
  expect(phone.select(selectTimer).phase).toBe('running');
});
