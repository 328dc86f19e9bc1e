import { beginReflection, openToday, savedTexts } from '../support/journal';
import { expect, test } from '../support/journey';

test('words with a slur cannot be shared, and are saved privately as they are', async ({
  app,
  server,
}) => {
  const words = 'He called me a raghead. I prayed for him.';
  const member = await server.member();
  await app.signIn(member);
  await openToday(app, member);
  await beginReflection(app, words);
  await app.toggle('Share to feed');
  await app.tap('Save');
  await expect(app.text('A slur can’t be shared')).toBeVisible();
  await app.inspect('editor-slur');

  await app.toggle('Share to feed');
  await expect(app.text('A slur can’t be shared')).toBeHidden();
  await app.tap('Save');
  await expect.poll(() => savedTexts(server, member)).toEqual([words]);
});
