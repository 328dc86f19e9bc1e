import { fakeReceipt } from '../../dev/fakeReceipt';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../libs/domain/localDate';
import { verifySubscription } from '../../libs/domain/premium/subscription';
import { selectUnsentCount } from '../../libs/redux/core/outbox/outboxSlice';
import { clockRead, selectNow } from '../../libs/redux/core/statusSlice';
import { draftChanged } from '../../libs/redux/journal/draftsSlice';
import { selectDraft, selectDrafts, selectJournal } from '../../libs/redux/journal/selectors';
import { draftFor, editOf, removeReflection, saveDraft } from '../../libs/redux/journal/writing';
import { selectTimeZone } from '../../libs/redux/member/selectors';
import { updateMember } from '../../libs/redux/member/updateMember';
import { markToday } from '../../libs/redux/streak/holds';
import { selectPrayedToday, selectStreak } from '../../libs/redux/streak/selectors';
import { dateIn, memberModel } from './model';
import { andSave, simulatedPhone } from './phone';
import { simulatedServer, START } from './server';

const DAYS_BETWEEN_AUDITS = 20;
const CLOCK_ERRORS = [365 * DAY_MS, 3 * HOUR_MS, -61 * MINUTE_MS, -DAY_MS, -START];
const ZONES = [
  'UTC',
  'America/New_York',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Pacific/Auckland',
];

function addWord(store, model, draft) {
  const [word, accept] = model.tryWord();
  store.dispatch(draftChanged({ id: draft.id, text: `${draft.text} ${word}`.trim() }));
  return [store.dispatch(saveDraft(selectDraft(store.getState(), draft.id))), accept];
}

function remove(store, model, reflection) {
  const accept = model.tryDelete(reflection, selectDrafts(store.getState()));
  return [store.dispatch(removeReflection(reflection)), accept];
}

/** What a member may do on a visit, and how likely it is. Each gives its promise and the model's receipt. */
const ACTS = [
  [0.75, ({ store, model, today }) => [store.dispatch(markToday()), model.tryHold(today)]],
  [0.3, ({ store, model, today }) => addWord(store, model, store.dispatch(draftFor(today)))],
  [
    0.2,
    ({ store, model, reflection }) =>
      reflection && addWord(store, model, store.dispatch(editOf(reflection))),
  ],
  [0.15, ({ store, model, reflection }) => reflection && remove(store, model, reflection)],
  [
    0.15,
    ({ store, model, coin }) => [
      store.dispatch(andSave(updateMember({ isPrivate: coin }))),
      model.tryPrivacy(coin),
    ],
  ],
  [0.03, ({ store, zone }) => zone && [store.dispatch(updateMember({ timeZone: zone }))]],
];

