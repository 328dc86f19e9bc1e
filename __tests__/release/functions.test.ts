import { execFileSync } from 'node:child_process';
import { isBuiltin } from 'node:module';
import lock from '../../functions/package-lock.json';
import manifest from '../../functions/package.json';
import project from '../../package.json';
import { buildReleaseFunctions } from '../../scripts/functionsBuild';

test('the functions folder deploys alone, with no stand-in in it', async () => {
  const { inputs, outputs } = (await buildReleaseFunctions()).metafile;
  expect(
    Object.keys(inputs).filter(
      input => !/^(node_modules|functions\/src|libs\/(domain|ports|localization))\//.test(input),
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
  const listCaps = `JSON.stringify(Object.entries(require('./functions')).map(
    ([name, { __endpoint }]) => [name, __endpoint.maxInstances, __endpoint.secretEnvironmentVariables]))`;
  const caps = JSON.parse(execFileSync(process.execPath, ['-p', listCaps], { env }));
  expect(caps.map(([name]) => name)).toEqual(
    expect.arrayContaining(['api', 'onPrayerLog', 'onDeletion']),
  );
  expect(caps.filter(([, maxInstances]) => !(maxInstances > 0))).toEqual([]);
  expect(
    caps.flatMap(([name, , secrets]) => (secrets ?? []).map(({ key }) => [name, key])),
  ).toEqual([
    ['billing', 'APP_STORE_PRIVATE_KEY'],
    ['recheckSubscriptions', 'APP_STORE_PRIVATE_KEY'],
  ]);
});

test('a deploy installs locked versions, from whichever registry the builder uses', () => {
  const { '': root, ...installed } = lock.packages;
  expect(root.dependencies).toEqual(manifest.dependencies);
  expect(Object.values(installed).filter(entry => entry.resolved || !entry.integrity)).toEqual([]);
});
