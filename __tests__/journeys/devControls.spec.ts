import { LOOPBACK, portsFrom } from '../../scripts/support/project';
import { beginReflection, openToday, savedTexts } from '../support/journal';
import { expect, test } from '../support/journey';

const urlOf = service => `http://${LOOPBACK}:${portsFrom(process.env.DAYWICK_PORT)[service]}/`;

const fetchStatus = (app, service) =>
  app.page.evaluate(
    url =>
      fetch(url).then(
        ({ status }) => status,
        () => 0,
      ),
    urlOf(service),
  );

const xhrStatus = (app, service) =>
  app.page.evaluate(
    url =>
      new Promise(resolve => {
        const request = new XMLHttpRequest();
        request.onreadystatechange = () =>
          request.readyState === request.DONE && resolve(request.status);
        request.open('GET', url);
        request.send();
      }),
    urlOf(service),
  );

test('a fault reaches both kinds of request, and only those to its own service', async ({
  app,
}) => {
  await app.open();
  const ask = () => Promise.all([fetchStatus(app, 'firestore'), xhrStatus(app, 'firestore')]);
  for (const [mode, status] of [
    ['fails', 503],
    ['errors', 500],
    ['works', 200],
  ]) {
    await app.control('firestore', mode);
    expect(await ask(), mode).toEqual([status, status]);
    expect(await fetchStatus(app, 'auth')).toBe(200);
  }

  for (const [mode, status] of [
    ['hangs', 200],
    ['is slow', 200],
    ['loses replies', 0],
  ]) {
    await app.control('firestore', mode);
    const waiting = ask();
    const otherService = fetchStatus(app, 'auth').then(() => fetchStatus(app, 'auth'));
    expect(await Promise.race([waiting, otherService]), mode).toBe(200);
    await app.control('firestore', 'works');
    expect(await waiting, mode).toEqual([status, status]);
  }

  await app.goOffline();
  expect(await ask()).toEqual([0, 0]);
});

test('a hang stalls a listener that is already open, and a lost reply’s request lands', async ({
  app,
  newApp,
  server,
}) => {
  const member = await server.member({ prayedDaysAgo: [1] });
  const otherPhone = await newApp();
  for (const phone of [app, otherPhone]) {
    await phone.signIn(member);
    await phone.expectStreak(1);
  }
  await app.control('firestore', 'hangs');
  await server.pray(member.uid);
  await otherPhone.expectStreak(2);
  await app.expectStreak(1);
  await app.control('firestore', 'works');
  await app.expectStreak(2);

  await openToday(app, member);
  await beginReflection(app, 'Heard, though unanswered.');
  await app.control('functions', 'loses replies');
  await app.tap('Save');
  await expect.poll(() => savedTexts(server, member)).toEqual(['Heard, though unanswered.']);
  await expect(app.text(/^Saved on this phone$/)).toBeVisible();
});
