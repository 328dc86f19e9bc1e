import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import * as v from 'valibot';
import { SetupError } from '../support/prerequisites';
import { main } from '../support/processes';
import { renderPages } from './pages';

main(async () => {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  const email = process.env.EXPO_PUBLIC_CONTACT_EMAIL?.trim();
  if (!v.is(v.pipe(v.string(), v.rfcEmail()), email)) {
    throw new SetupError(
      'Set EXPO_PUBLIC_CONTACT_EMAIL in .env to the address that members write to.',
    );
  }
  for (const [name, html] of renderPages(email)) {
    const path = join('build/pages', name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, html);
    console.log(path);
  }
  return 0;
});
