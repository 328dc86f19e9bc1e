// What must be true of one member, worked out with none of the app's own code.

const DAY = 86_400_000;

const shifted = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const dateIn = (timeZone, instant) =>
  new Date(instant).toLocaleDateString('sv', { timeZone });

const wordsIn = texts => texts.flatMap(text => text.split(' '));

/** An act is `tried` before it starts, and `accepted` only if the app lived to say that it was saved. */
export function memberModel(uid) {
  const holds = { tried: new Set(), accepted: new Set() };
  const words = { tried: new Set(), accepted: new Set() };
  const deletedAfter = new Map();
  const premiumSpells = [];
  let possiblyPrivate = [true];

  function checkLogs(logs) {
    const datesOf = kind => logs.filter(log => log.kind === kind).map(log => log.localDate);
    const prayed = datesOf('prayed');
    expect([...holds.accepted].filter(date => !prayed.includes(date))).toEqual([]);
    expect(prayed.filter(date => !holds.tried.has(date))).toEqual([]);
    expect(new Set(logs.map(log => log.localDate)).size).toBe(logs.length);

    const graces = datesOf('grace');
    expect(graces.filter(date => !prayed.includes(shifted(date, -1)))).toEqual([]);
    expect(graces.filter(date => !premiumSpells.some(end => end > Date.parse(date)))).toEqual([]);
    expect(new Set(graces.map(date => shifted(date, 1).slice(0, 7))).size).toBe(graces.length);
  }

  function checkWords(reflections, drafts) {
    const onServer = wordsIn(reflections.map(({ text }) => text));
    const kept = new Set([...onServer, ...wordsIn(drafts.map(({ text }) => text))]);
    expect([...words.accepted].filter(word => !kept.has(word))).toEqual([]);
    expect(onServer.filter(word => !words.tried.has(word))).toEqual([]);
    expect(new Set(onServer).size).toBe(onServer.length);
    // A deleted reflection may outlive its deletion only by words that the deleter had not seen.
    const revived = reflections.filter(
      ({ id, text }) =>
        deletedAfter.has(id) && wordsIn([text]).every(word => deletedAfter.get(id).includes(word)),
    );
    expect(revived).toEqual([]);
  }

  return {
    uid,
    checkLogs,
    checkWords,
    checkPrivacy: ({ isPrivate }) => expect(possiblyPrivate).toContain(isPrivate),
    premiumUntil: end => premiumSpells.push(end),
    counts: () => ({ holds: holds.accepted.size, words: words.tried.size }),

    tryHold(date) {
      holds.tried.add(date);
      return () => holds.accepted.add(date);
    },
    tryPrivacy(isPrivate) {
      possiblyPrivate.push(isPrivate);
      return () => (possiblyPrivate = [isPrivate]);
    },
    tryWord() {
      // Every tenth ends in half an emoji.
      const typed = `${uid}-${words.tried.size}${words.tried.size % 10 ? '' : '\ud83d'}`;
      const word = typed.toWellFormed();
      words.tried.add(word);
      return [typed, () => words.accepted.add(word)];
    },
    /** The member is told that its unsaved changes on this phone go with it. */
    tryDelete({ id, text }, drafts) {
      const unsaved = drafts.filter(draft => draft.reflectionId === id).map(draft => draft.text);
      wordsIn([text, ...unsaved]).forEach(word => words.accepted.delete(word));
      return () => deletedAfter.set(id, wordsIn([text]));
    },

    streakFrom(logs, today) {
      const dates = new Set(logs.map(log => log.localDate));
      const runs = new Map();
      [...dates].sort().forEach(date => runs.set(date, 1 + (runs.get(shifted(date, -1)) ?? 0)));
      const alive = [...runs]
        .filter(([date]) => date >= shifted(today, -1))
        .map(([, length]) => length);
      return {
        current: Math.max(0, ...alive),
        longest: Math.max(0, ...runs.values()),
        total: logs.filter(log => log.kind === 'prayed').length,
      };
    },
  };
}
