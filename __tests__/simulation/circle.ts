import { randomUUID } from 'node:crypto';
import { setBlocked } from '../../libs/domain/community/people';
import { joinGroup, leaveGroup } from '../../libs/domain/groups/endpoints';
import { DAY_MS } from '../../libs/domain/localDate';
import { selectUnsentCount } from '../../libs/redux/core/outbox/outboxSlice';
import { hideProgress } from '../../libs/redux/groups/hiding';
import { selectGroupIds, selectGroups } from '../../libs/redux/groups/selectors';
import { watchGroups } from '../../libs/redux/groups/watchGroups';
import { deleteRequest, editRequest, selectPrayerList } from '../../libs/redux/requests/list';
import { watchPrayerList } from '../../libs/redux/requests/listSlice';
import { prayFor } from '../../libs/redux/requests/praying';
import { groupOf } from '../support/groups';
import { circleModel } from './circleModel';
import { andSave, simulatedPhone } from './phone';
import { simulatedServer, START } from './server';

const DAYS_BETWEEN_AUDITS = 15;
/** So few that all of a group's fit its first page. */
const MOST_REQUESTS_EACH = 6;

const wordsOf = ({ id }) => `Pray for ${id.replaceAll('-', '')}`;

/** What a member may do on a visit, and how likely it is. Each gives its action and the model's receipts. */
const ACTS = [
  [
    0.5,
    ({ model, uid, groupId, coin }) => {
      const own = model.requests.filter(one => one.author === uid && one.deleted.maybe(false));
      const request = own.length < MOST_REQUESTS_EACH && model.addRequest(randomUUID(), uid);
      return (
        request && [
          editRequest(request.id, { text: wordsOf(request), sharing: { [groupId]: coin } }),
          request.written.try(true),
          request.shared[groupId].try(coin),
        ]
      );
    },
  ],
  [
    0.6,
    ({ own, groupId, coin }) =>
      own && [editRequest(own.id, { sharing: { [groupId]: coin } }), own.shared[groupId].try(coin)],
  ],
  [0.2, ({ own, coin }) => own && [editRequest(own.id, { answer: coin ? wordsOf(own) : null })]],
  [0.2, ({ own }) => own && [deleteRequest(own.id), own.deleted.try(true)]],
  [0.3, ({ mates }) => mates && [prayFor(mates.id)]],
  [
    0.3,
    ({ model, uid, groupId, coin }) => [
      hideProgress(groupId, coin),
      model.hidden[uid][groupId].try(coin),
    ],
  ],
];

