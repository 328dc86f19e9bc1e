// What must be true of one member, worked out with none of the app's own code.
import assert from 'node:assert';
import { choice } from './choice';

const DAY = 86_400_000;

const shifted = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

const calendars = {};

export const dateIn = (timeZone, instant) =>
  (calendars[timeZone] ??= new Intl.DateTimeFormat('sv', { timeZone })).format(instant);

/** Each save adds one word, on a line of its own. */
const wordsIn = texts => texts.flatMap(text => text.split('\n'));

export const none = (found, fault) =>
  found.length > 0 && assert.fail(`${fault}: ${JSON.stringify(found)}`);

const repeated = items => items.filter((item, index) => items.indexOf(item) !== index);

/** An act is `tried` before it starts, and `accepted` only if the app lived to say that it was saved. */
export function memberModel(uid) {
  const holds = { tried: new Set(), accepted: new Set() };
  const words = { tried: new Set(), accepted: new Set() };
  const photos = { tried: new Map(), accepted: new Set() };
  const deletedAfter = new Map();
  const premiumSpells = [];

  function checkLogs(logs) {
    const datesOf = kind => logs.filter(log => log.kind === kind).map(log => log.localDate);
    const [prayed, graces] = [datesOf('prayed'), datesOf('grace')];
    const isEarned = date =>
      prayed.includes(shifted(date, -1)) && premiumSpells.some(end => end > Date.parse(date));
    const lost = [...holds.accepted].filter(date => !prayed.includes(date));
    const invented = prayed.filter(date => !holds.tried.has(date));
    const unearned = graces.filter(date => !isEarned(date));
    none(lost, 'Holds were lost');
    none(invented, 'Days were marked without a hold');
    none(repeated(logs.map(log => log.localDate)), 'Days have two logs');
    none(unearned, 'Grace was not due');
    none(repeated(graces.map(date => shifted(date, 1).slice(0, 7))), 'Months have two graces');
  }

  function checkWords(reflections, drafts) {
    const onServer = wordsIn(reflections.map(({ text }) => text));
    const kept = new Set([...onServer, ...wordsIn(drafts.map(({ text }) => text))]);
    const lost = [...words.accepted].filter(word => !kept.has(word));
    const invented = onServer.filter(word => !words.tried.has(word));
    // A deleted reflection may outlive its deletion only by words that the deleter had not seen.
    const revived = reflections.filter(
      ({ id, text }) =>
        deletedAfter.has(id) && wordsIn([text]).every(word => deletedAfter.get(id).includes(word)),
    );
    none(lost, 'Words were lost');
    none(invented, 'Words were never written');
    none(repeated(onServer), 'Words were doubled');
    none(revived, 'Deleted reflections came back');
  }

  /** `stored` and `files` hold base64 by photo key: on the server, and on the member's phones. */
  function checkPhotos(reflections, drafts, stored, files) {
    const attached = reflections.flatMap(({ photoKey }) => photoKey ?? []);
    const drafted = drafts.flatMap(({ photoKey }) => photoKey ?? []);
    const isWhole = (key, where) => where.get(key) === photos.tried.get(key);
    const lost = [...photos.accepted].filter(key => !isWhole(key, stored) && !isWhole(key, files));
    const promised = attached.filter(key => !stored.has(key));
    const onServer = [...stored.keys()].filter(key => !attached.includes(key));
    const onPhones = [...files.keys()].filter(key => !drafted.includes(key));
    none(lost, 'Photos were lost');
    none(promised, 'Reflections wait for photos that will never come');
    none(onServer, 'Photos were left behind on the server');
    none(onPhones, 'Photos were left behind on a phone');
  }

  function tryHold(date) {
    holds.tried.add(date);
    return () => holds.accepted.add(date);
  }

  function tryPhoto(key, jpeg) {
    photos.tried.set(key, jpeg);
    return () => photos.accepted.add(key);
  }

  function tryWord(typed) {
    const word = typed.toWellFormed();
    words.tried.add(word);
    return () => words.accepted.add(word);
  }

  return {
    uid,
    checkLogs,
    checkWords,
    checkPhotos,
    tryHold,
    tryPhoto,
    tryWord,
    isPrivate: choice(true),
    premiumUntil: end => premiumSpells.push(end),
    dropPhoto: key => photos.accepted.delete(key),
    /** Every tenth ends in half an emoji. */
    nextWord: () => `(${uid}-${words.tried.size})${words.tried.size % 10 ? '' : '\ud83d'}`,

    /** The member is told that its unsaved changes on this phone go with it. */
    tryDelete(reflection, drafts) {
      const gone = [reflection, ...drafts.filter(draft => draft.reflectionId === reflection.id)];
      wordsIn(gone.map(({ text }) => text)).forEach(word => words.accepted.delete(word));
      gone.forEach(({ photoKey }) => photos.accepted.delete(photoKey));
      return () => deletedAfter.set(reflection.id, wordsIn([reflection.text]));
    },

    streakFrom(logs, today) {
      const dates = new Set(logs.map(log => log.localDate));
      const runs = new Map();
      [...dates].sort().forEach(date => runs.set(date, 1 + (runs.get(shifted(date, -1)) ?? 0)));
      const yesterday = shifted(today, -1);
      const alive = [...runs].filter(([date]) => date >= yesterday).map(([, length]) => length);
      return {
        current: Math.max(0, ...alive),
        longest: Math.max(0, ...runs.values()),
        total: logs.filter(log => log.kind === 'prayed').length,
      };
    },
  };
}
