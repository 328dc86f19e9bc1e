import assert from 'node:assert';
import { setBlocked } from '../../libs/domain/community/people';
import { createGroup, joinGroup, leaveGroup } from '../../libs/domain/groups/endpoints';
import { MINUTE_MS } from '../../libs/domain/localDate';
import { hideProgress } from '../../libs/redux/groups/hiding';
import { selectGroupIds, selectGroups } from '../../libs/redux/groups/selectors';
import { watchGroups } from '../../libs/redux/groups/watchGroups';
import {
  deleteRequest,
  editRequest,
  selectPrayerList,
  withdrawRequest,
} from '../../libs/redux/requests/list';
import { watchPrayerList } from '../../libs/redux/requests/listSlice';
import { prayFor } from '../../libs/redux/requests/praying';
import { markToday } from '../../libs/redux/streak/holds';
import { circleModel } from './circleModel';
import { none } from './memberModel';
import { andSave } from './phone';

/** So few that all of a group's fit its first page. */
const MOST_REQUESTS_EACH = 6;

const wordsOf = ({ id }) => `Pray for ${id.replaceAll('-', '')}`;

/** An act from a plan, which gives its action and then the model's receipts. */
const planned = plan => async tools => {
  const [action, ...receipts] = plan(tools) || [];
  return action && (await tools.dispatch(andSave(action))) && receipts;
};

function ask({ model, uid, groupId, coin, luck }) {
  const own = model.requests.filter(one => one.author === uid && one.deleted.maybe(false));
  const request = own.length < MOST_REQUESTS_EACH && model.addRequest(luck.uuid(), uid);
  return (
    request && [
      editRequest(request.id, { text: wordsOf(request), sharing: { [groupId]: coin } }),
      request.written.try(true),
      request.shared[groupId].try(coin),
    ]
  );
}

const share = ({ own, groupId, coin }) =>
  own && [editRequest(own.id, { sharing: { [groupId]: coin } }), own.shared[groupId].try(coin)];

const withdraw = ({ own }) =>
  own && [withdrawRequest(own.id), ...Object.values(own.shared).map(shared => shared.try(false))];

const answer = ({ own, coin }) =>
  own && [editRequest(own.id, { answer: coin ? wordsOf(own) : null })];

function hide({ model, uid, groupId, coin, server, onceSent }) {
  onceSent(() => {
    const { groupIds, hiddenGroupIds = [] } = server.mirror.get('users', uid);
    assert(
      !groupIds.includes(groupId) || hiddenGroupIds.includes(groupId) === coin,
      'A choice of hiding shows as sent, but the server lacks it',
    );
  });
  return [hideProgress(groupId, coin), model.hidden[uid][groupId].try(coin)];
}

const ACTS = {
  requests: [0.5, planned(ask)],
  requestSharings: [0.6, planned(share)],
  requestsWithdrawn: [0.1, planned(withdraw)],
  requestAnswers: [0.2, planned(answer)],
  deletions: [0.2, planned(({ own }) => own && [deleteRequest(own.id), own.deleted.try(true)])],
  prayersForOthers: [0.3, planned(({ mates }) => mates && [prayFor(mates.id)])],
  hidings: [0.3, planned(hide)],
  holds: [0.3, planned(() => [markToday()])],
};

const queriesOf = state => [watchPrayerList, watchGroups(selectGroupIds(state))];

