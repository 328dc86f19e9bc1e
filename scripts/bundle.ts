import { mkdirSync } from 'node:fs';
import { launch, main } from './support/processes';

// Release JavaScript for both phones, built by the command that Xcode and Gradle run.
main(async () => {
  mkdirSync('build', { recursive: true });
  for (const platform of ['ios', 'android']) {
    const output = `build/${platform}.js`;
    const code = await launch('expo', [
      'export:embed',
      '--platform',
      platform,
      '--dev',
      'false',
      '--minify',
      'true',
      '--entry-file',
      'index.js',
      '--bundle-output',
      output,
      '--sourcemap-output',
      `${output}.map`,
    ]).exited;
    if (code !== 0) {
      return code;
    }
  }
  return 0;
});
