import { reflectionPostId } from '../../functions/src/community/reflectionPost';
import { testServer } from '../support/server';
import { version1 } from '../support/version1';

const server = testServer();

test('two copies of the version 1 recording share no document, and each keeps its ties', async () => {
  const copies = [version1(), version1()];
  const countDocuments = async () => {
    const collections = await server.db.listCollections();
    return (await Promise.all(collections.map(one => one.listDocuments()))).flat().length;
  };
  await copies[0].loadInto(server);
  const ofOne = await countDocuments();
  await copies[1].loadInto(server);
  expect(await countDocuments()).toBe(2 * ofOne);

  for (const { member, disk } of copies) {
    expect(JSON.parse(disk.get('device:account')).uid).toBe(member.uid);
    const { docs } = await server.db.collection('reflections').get();
    const shared = docs.filter(one => one.get('userId') === member.uid && one.get('shared'));
    expect(shared).toHaveLength(3);
    for (const reflection of shared) {
      const post = await server.read(`feedPosts/${reflectionPostId(member.uid, reflection.id)}`);
      expect(post.text).toBe(reflection.get('text'));
    }
  }
});