/** Three members with two phones each, in two groups. The first member owns both, and stays. */
export async function circle(world) {
  const { server, luck, count } = world;
  const uids = [await server.newMember(), await server.newMember(), await server.newMember()];
  const [owner, ...joiners] = uids;
  const groups = [];
  for (const name of ['Morning circle', 'Evening circle']) {
    groups.push(await server.call(owner, createGroup, { requestId: luck.uuid(), name }));
    for (const uid of joiners) {
      await server.call(uid, joinGroup, { code: groups.at(-1).inviteCode });
    }
  }
  const model = circleModel(
    uids,
    groups.map(({ id }) => id),
  );
  const phones = [...uids, ...uids].map(uid => ({ uid, phone: world.newPhone() }));

  const visit = ({ uid, phone }) =>
    phone.visit(uid, async () => {
      await phone.look(queriesOf);
      await phone.act(ACTS, ({ getState }) => {
        const listed = luck.pick(selectPrayerList(getState(), uid));
        const shown = selectGroups(getState()).flatMap(group => group.firstPage.requests);
        const groupId = luck.pick(selectGroupIds(getState()));
        return (
          groupId && {
            model,
            uid,
            groupId,
            own: model.requests.find(({ id }) => id === listed?.id),
            mates: luck.pick(shown.filter(({ authorId }) => authorId !== uid)),
            coin: luck.chance(0.5),
          }
        );
      });
    });

  // These two need a connection, so they are never queued. Each is sooner undone than done.
  async function changeBlock(uid) {
    const other = luck.pick(uids.filter(one => one !== uid));
    if (luck.chance(model.blocks(uid, other) ? 0.1 : 0.02)) {
      const blocked = model.toggleBlock(uid, other);
      count(blocked ? 'blocks' : 'unblocks');
      await server.call(uid, setBlocked, { uid: other, blocked });
    }
  }

  async function changeMembership(uid) {
    const { id: groupId, inviteCode: code } = luck.pick(groups);
    const isIn = model.groupsOf(uid).includes(groupId);
    // Nobody can join a group while they block its owner.
    if (isIn ? luck.chance(0.03) : luck.chance(0.15) && !model.isBlocked(uid, owner)) {
      model.toggleMembership(uid, groupId);
      count(isIn ? 'groupsLeft' : 'groupsRejoined');
      await (isIn
        ? server.call(uid, leaveGroup, { groupId })
        : server.call(uid, joinGroup, { code }));
    }
  }

  /** A choice that kept a fast clock's time would beat those made after it. */
  function checkDates() {
    const isAhead = ({ chosenAt }) =>
      Math.max(...Object.values(chosenAt)) > server.now() + MINUTE_MS;
    none(
      server.mirror.list('prayerRequests').filter(isAhead),
      'Requests were dated by a wrong clock',
    );
  }

  function checkSight(uid, phone) {
    const state = phone.state();
    const [shown, held] = [JSON.stringify(state), phone.contents()];
    assert.deepEqual(Object.keys(state.groups.byId).sort(), model.groupsOf(uid).sort());
    for (const request of model.requests) {
      const { may, must } = model.sightOf(request, uid);
      assert(may || !held.includes(wordsOf(request)), `${uid} may not see request ${request.id}`);
      assert(!must || shown.includes(wordsOf(request)), `${uid} lacks request ${request.id}`);
      count('requestsShown', Number(must && request.author !== uid));
      count('requestsWithheld', Number(!may));
    }
    for (const { id, roster } of selectGroups(state)) {
      const closed = Object.keys(roster).filter(
        mate => mate !== uid && (model.isBlocked(uid, mate) || model.hidden[mate][id].surely(true)),
      );
      closed.forEach(mate => assert.deepEqual(Object.keys(roster[mate]), ['displayName']));
    }
  }

  return {
    members: uids.length,
    momentsADay: 3,

    async happen() {
      await changeBlock(luck.pick(joiners));
      await changeMembership(luck.pick(joiners));
      await visit(luck.pick(phones));
      checkDates();
    },

    async audit() {
      for (const { uid, phone } of phones) {
        await phone.switchOff();
        await phone.visitInPeace(uid);
      }
      await server.catchUp();
      model.allSent();
      for (const { uid, phone } of phones) {
        await phone.visitInPeace(uid, async () => {
          assert(await phone.look(queriesOf), 'The groups do not load');
          checkSight(uid, phone);
        });
      }
    },
  };
}
