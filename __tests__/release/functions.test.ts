import { execFileSync } from 'node:child_process';
import { isBuiltin } from 'node:module';
import manifest from '../../functions/package.json';
import project from '../../package.json';
import { buildReleaseFunctions } from '../../scripts/functionsBuild';

test('the functions folder deploys alone, with no stand-in in it', async () => {
  const { inputs, outputs } = (await buildReleaseFunctions()).metafile;
  expect(
    Object.keys(inputs).filter(
      input => !/^(node_modules|functions\/src|libs\/(domain|ports))\//.test(input),
    ),
  ).toEqual([]);

  const needed = Object.values(outputs)[0]
    .imports.map(({ path }) => path.split('/')[0])
    // Two libraries ask for these if they are there, and do without.
    .filter(name => !isBuiltin(name) && !['encoding', 'supports-color'].includes(name));
  expect(manifest.dependencies).toEqual(
    Object.fromEntries(needed.map(name => [name, project.devDependencies[name]])),
  );

  const env = { GCLOUD_PROJECT: 'demo-release', METADATA_SERVER_DETECTION: 'none' };
  const names = execFileSync(
    process.execPath,
    ['-p', 'Object.keys(require("./functions")).join()'],
    { env },
  );
  expect(String(names).trim().split(',')).toEqual(
    expect.arrayContaining(['api', 'onPrayerLog', 'onDeletion']),
  );
});
