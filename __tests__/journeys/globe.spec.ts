import { gatherCrowd } from '../../dev/sample/globe';
import { lightsNear, peopleIn, unpackLights } from '../../libs/domain/globe/lights';
import { CENTER } from '../../src/screens/globe/drawing/frame';
import { expect, test } from '../support/journey';

// There is one globe for everyone, so these take turns with it.
test.describe.configure({ mode: 'default' });

const SWITCH = 'Appear on the globe';
const EASTER_ISLAND = { lat: -27.1, lon: -109.4 };

const globe = app => app.page.getByRole('img', { name: /globe/i });
const land = app => app.page.getByTestId('globe-land').getAttribute('d');
const ownFlame = app => app.page.getByTestId('globe-own-flame');

async function openGlobe(app) {
  await app.tab('Explore');
  await app.tap(/^Globe/);
  await globe(app).waitFor();
}

async function publish(server) {
  await server.runJob('publishGlobe');
  return unpackLights((await server.read('globe/today'))?.lights ?? '[]');
}

const afterFrames = app =>
  app.page.evaluate(async () => {
    for (let frame = 0; frame < 8; frame++) {
      await new Promise(requestAnimationFrame);
    }
  });

async function isTurning(app) {
  await afterFrames(app);
  const before = await land(app);
  await afterFrames(app);
  return before !== (await land(app));
}

const untilStill = app => expect.poll(() => isTurning(app)).toBe(false);

/** A finger on the middle of the globe. It keeps its own time, so a busy machine cannot slow a flick. */
async function touch(app) {
  const { x, y, width } = await globe(app).boundingBox();
  const input = await app.page.context().newCDPSession(app.page);
  const point = { x: x + width / 2, y: y + width / 2 };
  let timestamp = Date.now() / 1000;
  const send = (type, touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (timestamp += 0.01) });
  await send('touchStart', [point]);
  return {
    async slide(right, down) {
      for (let step = 0; step < 6; step++) {
        point.x += right / 6;
        point.y += down / 6;
        await send('touchMove', [point]);
      }
    },
    lift: () => send('touchEnd', []),
  };
}

/** Flicks the globe, and expects it to go on turning. A stall in mid-flick counts as a rest, so it may take two. */
const spin = app =>
  expect(async () => {
    const finger = await touch(app);
    await finger.slide(120, 0);
    await finger.lift();
    expect(await isTurning(app)).toBe(true);
  }).toPass({ timeout: 30_000 });

test('the globe drags both ways, keeps turning after release and stops under a finger', async ({
  newApp,
  server,
}) => {
  const app = await newApp({ hasTouch: true, viewport: { width: 360, height: 600 } });
  await app.signIn(await server.member());
  await openGlobe(app);
  await untilStill(app);
  const home = await land(app);
  const place = await globe(app).boundingBox();

  const finger = await touch(app);
  await finger.slide(0, -60);
  await expect.poll(() => land(app)).not.toBe(home);
  expect(await globe(app).boundingBox(), 'the page did not scroll').toEqual(place);
  await app.page.waitForTimeout(400);
  await finger.lift();
  expect(await isTurning(app), 'a finger that came to rest flings nothing').toBe(false);

  await spin(app);
  const resting = await touch(app);
  expect(await isTurning(app)).toBe(false);
  await resting.lift();

  await spin(app);
  await app.control('app', 'background');
  expect(await isTurning(app)).toBe(false);
  await app.control('app', 'foreground');

  await app.tap('Turn east');
  await untilStill(app);
  expect(await land(app)).not.toBe(home);
  await app.tap('Turn to my part of the world');
  await expect.poll(() => land(app)).toBe(home);
});

test('under reduced motion the globe moves only with the finger', async ({ newApp, server }) => {
  const app = await newApp({ hasTouch: true, reducedMotion: 'reduce' });
  await app.signIn(await server.member());
  await openGlobe(app);
  const home = await land(app);
  await afterFrames(app);
  expect(await land(app)).toBe(home);

  const finger = await touch(app);
  await finger.slide(120, 0);
  await finger.lift();
  expect(await isTurning(app)).toBe(false);
  expect(await land(app)).not.toBe(home);
});