/** Three members with two phones each and two groups, through `days` of bad luck. Gives what happened, in figures. */
export async function prayTogether(days, random) {
  const pick = options => options[Math.floor(random() * options.length)];
  const server = simulatedServer();
  const people = [await server.member(), await server.member(), await server.member()];
  const groups = [await groupOf(server, people), await groupOf(server, people)];
  const uids = people.map(({ uid }) => uid);
  const model = circleModel(
    uids,
    groups.map(({ id }) => id),
  );
  const phones = [...uids, ...uids].map(uid => ({ uid, phone: simulatedPhone(server, random) }));
  const figures = { memberDays: days * uids.length, choices: 0, seen: 0, unseen: 0 };

  /** Has the prayer list and the groups on screen until the phone is at rest. */
  async function look(phone) {
    const store = phone.session()?.store;
    const queries = store ? [watchPrayerList, watchGroups(selectGroupIds(store.getState()))] : [];
    const stops = queries.map(query => store.dispatch(query({ next() {}, error() {} })));
    await phone.settle();
    stops.forEach(stop => stop());
  }

  async function visit({ uid, phone }) {
    await phone.openWithBadLuck(uid);
    await look(phone);
    for (const [chance, act] of ACTS) {
      const session = phone.session();
      const state = session?.store.getState();
      const groupId = state?.member.record && pick(selectGroupIds(state));
      if (!groupId || random() > chance) {
        continue;
      }
      const listed = pick(selectPrayerList(state, uid));
      const shown = selectGroups(state).flatMap(group => group.firstPage.requests);
      const [action, ...receipts] =
        act({
          model,
          uid,
          groupId,
          own: model.requests.find(({ id }) => id === listed?.id),
          mates: pick(shown.filter(({ authorId }) => authorId !== uid)),
          coin: random() < 0.5,
        }) || [];
      await (action && session.store.dispatch(andSave(action)));
      if (phone.session() === session) {
        receipts.forEach(accept => accept());
        figures.choices += receipts.length;
      }
    }
    await phone.settle();
    await checkSaved(uid, phone.session()?.store.getState());
    phone.setForeground(false);
  }

  /** Whatever is listed and no longer waits to be sent is on the server. */
  async function checkSaved(uid, state) {
    for (const { id } of state ? selectPrayerList(state, uid) : []) {
      if (!JSON.stringify(state.outbox.entries).includes(id)) {
        expect(await server.read(`prayerRequests/${id}`)).toMatchObject({ authorId: uid });
      }
    }
  }

  /** These need a connection, so they are never queued. The first member owns both groups, and stays. */
  function changeCompany() {
    const uid = pick(uids.slice(1));
    // Nobody can join a group while they block its owner.
    const isShutOut = model.isBlocked(uid, uids[0]);
    if (isShutOut || random() < 0.4) {
      const other = pick(uids.filter(one => one !== uid));
      const blocked = model.toggleBlock(uid, other);
      return server.callChangingMember(uid, setBlocked, { uid: other, blocked });
    }
    const { id: groupId, inviteCode: code } = pick(groups);
    return model.toggleMembership(uid, groupId)
      ? server.callChangingMember(uid, joinGroup, { code })
      : server.callChangingMember(uid, leaveGroup, { groupId });
  }

  function checkSight(uid, phone) {
    const state = phone.session().store.getState();
    const [shown, stored] = [JSON.stringify(state), [...phone.disk].join()];
    expect(selectUnsentCount(state)).toBe(0);
    expect(new Set(Object.keys(state.groups.byId))).toEqual(new Set(model.groupsOf(uid)));
    for (const request of model.requests) {
      const { may, must } = model.sightOf(request, uid);
      const words = wordsOf(request);
      expect({
        isOwn: request.author === uid,
        leaked: !may && (shown + stored).includes(words),
        missing: must && !shown.includes(words),
      }).toEqual({ isOwn: request.author === uid, leaked: false, missing: false });
      figures.seen += Number(must && request.author !== uid);
      figures.unseen += Number(!may);
    }
    for (const { id, roster } of selectGroups(state)) {
      const closed = Object.keys(roster).filter(
        mate => mate !== uid && (model.isBlocked(uid, mate) || model.hidden[mate][id].surely(true)),
      );
      closed.forEach(mate => expect(Object.keys(roster[mate])).toEqual(['displayName']));
    }
  }

  /** With luck restored, everything must come to rest as the model says. */
  async function audit() {
    for (const { uid, phone } of phones) {
      phone.kill();
      await phone.connect(uid);
    }
    await server.landLateRequests(random, 1);
    await server.deliverTriggers(random, 1);
    model.allSent();
    for (const { uid, phone } of phones) {
      await phone.connect(uid);
      await look(phone);
      await phone.session().store.dispatch(andSave(() => {}));
      checkSight(uid, phone);
      phone.setForeground(false);
    }
  }

  try {
    for (let day = 1; day <= days; day++) {
      for (const moment of [random(), random(), random()].sort()) {
        server.setTime(Math.floor(START + (day + moment) * DAY_MS));
        await (random() < 0.08 ? changeCompany() : visit(pick(phones)));
        await server.landLateRequests(random, random());
        await server.deliverTriggers(random, random());
      }
      if (day % DAYS_BETWEEN_AUDITS === 0 || day === days) {
        await audit();
      }
    }
    return figures;
  } finally {
    phones.forEach(({ phone }) => phone.kill());
    await Promise.all(phones.map(({ phone }) => phone.settle()));
    await server.db.terminate();
  }
}
