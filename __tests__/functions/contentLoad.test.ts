import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK, portsFrom } from '../../scripts/support/project';
import { publish } from '../../scripts/content/publish';
import { readContent } from '../../scripts/content/readContent';
import { guideFile, testFolders } from '../support/content';
import { liveProject } from '../support/project';
import { testServer } from '../support/server';

const server = testServer();
const folderWith = testFolders();

const csv = (...rows) => ['tradition,source,text,premium', ...rows].join('\n');
const FIRST = {
  'quotes.csv': csv(
    'islam,A 1,One,no',
    'taoism,B 2,Two,no',
    'shinto,C 3,Three,no',
    'judaism,D 4,Four,yes',
    'sikhism,E 5,Five,no',
  ),
  'guides/sitting.md': guideFile(),
  'guides/walking.md': guideFile({ title: 'Walking' }),
};

const load = (files, options) => publish(server.db, readContent(folderWith(files)), options);

const runScript = (args, settings) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/content/load.ts', ...args], {
    encoding: 'utf8',
    env: { ...process.env, ...settings },
  });

afterAll(() => liveProject().db.terminate());

test('loading the real content twice writes nothing the second time', async () => {
  const content = readContent();
  await publish(server.db, content);
  expect((await server.db.collection('quotes').count().get()).data().count).toBe(
    content.passages.length,
  );
  expect(await publish(server.db, content)).toMatchObject({ changes: [], writes: 0 });
});

test('a load names what it adds, changes and removes, and its dry run names the same', async () => {
  await load(FIRST);
  const edited = {
    'quotes.csv': csv(
      'islam,A 1,One more,no',
      'taoism,B 22,Two,no',
      'judaism,D 4,Four,yes',
      'seekers,F 6,Six,no',
    ),
    'guides/sitting.md': guideFile({}, 'Sit longer.'),
    'guides/bowing.md': guideFile({ title: 'Bowing', order: 2 }),
  };
  const dry = await load(edited, { dryRun: true });
  expect(dry.changes).toEqual([
    'add     quote F 6 "Six"',
    'change  quote A 1 "One more"',
    'change  quote B 22 "Two"',
    'remove  quote E 5 "Five"',
    'remove  quote C 3 "Three"',
    'add     guide bowing "Bowing"',
    'change  guide sitting "Quiet sitting"',
    'remove  guide walking "Walking"',
  ]);
  expect(await load(edited)).toEqual(dry);

  const quotes = await server.db.collection('quotes').get();
  expect(quotes.docs.map(quote => quote.id)).toEqual(['0', '1', '2', '3']);
  expect(await server.read('guides/walking')).toBeNull();
  expect(await server.read('catalogue/content')).toMatchObject({
    rotation: { free: 3, premium: 1 },
    guides: [{ id: 'sitting' }, { id: 'bowing' }],
  });
});

describe('the script', () => {
  test.each([
    ['its own flag', ['--dry-run'], {}],
    ['the flag that npm kept', [], { npm_config_dry_run: 'true' }],
  ])('makes a dry run on the emulators with %s', async (_way, flags, settings) => {
    const { stdout } = runScript(['--from', folderWith(FIRST), ...flags], settings);
    expect(stdout).toContain('add     guide walking');
    expect(stdout).toContain('Dry run: nothing was written to the local emulators.');
    expect(await liveProject().read('guides/walking')).toBeNull();
  });

  test('writes nothing when any file has a fault', async () => {
    const folder = folderWith({ ...FIRST, 'guides/zen.md': guideFile({ tradition: 'zen' }) });
    const { status, stderr } = runScript(['--from', folder]);
    expect(status).toBe(1);
    expect(stderr).toMatch(/zen.md, line 2: tradition must be one of/);
    expect(await liveProject().read('guides/walking')).toBeNull();
  });

  test('says so when the emulators are not running', async () => {
    const probe = createServer().listen(0, LOOPBACK);
    await once(probe, 'listening');
    const { firestore, app } = portsFrom();
    const port = probe.address().port - (firestore - app);
    await once(probe.close(), 'close');

    const { status, stderr } = runScript(['--dry-run'], { DAYWICK_PORT: String(port) });
    expect(status).toBe(1);
    expect(stderr).toMatch(/the emulators are not running.*\nStart them with "npm run dev"/);
  });

  test('will not pass the emulators off as a named project', () => {
    const { status, stderr } = runScript(['--project', 'demo-named', '--dry-run']);
    expect(status).toBe(1);
    expect(stderr).toContain('Unset FIRESTORE_EMULATOR_HOST');
  });

  test('prints one checked file as JSON', () => {
    const { stdout } = runScript(['--check', 'content/quotes.csv']);
    const inEnglish = readContent().passages.map(passage => ({ ...passage, translations: {} }));
    expect(JSON.parse(stdout)).toEqual(inEnglish);
  });
});
