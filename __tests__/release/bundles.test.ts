import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

// The compiler has no build for Linux on Arm.
const testWithHermes =
  process.platform === 'linux' && process.arch !== 'x64' ? test.skip : test.concurrent;

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  const file = `build/${platform}.js`;
  const sources = () => JSON.parse(readFileSync(`${file}.map`, 'utf8')).sources;

  test('has the real adapters, and nothing from dev, tests, content or the server', () => {
    const own = sources()
      .filter(source => !source.includes('node_modules'))
      .map(source => source.replace(process.cwd(), ''));
    expect(own).toContain('/src/services/phone/index.ts');
    expect(
      own.filter(source =>
        /^\/(dev|__tests__|bench|scripts|content|functions)\/|\.test\./.test(source),
      ),
    ).toEqual([]);
    expect(
      readFileSync(file, 'utf8').match(/demo-daywick|candlelight|example\.test|daywickDev/),
    ).toBeNull();
  });

  test('leaves the icon font to the native build, which already carries it', () => {
    expect(sources().filter(source => source.includes('.ttf'))).toEqual([]);
  });

  test('leaves out the large parts of libraries that the app does not use, and second copies', () => {
    const unused =
      /@sentry\/(conventions|replay|feedback)|mcp-server|glyphmaps|rxjs.*cjs|hook-form.*cjs/;
    expect(sources().filter(source => unused.test(source))).toEqual([]);
  });

  testWithHermes('compiles for Hermes', async () => {
    await promisify(execFile)(HERMESC, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      `build/${platform}.hbc`,
      file,
    ]);
    expect(readFileSync(`build/${platform}.hbc`).toString('hex', 0, 4)).toBe('c61fbc03');
  });
});
