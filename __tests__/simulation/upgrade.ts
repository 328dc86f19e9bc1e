import { version1 } from '../support/version1';
import { memberModel } from './memberModel';

/**
 * Puts what version 1 stored on the server and on a phone, unsent work and all. Gives the others
 * in that recording, and a model of its member, which expects all that their export then held.
 */
export async function startFromVersion1({ server, count }, phone) {
  const { member, people, documents, disk, photoFiles, exported, loadInto } = version1();
  await server.prepare(loadInto);
  disk.forEach((value, key) => key.includes(member.uid) && phone.disk.set(key, value));
  count('fromVersion1');

  const model = memberModel(member.uid);
  const texts = records => records.map(({ text }) => text);
  const halfEdited = [...disk]
    .filter(([key]) => key.includes(':drafts:'))
    .map(([, value]) => JSON.parse(value).entry)
    .flatMap(draft => (!draft.returned && documents[`reflections/${draft.reflectionId}`]) || []);
  texts(server.mirror.list('reflections')).forEach(model.tryWord);
  texts([...exported.json.reflections, ...exported.json.drafts])
    // Saving its draft replaces such a reflection's words.
    .filter(text => !texts(halfEdited).includes(text))
    .forEach(text => model.tryWord(text)());
  exported.json.logs.forEach(({ date, kind }) => kind === 'prayed' && model.tryHold(date)());
  model.premiumUntil(server.mirror.get('users', member.uid).premiumUntil);

  for (const [path, jpeg] of photoFiles) {
    phone.photoFiles.set(path, jpeg);
    model.tryPhoto(path.split('/')[1], jpeg)();
  }
  for (const { id, bytes } of server.mirror.list('photoChunks')) {
    model.tryPhoto(id.split('.')[2], bytes.toString('base64'))();
  }
  return { model, people };
}
