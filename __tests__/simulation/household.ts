import assert from 'node:assert';
import { fakeReceipt } from '../../dev/fakeReceipt';
import { getPhotoUrl } from '../../libs/domain/journal/endpoints';
import { verifySubscription } from '../../libs/domain/premium/subscription';
import { clockRead, selectNow } from '../../libs/redux/core/statusSlice';
import { selectDrafts, selectJournal } from '../../libs/redux/journal/selectors';
import { draftFor, editOf } from '../../libs/redux/journal/writing';
import { selectTimeZone } from '../../libs/redux/member/selectors';
import { updateMember } from '../../libs/redux/member/updateMember';
import { selectPrayedToday, selectStreak } from '../../libs/redux/streak/selectors';
import { choosePrivacy, hold, remove, write } from './acts';
import { dateIn, memberModel, none } from './memberModel';
import { startFromVersion1 } from './upgrade';

const ZONES = [
  'UTC',
  'America/New_York',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Pacific/Auckland',
];

function travel({ dispatch, luck }) {
  dispatch(updateMember({ timeZone: luck.pick(ZONES) }));
  return [];
}

const ACTS = {
  holds: [0.75, hold],
  reflections: [0.3, tools => write(tools, tools.dispatch(draftFor(tools.today)))],
  edits: [0.2, tools => tools.reflection && write(tools, tools.dispatch(editOf(tools.reflection)))],
  deletions: [0.15, tools => tools.reflection && remove(tools)],
  privacyChanges: [0.15, choosePrivacy],
  zoneChanges: [0.03, tools => !tools.isClockWrong && travel(tools)],
};

/** Two members who share two phones. */
export async function household(world) {
  const { server, luck, count } = world;
  const { mirror } = server;
  const phones = [world.newPhone(), world.newPhone()];
  const newcomer = async () => ({ model: memberModel(await server.newMember()) });
  const first = await (world.isUpgrade ? startFromVersion1(world, phones[0]) : newcomer());
  const models = [first.model, (await newcomer()).model];
  const otherThan = model => models.find(one => one !== model).uid;

  function checkApart(phone, model) {
    const other = otherThan(model);
    const strays = [['store', JSON.stringify(phone.state())], ...phone.disk].filter(
      ([key, value]) => (key + value).includes(other) && !key.startsWith(`kept:${other}:`),
    );
    none(strays, 'One account’s data is open to another');
  }

  const visit = (phone, model) =>
    phone.visit(model.uid, async ({ isClockWrong }) => {
      await phone.act(ACTS, ({ dispatch, getState }) => {
        // The phone travels with its member.
        const zone = selectTimeZone(getState());
        phone.setTimeZone(zone);
        dispatch(clockRead({ now: selectNow(getState()), phoneTimeZone: zone }));
        const reflection = luck.pick(selectJournal(getState()).slice(0, 3));
        return { model, reflection, isClockWrong, today: dateIn(zone, server.now()) };
      });
      if (phone.state()) {
        checkApart(phone, model);
      }
    });

  async function changePremium(model) {
    const receipt = fakeReceipt({
      id: `plan-${models.indexOf(model)}`,
      plan: 'monthly',
      boughtAt: server.now(),
      status: luck.pick(['active', 'active', 'expired']),
    });
    model.premiumUntil(
      (await server.call(model.uid, verifySubscription, { receipt })).premiumUntil,
    );
  }

  async function checkPhotos(model, reflections, drafts) {
    const stored = mirror
      .list('photoChunks')
      .filter(({ id }) => id.startsWith(model.uid))
      .map(({ id, bytes }) => [id.split('.')[2], bytes.toString('base64')]);
    const files = phones
      .flatMap(phone => [...phone.photoFiles])
      .filter(([path]) => path.startsWith(model.uid))
      .map(([path, jpeg]) => [path.split('/')[1], jpeg]);
    model.checkPhotos(reflections, drafts, new Map(stored), new Map(files));

    const { id: reflectionId, photoKey } = luck.pick(reflections.filter(one => one.photoKey)) ?? {};
    if (photoKey) {
      const linkFor = uid => server.call(uid, getPhotoUrl, { reflectionId, photoKey });
      await linkFor(model.uid);
      await assert.rejects(linkFor(otherThan(model)), /noPhoto/, 'A photo is open to another');
    }
  }

  function checkStreak(model, logs, states) {
    const today = dateIn(mirror.get('users', model.uid).timeZone, server.now());
    const isPrayed = logs.some(log => log.localDate === today && log.kind === 'prayed');
    const counted = model.streakFrom(logs, today);
    const { longest = 0, total = 0 } = mirror.get('streaks', model.uid) ?? {};
    assert.deepEqual({ ...counted, longest, total }, counted);
    for (const state of states) {
      const shown = { ...selectStreak(state), isPrayed: selectPrayedToday(state) };
      assert.deepEqual(shown, { ...shown, ...counted, isPrayed });
    }
  }

  async function audit(model) {
    const { uid } = model;
    const states = [];
    async function relaunchEachPhone(use) {
      for (const phone of phones) {
        await phone.switchOff();
        phone.setTimeZone(mirror.get('users', uid).timeZone);
        await phone.visitInPeace(uid, () => use?.(phone));
      }
    }
    await relaunchEachPhone();
    await server.catchUp();
    await relaunchEachPhone(phone => states.push(phone.state()));

    const [logs, reflections] = ['prayerLogs', 'reflections'].map(name =>
      mirror.list(name, { where: [['userId', '==', uid]] }),
    );
    const drafts = states.flatMap(state => selectDrafts(state));
    assert(model.isPrivate.maybe(mirror.get('users', uid).isPrivate), 'An older privacy stands');
    model.checkLogs(logs);
    model.checkWords(reflections, drafts);
    await checkPhotos(model, reflections, drafts);
    checkStreak(model, logs, states);
    return {
      graces: logs.filter(log => log.kind === 'grace').length,
      returnedDrafts: drafts.filter(draft => draft.returned).length,
    };
  }

  return {
    members: models.length,
    momentsADay: 4,

    async happen() {
      const index = luck.below(2);
      if (luck.chance(0.03)) {
        await changePremium(models[index]);
      }
      // Mostly their own phone; sometimes the other's, which is an account switch.
      await visit(phones[luck.chance(0.85) ? index : 1 - index], models[index]);
    },

    async audit(isLast) {
      for (const model of models) {
        const found = Object.entries(await audit(model));
        found.forEach(([figure, total]) => count(figure, isLast ? total : 0));
      }
    },
  };
}