/** Two members who share two phones, through `days` of bad luck. Gives what happened, in figures. */
export async function liveThrough(days, random) {
  const pick = choices => choices[Math.floor(random() * choices.length)];
  const server = simulatedServer();
  const models = [
    memberModel((await server.member()).uid),
    memberModel((await server.member()).uid),
  ];
  const phones = [simulatedPhone(server, random), simulatedPhone(server, random)];
  const seen = { graces: new Set(), returnedDrafts: new Set() };

  function checkPrivacy(phone, model) {
    const { uid: other } = models.find(one => one !== model);
    expect(JSON.stringify(phone.session().store.getState())).not.toContain(other);
    const strays = [...phone.disk].filter(
      entry => entry.join().includes(other) && !entry[0].startsWith(`kept:${other}:`),
    );
    expect(strays).toEqual([]);
  }

  async function visit(phone, model) {
    await phone.openWithBadLuck(model.uid);
    await actOn(phone, model, ZONES);
    await phone.settle();
    phone.setForeground(false);
  }

  /** The clock goes wrong while the phone is offline, and is put right after it has reconnected. */
  async function visitWithWrongClock(phone, model) {
    await phone.connect(model.uid);
    phone.setOnline(false);
    phone.setClock(server.now() + pick(CLOCK_ERRORS));
    await actOn(phone, model, []);
    await phone.connect(model.uid);
    phone.setClock(server.now());
    await phone.connect(model.uid);
    phone.setForeground(false);
  }

  async function actOn(phone, model, zones) {
    for (const [chance, act] of ACTS) {
      const session = phone.session();
      const state = session?.store.getState();
      if (!state?.member.record || random() > chance) {
        continue;
      }
      // The phone travels with its member.
      phone.setTimeZone(selectTimeZone(state));
      session.store.dispatch(
        clockRead({ now: selectNow(state), phoneTimeZone: selectTimeZone(state) }),
      );
      const today = dateIn(selectTimeZone(state), server.now());
      const reflection = pick(selectJournal(state).slice(0, 3));
      const [saved, accept] =
        act({
          store: session.store,
          model,
          today,
          reflection,
          zone: pick(zones),
          coin: random() < 0.5,
        }) ?? [];
      await saved;
      if (phone.session() === session) {
        accept?.();
        checkPrivacy(phone, model);
      }
    }
  }

  async function changePremium(model) {
    const status = pick(['active', 'active', 'expired']);
    const receipt = fakeReceipt({
      id: `plan-${models.indexOf(model)}`,
      plan: 'monthly',
      boughtAt: server.now(),
      status,
    });
    model.premiumUntil(
      (await server.call(model.uid, verifySubscription, { receipt })).premiumUntil,
    );
  }

  /** With luck restored, everything must come to rest as the model says. */
  async function audit(model) {
    const onEachPhone = async () => {
      for (const phone of phones) {
        phone.kill();
        phone.setTimeZone((await server.everythingOf(model.uid)).member.timeZone);
        await phone.connect(model.uid);
      }
    };
    await onEachPhone();
    await server.landLateRequests(random, 1);
    await server.deliverTriggers(random, 1);
    await onEachPhone();

    const { member, logs, reflections, streak } = await server.everythingOf(model.uid);
    const states = phones.map(phone => phone.session().store.getState());
    const drafts = states.flatMap(state => selectDrafts(state));
    model.checkLogs(logs);
    model.checkPrivacy(member);
    model.checkWords(reflections, drafts);
    const today = dateIn(member.timeZone, server.now());
    const { current, ...totals } = model.streakFrom(logs, today);
    expect(streak ?? { longest: 0, total: 0 }).toMatchObject(totals);
    for (const state of states) {
      expect(selectUnsentCount(state)).toBe(0);
      expect(selectStreak(state)).toMatchObject({ current, ...totals });
      expect(selectPrayedToday(state)).toBe(
        logs.some(log => log.localDate === today && log.kind === 'prayed'),
      );
    }
    logs
      .filter(log => log.kind === 'grace')
      .forEach(log => seen.graces.add(model.uid + log.localDate));
    drafts.filter(draft => draft.returned).forEach(draft => seen.returnedDrafts.add(draft.id));
    phones.forEach(phone => phone.setForeground(false));
  }

  try {
    for (let day = 1; day <= days; day++) {
      for (const moment of [random(), random(), random(), random()].sort()) {
        server.setTime(Math.floor(START + (day + moment) * DAY_MS));
        const index = Math.floor(random() * 2);
        if (random() < 0.03) {
          await changePremium(models[index]);
        }
        // Mostly their own phone; sometimes the other's, which is an account switch.
        await (random() < 0.05 ? visitWithWrongClock : visit)(
          phones[random() < 0.85 ? index : 1 - index],
          models[index],
        );
        await server.landLateRequests(random, random());
        await server.deliverTriggers(random, random());
      }
      if (day % DAYS_BETWEEN_AUDITS === 0 || day === days) {
        await audit(models[0]);
        await audit(models[1]);
      }
    }
    const sum = figure => models.reduce((total, model) => total + model.counts()[figure], 0);
    return {
      memberDays: days * models.length,
      holds: sum('holds'),
      words: sum('words'),
      kills: phones[0].kills + phones[1].kills,
      graces: seen.graces.size,
      returnedDrafts: seen.returnedDrafts.size,
    };
  } finally {
    phones.forEach(phone => phone.kill());
    await Promise.all(phones.map(phone => phone.settle()));
    await server.db.terminate();
  }
}
