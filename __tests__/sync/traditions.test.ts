import { updateMember } from '../../libs/redux/member/updateMember';
import {
  selectAlertSchedules,
  selectBranch,
  selectHijriShift,
  selectSchedule,
} from '../../libs/redux/times/observance';
import { chooseCity } from '../../libs/redux/times/place';
import { changePrayerSettings } from '../../libs/redux/times/settings';
import { allSent, eventually, testPhones } from '../support/phone';

const world = testPhones();

test('the schedule follows the tradition, and Islamic alerts last until another is chosen', async () => {
  const phone = await world.phoneOf(await world.member());
  expect(phone.select(selectSchedule)).toBe('islam');

  phone.dispatch(changePrayerSettings({ alerts: { fajr: true } }));
  phone.dispatch(updateMember({ tradition: 'christianity' }));
  expect(phone.select(selectAlertSchedules)).toEqual(['christianity', 'islam']);

  phone.dispatch(changePrayerSettings({ schedule: 'judaism' }));
  expect(phone.select(selectAlertSchedules)).toEqual(['judaism']);
  await allSent(phone);
});

test('choices beat the country’s custom, and two phones’ choices are both kept', async () => {
  const member = await world.member();
  const [phone, tablet] = [await world.phoneOf(member), await world.phoneOf(member)];
  const choicesOn = device =>
    device.select(state => [
      selectHijriShift(state),
      selectBranch(state, 'buddhism'),
      selectBranch(state, 'islam'),
    ]);
  phone.dispatch(
    chooseCity({ name: 'Delhi', lat: 28.65, lon: 77.23, country: 'IN', timeZone: 'Asia/Kolkata' }),
  );
  expect(choicesOn(phone)).toEqual([-1, 'southAsian', 'sunni']);

  phone.dispatch(changePrayerSettings({ hijriShift: 0, branches: { islam: 'shia' } }));
  await allSent(phone);
  tablet.dispatch(changePrayerSettings({ branches: { buddhism: 'tibetan' } }));
  for (const device of [phone, tablet]) {
    await eventually(() => expect(choicesOn(device)).toEqual([0, 'tibetan', 'shia']));
  }
});
