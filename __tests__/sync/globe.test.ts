import { lightsNear, peopleIn } from '../../libs/domain/globe/lights';
import { choiceToShare } from '../../libs/domain/globe/sharing';
import { selectLights, watchLights, watchOwnDot } from '../../libs/redux/globe/lights';
import { joinGlobe, leaveGlobe, selectSharedPosition } from '../../libs/redux/globe/sharing';
import { amendMember } from '../../libs/redux/member/updateMember';
import { chooseCity, forgetPlace } from '../../libs/redux/times/place';
import { eventually, testPhones } from '../support/phone';

const world = testPhones();

const LONDON = { name: 'London', lat: 51.51, lon: -0.13, country: 'GB', timeZone: 'Europe/London' };
const LAGOS = { name: 'Lagos', lat: 6.46, lon: 3.39, country: 'NG', timeZone: 'Africa/Lagos' };

const expectShared = (uid, coarseLat, coarseLon) =>
  eventually(async () =>
    expect(await world.read(`users/${uid}`)).toMatchObject({ coarseLat, coarseLon }),
  );

test('the shared position follows the place, rounded, and goes when the place is forgotten', async () => {
  const member = await world.member();
  const phone = await world.phoneOf(member);
  phone.setOnline(false);
  phone.dispatch(chooseCity(LONDON));
  phone.dispatch(joinGlobe(LONDON));
  phone.dispatch(chooseCity(LAGOS));
  phone.setOnline(true);
  await expectShared(member.uid, 6.5, 3.4);

  phone.dispatch(chooseCity(LONDON));
  await expectShared(member.uid, 51.5, -0.1);

  phone.dispatch(forgetPlace());
  await expectShared(member.uid, null, null);
});

test('a move on one phone does not undo leaving the globe on another', async () => {
  const member = await world.member({ coarseLat: 51.5, coarseLon: -0.1 });
  const phone = await world.phoneOf(member);
  expect(phone.select(selectSharedPosition)).toEqual({ lat: 51.5, lon: -0.1 });
  phone.setForeground(false);
  await world.db.doc(`users/${member.uid}`).update({ coarseLat: null, coarseLon: null });
  phone.dispatch(chooseCity(LAGOS));
  phone.setForeground(true);

  await eventually(() => expect(phone.select(selectSharedPosition)).toBeNull());
  // Transactions run in order, so the move's has ended by the time that this one has.
  await phone.dispatch(amendMember(() => false));
  expect(await world.read(`users/${member.uid}`)).toMatchObject({ coarseLat: null });
});

test('a move straight back is not lost, though the phone has not yet heard of the first', async () => {
  const member = await world.member({ coarseLat: 51.5, coarseLon: -0.1 });
  const phone = await world.phoneOf(member);
  const user = world.db.doc(`users/${member.uid}`);
  const before = (await user.get()).updateTime;

  phone.dispatch(chooseCity(LAGOS));
  phone.dispatch(chooseCity(LONDON));

  await eventually(async () => expect((await user.get()).updateTime).not.toEqual(before));
  await expectShared(member.uid, 51.5, -0.1);
});

test('forgetting the place leaves a globe that was joined on another phone', async () => {
  const member = await world.member();
  const phone = await world.phoneOf(member);
  phone.setOnline(false);
  await world.db.doc(`users/${member.uid}`).update({ coarseLat: 51.5, coarseLon: -0.1 });
  phone.dispatch(chooseCity(LONDON));
  phone.dispatch(forgetPlace());
  phone.setOnline(true);
  await expectShared(member.uid, null, null);
});

test('the member is counted once, before the next publish and after it', async () => {
  const [ascension, tristan] = [
    { lat: -7.9, lon: -14.4 },
    { lat: -37.1, lon: -12.3 },
  ];
  const neighbour = await world.member(choiceToShare(ascension));
  await world.pray(neighbour.uid);
  await world.runJob('publishGlobe');
  const member = await world.member({ prayedDaysAgo: [0] });
  const phone = await world.phoneOf(member);
  [watchLights, watchOwnDot].forEach(watch => phone.dispatch(watch({ next() {} })));
  const onIslands = () =>
    [ascension, tristan].map(island => peopleIn(lightsNear(phone.select(selectLights), island)));
  await eventually(() => expect(onIslands()[0]).toBeGreaterThan(0));
  const others = onIslands();
  const shown = () => onIslands().map((people, island) => people - others[island]);

  for (const [place, people] of [
    [ascension, [1, 0]],
    [tristan, [0, 1]],
    [null, [0, 0]],
  ]) {
    phone.dispatch(place ? joinGlobe(place) : leaveGlobe());
    expect(shown()).toEqual(people);
    await eventually(async () =>
      expect((await world.read(`globeDots/${member.uid}`))?.wanted?.lat).toBe(place?.lat),
    );
    await world.runJob('publishGlobe');
    await eventually(async () => {
      const { lights } = await world.read('globe/today');
      expect(phone.select(state => state.globe.lights)).toBe(lights);
      expect(shown()).toEqual(people);
    });
  }
});