test('a member’s dot appears only once they have opted in and prayed, and goes when they opt out', async ({
  app,
  newApp,
  server,
}) => {
  // A neighbour, whose globe opens with the island due south of its centre.
  const neighbour = await newApp({ reducedMotion: 'reduce' });
  await neighbour.signIn(await server.member({ coarseLat: 0, coarseLon: EASTER_ISLAND.lon }));
  await openGlobe(neighbour);
  const islandDot = neighbour.page.locator(
    `[data-testid=globe-lights][d*="M ${CENTER} ${CENTER + 456}h"]`,
  );
  const onIsland = async () => lightsNear(await publish(server), EASTER_ISLAND);

  const member = await server.member();
  await app.signIn(member, { position: '-27.1127, -109.3597' });
  await openGlobe(app);
  await expect(app.page.getByRole('switch', { name: SWITCH })).not.toBeChecked();
  await app.inspect('globe-first-visit');

  await app.toggle(SWITCH);
  await app.button('Enter city').scrollIntoViewIfNeeded();
  await app.inspect('globe-needs-place');
  await app.tap('Enable location');
  await expect(app.text('Your light will appear when you pray today.')).toBeVisible();
  await expect
    .poll(() => server.read(`users/${member.uid}`))
    .toMatchObject({ coarseLat: -27.1, coarseLon: -109.4 });
  expect(await onIsland()).toEqual([]);
  await expect(ownFlame(app)).toHaveCount(0);
  await expect(islandDot).toHaveCount(0);

  await app.tab('Today');
  await app.hold();
  await app.tab('Explore');
  await expect(ownFlame(app)).toHaveCSS('opacity', '1');
  await expect(globe(app)).toHaveAccessibleName(/prayed today\. Your light is shining\.$/);
  await expect.poll(onIsland).toEqual([{ ...EASTER_ISLAND, count: 1 }]);
  await expect(islandDot).toHaveCount(1);
  await globe(app).scrollIntoViewIfNeeded();
  await app.inspect('globe-own-light');
  await expect(globe(app), 'counted once').toHaveAccessibleName(/Your light is shining\.$/);

  await app.toggle(SWITCH);
  await expect(ownFlame(app)).toHaveCount(0);
  await expect.poll(onIsland).toEqual([]);
  await expect(islandDot).toHaveCount(0);
});

test('the counts add up to the total, which is still there offline', async ({ app, server }) => {
  await gatherCrowd(server, 300);
  const lights = await publish(server);
  const total = peopleIn(lights);
  await app.signIn(await server.member({ timeZone: 'Asia/Kolkata' }));
  await app.goOffline();
  await openGlobe(app);
  await expect(app.text('You’re offline')).toBeVisible();
  await app.inspect('globe-offline-unsaved');

  await app.goOnline();
  await expect(app.page.getByTestId('globe-total')).toHaveText(String(total));
  await expect(globe(app)).toHaveAccessibleName(new RegExp(`the ${total} people who have prayed`));
  const counts = await app.page.getByTestId('globe-count').allTextContents();
  const alone = lights.filter(light => light.count === 1).length;
  expect(counts.length).toBeGreaterThan(5);
  expect(counts.reduce((sum, count) => sum + Number(count), alone)).toBe(total);
  await untilStill(app);
  await app.inspect('globe');

  const countsShown = app.page.getByTestId('globe-count').filter({ visible: true });
  const { x, y, width } = await globe(app).boundingBox();
  await globe(app).hover();
  await app.page.mouse.down();
  for (let move = 1; move <= 6; move++) {
    await app.page.mouse.move(x + width / 2 + 10 * move, y + width / 2);
    await afterFrames(app);
  }
  await expect(countsShown, 'a drag whose frames come late sheds them').toHaveCount(0);
  await app.page.mouse.up();
  await expect(countsShown).not.toHaveCount(0);

  await app.goOffline();
  await app.restart();
  await openGlobe(app);
  await expect(app.text('Showing what was saved on this phone.')).toBeVisible();
  await expect(app.page.getByTestId('globe-total')).toHaveText(String(total));
  await app.inspect('globe-offline');
});
