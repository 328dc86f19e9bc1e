import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import * as logger from 'firebase-functions/logger';
import { fakeReceipt } from '../../dev/fakeReceipt';
import { sendReport } from '../../libs/domain/community/report';
import { DAY_MS } from '../../libs/domain/localDate';
import { verifySubscription } from '../../libs/domain/premium/subscription';
import { reportRequest } from '../../libs/domain/requests/endpoints';
import { runCommand } from '../../scripts/moderation/commands';
import { groupOf } from '../support/groups';
import { askPrayer } from '../support/requests';
import { testServer } from '../support/server';

jest.mock('firebase-functions/logger');

const server = testServer();
const run = (...command) => runCommand(server, command);
const premiumUntil = async ({ uid }) => (await server.read(`users/${uid}`)).premiumUntil;

function subscribe({ uid }, status) {
  const receipt = fakeReceipt({ id: randomUUID(), plan: 'monthly', boughtAt: Date.now(), status });
  return server.call(uid, verifySubscription, { receipt });
}

test('counts tell paying members from test purchases and gifts', async () => {
  const [payer, tester, guest] = await Promise.all([1, 2, 3, 4].map(() => server.member()));
  for (const member of [payer, tester]) {
    await subscribe(member, 'active');
    await server.db.doc(`subscriptions/${member.uid}`).update({ sandbox: member === tester });
  }
  await run('grant', guest.uid, '2090-01-01');
  expect(await run('counts')).toMatch(/^Members +4\nPremium +3\nSubscribers +1\nGranted +1\n/);
});

test('danger is listed before a hundred older reports, and each is logged without its words', async () => {
  const [reporter, author] = await Promise.all([server.member(), server.member()]);
  await server.call(reporter.uid, sendReport, { uid: author.uid, postId: null, reason: 'spam' });
  const spam = (await server.db.doc(`reports/${reporter.uid}_${author.uid}`).get()).data();
  const batch = server.db.batch();
  for (let copy = 0; copy < 100; copy++) {
    batch.set(server.db.doc(`reports/copy${copy}`), spam);
  }
  await batch.commit();
  const group = await groupOf(server, [reporter, author]);
  const { id: requestId } = await askPrayer(server, author, 'I cannot go on', group);
  await server.call(reporter.uid, reportRequest, { requestId, reason: 'danger' });

  const listed = await run('list');
  expect(listed.match(/(?<=Reason +)\w+/g)).toEqual(['danger', ...Array(99).fill('spam')]);
  expect(listed).toContain('100 of 102');
  expect(logger.warn.mock.calls).toEqual([
    [expect.any(String), { event: 'report', reason: 'spam' }],
    [expect.any(String), { event: 'report', reason: 'danger' }],
  ]);
});

test('a member is found however their email is typed, suspended and let back in', async () => {
  const { uid, email } = await server.member({ displayName: 'Élodie Roux', tradition: 'islam' });
  await run('suspend', ` ${email.toUpperCase()} `);
  expect(await run('look-up', uid)).toMatch(/Standing +suspended/);
  await run('unsuspend', email);
  const found = await run('look-up', 'Élodie Roux'.normalize('NFD'));
  expect(found).toMatch(new RegExp(`${uid}[^]*Standing +active`));
  expect(found).not.toContain('islam');
  await expect(run('unsuspend', 'Élodie Roux')).rejects.toThrow('No account has');
  await expect(run('look-up', 'a/b')).rejects.toThrow('No account has');
});

test.each(['active', 'expired'])('a grant outlasts the store’s answer of %s', async status => {
  const member = await server.member({ timeZone: 'Asia/Tokyo' });
  await run('grant', member.email, '2090-03-31');
  await subscribe(member, status);
  await server.call(member.uid, verifySubscription, { receipt: null });
  expect(await premiumUntil(member)).toBe(Date.parse('2090-03-31T15:00Z'));
});

test('ending a grant leaves what was paid for', async () => {
  const member = await server.member();
  await subscribe(member, 'active');
  await run('grant', member.uid, '2090-03-31');
  await run('grant', member.uid, '2020-01-01');
  expect(((await premiumUntil(member)) - Date.now()) / DAY_MS).toBeCloseTo(30, -1);
  for (const date of ['2090-02-30', '03/04/2090']) {
    await expect(run('grant', member.uid, date)).rejects.toThrow('YYYY-MM-DD');
  }
});

test('a request for deletion needs the account named twice', async () => {
  const { uid, email } = await server.member();
  await expect(run('delete', email, 'another')).rejects.toThrow('nothing was deleted');
  expect(await server.read(`users/${uid}`)).not.toBeNull();
  await run('delete', email, uid);
  expect(await server.read(`users/${uid}`)).toBeNull();
  expect(await server.read(`deletions/${uid}`)).not.toBeNull();
});

test('the script reaches the emulators by default', async () => {
  const args = ['--import', 'tsx', 'scripts/moderation/moderate.ts', 'counts'];
  expect((await promisify(execFile)(process.execPath, args)).stdout).toMatch(/^Members +\d+/);
});
