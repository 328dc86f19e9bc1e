import { randomUUID } from 'node:crypto';
import { fullDate } from './dates';
import { draftChanged } from '../../libs/redux/journal/draftsSlice';
import { selectDraft } from '../../libs/redux/journal/selectors';
import { draftFor, saveDraft } from '../../libs/redux/journal/writing';
import { selectToday } from '../../libs/redux/member/selectors';

/** Sketches of one reflection a day, from yesterday back. */
export const daily = count => Array.from({ length: count }, (_, index) => ({ daysAgo: index + 1 }));

/** What a phone sends to save a new reflection. */
export const written = (member, fields) => ({
  id: randomUUID(),
  revisions: [randomUUID()],
  localDate: member.today,
  text: 'Still water.',
  shared: false,
  photoKey: null,
  createdAt: Date.now(),
  ...fields,
});

/** What a phone that has seen `reflection` sends to change it. */
export const edited = (reflection, fields) => ({
  ...reflection,
  revisions: [...reflection.revisions, randomUUID()],
  ...fields,
});

/** Writes a new reflection on a phone, and saves it. */
export function writeOn(phone, fields, date = phone.select(selectToday)) {
  const { id } = phone.dispatch(draftFor(date));
  phone.dispatch(draftChanged({ id, ...fields }));
  return phone.dispatch(saveDraft(phone.select(state => selectDraft(state, id))));
}

export async function ownedIn({ db }, collection, { uid }) {
  const { docs } = await db.collection(collection).where('userId', '==', uid).get();
  return docs.map(document => ({ ...document.data(), id: document.id }));
}

export const savedTexts = async (server, member) =>
  (await ownedIn(server, 'reflections', member)).map(({ text }) => text).sort();

export const dayButton = (app, date) => app.button(new RegExp(`^${fullDate(date)},`));

export async function openToday(app, member) {
  await app.tab('Calendar');
  await dayButton(app, member.today).click();
}

export async function beginReflection(app, text) {
  await app.tap('Add reflection');
  await app.field('Your reflection').fill(text);
}
