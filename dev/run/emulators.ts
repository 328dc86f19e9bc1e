import { createWriteStream, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { context } from 'esbuild';
import { functionsBuild } from '../../scripts/functionsBuild';
import { requireFreePorts, requirePrograms, SetupError } from '../../scripts/support/prerequisites';
import { launch, onExit } from '../../scripts/support/processes';
import { DEMO_PROJECT, LOOPBACK, type Ports } from '../../scripts/support/project';
import { pointAtEmulators } from '../../scripts/support/targetProject';

// The emulator marks its functions as running in Google's cloud, which sends the Admin SDK to the metadata server.
const STAY_LOCAL = "process.env.METADATA_SERVER_DETECTION='none';delete process.env.K_SERVICE;";

async function buildDevFunctions() {
  const build = await context({
    ...functionsBuild('dev/functions/index.ts', 'dev/functions'),
    banner: { js: STAY_LOCAL },
  });
  onExit(() => build.dispose());
  await build.watch();
  await build.rebuild();
}

// The CLI reads ports only from a file, which must be in the project's root.
function writeConfig({ app, firestoreSocket, ...ports }: Ports) {
  const { firestore } = JSON.parse(readFileSync('firebase.json', 'utf8')) as { firestore: object };
  const emulators = Object.fromEntries(
    Object.entries(ports).map(([name, port]) => [name, { host: LOOPBACK, port }]),
  );
  const file = `.firebase.${app}.json`;
  writeFileSync(
    file,
    JSON.stringify({
      firestore,
      functions: { source: 'dev/functions' },
      emulators: {
        ...emulators,
        firestore: { ...emulators.firestore, websocketPort: firestoreSocket },
        ui: { enabled: false },
        singleProjectMode: false,
      },
    }),
  );
  onExit(() => rmSync(file, { force: true }));
  return file;
}

// Private config and temp folders stop the CLI fetching its news, and let two sets of emulators run at once.
function cliEnvironment(scratch: string) {
  mkdirSync(join(scratch, 'configstore'), { recursive: true });
  writeFileSync(
    join(scratch, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return {
    ...process.env,
    XDG_CONFIG_HOME: scratch,
    TMPDIR: scratch,
    npm_config_offline: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}

/** Resolves once Auth, Firestore and Functions answer. With `dataDir`, their data outlasts them. */
export async function startEmulators(ports: Ports, dataDir?: string) {
  requirePrograms();
  await requireFreePorts(Object.values(ports));
  pointAtEmulators(ports);
  await buildDevFunctions();

  const scratch = join(tmpdir(), `daywick-${ports.app}`);
  const args = [
    'emulators:start',
    '--config',
    writeConfig(ports),
    '--project',
    DEMO_PROJECT,
    '--only',
    'auth,firestore,functions',
  ];
  if (dataDir) {
    mkdirSync(dataDir, { recursive: true });
    args.push('--import', dataDir, '--export-on-exit');
  }
  const { child, exited } = launch('firebase', args, {
    env: cliEnvironment(scratch),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const logFile = join(scratch, 'emulators.log');
  await new Promise<void>((resolve, reject) => {
    exited.then(() =>
      reject(new SetupError(`The emulators did not start. Their output is in ${logFile}.`)),
    );
    if (child.stdout) {
      child.stdout.pipe(createWriteStream(logFile));
      createInterface(child.stdout).on(
        'line',
        line => line.includes('All emulators ready') && resolve(),
      );
    }
  });
  return { exited, logFile };
}
