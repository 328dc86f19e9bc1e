import { giveReflections, samplePhoto } from '../../dev/sample/reflections';
import { deleteReflection, getPhotoUrl, saveReflection } from '../../libs/domain/journal/endpoints';
import { newestFirst } from '../../libs/domain/journal/reflection';
import { DAY_MS } from '../../libs/domain/localDate';
import { gatherArchive } from '../../libs/redux/account/gatherArchive';
import { selectUnsentCount } from '../../libs/redux/core/outbox/outboxSlice';
import { draftChanged } from '../../libs/redux/journal/draftsSlice';
import { attachPhoto } from '../../libs/redux/journal/photos';
import { readDay, readUpTo } from '../../libs/redux/journal/reading';
import {
  selectDraft,
  selectDrafts,
  selectIsLeavingFeed,
  selectJournal,
  selectJournalKnown,
  selectReflectionsLeft,
  selectReflectionsOn,
  selectSummary,
} from '../../libs/redux/journal/selectors';
import {
  draftFor,
  editOf,
  removeReflection,
  saveDraft,
  tidyDrafts,
  unshare,
} from '../../libs/redux/journal/writing';
import { selectToday } from '../../libs/redux/member/selectors';
import { daily, edited, ownedIn, savedTexts, written } from '../support/journal';
import { errorAnswer } from '../support/network';
import { diskOf, eventually, lastNoticeOn, testPhones } from '../support/phone';

const world = testPhones();

async function writerOf(member) {
  const files = new Map();
  const clearCache = jest.fn(async () => {});
  const phone = await world.phoneOf(member, {
    pictures: { reencode: async () => samplePhoto().toString('base64'), clearCache },
    unsentPhotos: {
      write: async (uid, key, base64) => files.set(`${uid}/${key}`, base64),
      read: async (uid, key) => files.get(`${uid}/${key}`) ?? null,
      remove: async (uid, key) => files.delete(`${uid}/${key}`),
    },
  });
  await eventually(() => expect(phone.select(selectJournalKnown)).toBe(true));

  function type(text, reflection) {
    const { id } = phone.dispatch(
      reflection ? editOf(reflection) : draftFor(phone.select(selectToday)),
    );
    phone.dispatch(draftChanged({ id, text }));
    return id;
  }
  const save = id => phone.dispatch(saveDraft(phone.select(state => selectDraft(state, id))));
  return {
    ...phone,
    files,
    clearCache,
    type,
    save,
    write: (text, reflection) => save(type(text, reflection)),
    async writeWithPhoto(text) {
      const id = type(text);
      await phone.dispatch(attachPhoto(id, 'picked'));
      await save(id);
    },
    newest: () => phone.select(selectJournal)[0],
    draftTexts: () =>
      phone
        .select(selectDrafts)
        .map(({ text }) => text)
        .sort(),
    allSent: () => eventually(() => expect(phone.select(selectUnsentCount)).toBe(0)),
  };
}

async function memberWithPhone(sketches = [], sketch) {
  const member = await world.member(sketch);
  await giveReflections(world, member.uid, sketches);
  return [member, await writerOf(member)];
}

async function expectPhotoStored(member) {
  const [{ id, photoKey }] = await ownedIn(world, 'reflections', member);
  const { url } = await world.call(member.uid, getPhotoUrl, { reflectionId: id, photoKey });
  expect((await fetch(url)).status).toBe(200);
}

test('a save whose answer is lost counts once and arrives once, even as the thirtieth', async () => {
  const [member, phone] = await memberWithPhone(daily(28));
  for (const left of [1, 0]) {
    const held = phone.network.functions.holdAnswer('saveReflection');
    await phone.write('Once.');
    await held;
    await phone.restart();
    expect(phone.select(selectReflectionsLeft)).toBe(left);
    await phone.allSent();
    expect(phone.select(selectReflectionsLeft)).toBe(left);
  }
  expect(await savedTexts(world, member)).toHaveLength(30);
  expect([phone.draftTexts(), lastNoticeOn(phone)]).toEqual([[], undefined]);
});

test.each([
  ['edited', phone => phone.write('Edited.', phone.newest()), ['Edited.']],
  ['deleted', phone => phone.dispatch(removeReflection(phone.newest())), []],
])('a reflection can be %s while its save is in flight', async (_how, change, expected) => {
  const [member, phone] = await memberWithPhone();
  const held = phone.network.functions.holdAnswer('saveReflection');
  await phone.writeWithPhoto('First.');
  const deliver = await held;
  await change(phone);
  deliver();
  await phone.allSent();
  expect(await savedTexts(world, member)).toEqual(expected);
  expect(phone.select(selectJournal).map(({ text }) => text)).toEqual(expected);
  expect(lastNoticeOn(phone)).toBeUndefined();
  await eventually(() => expect(phone.files.size).toBe(0));
});

test('refused saves for one date all return, beside a newer draft and with their photo', async () => {
  const [member, phone] = await memberWithPhone(daily(27));
  phone.setOnline(false);
  await phone.writeWithPhoto('One.');
  await phone.write('Two.');
  phone.type('Unfinished');
  await giveReflections(world, member.uid, daily(3));
  phone.setOnline(true);
  await phone.allSent();
  await phone.restart();
  await phone.allSent();
  expect(phone.draftTexts()).toEqual(['One.', 'Two.', 'Unfinished']);
  expect(phone.files.size).toBe(1);
});

describe('with two devices', () => {
  async function editedOfflineWhile(changeOnTablet) {
    const [member, phone] = await memberWithPhone([{ text: 'Original.' }]);
    const tablet = await writerOf(member);
    phone.setOnline(false);
    await phone.write('From the phone.', phone.newest());
    await changeOnTablet(tablet);
    await tablet.allSent();
    phone.setOnline(true);
    await phone.allSent();
    expect(phone.draftTexts()).toEqual(['From the phone.']);
    return [member, phone];
  }

  test('neither edit overwrites the other', async () => {
    const [, phone] = await editedOfflineWhile(tablet =>
      tablet.write('From the tablet.', tablet.newest()),
    );
    await eventually(() => expect(phone.newest().text).toBe('From the tablet.'));
  });

  test('an edit of what the other deleted can be saved as a new reflection', async () => {
    const [member, phone] = await editedOfflineWhile(tablet =>
      tablet.dispatch(removeReflection(tablet.newest())),
    );
    await phone.save(phone.select(selectDrafts)[0].id);
    await phone.allSent();
    expect(await savedTexts(world, member)).toEqual(['From the phone.']);
  });
});

test('finishing an edit begun before an unshare does not share again', async () => {
  const [member, phone] = await memberWithPhone([{ shared: true }]);
  const edit = phone.type('Just for me.', phone.newest());
  await phone.dispatch(unshare(phone.newest()));
  await phone.allSent();
  await phone.save(edit);
  await phone.allSent();
  expect(await ownedIn(world, 'reflections', member)).toMatchObject([
    { text: 'Just for me.', shared: false },
  ]);
});

test('words written under a wrong clock are saved', async () => {
  const [member, phone] = await memberWithPhone();
  phone.setClock(Date.now() + 5 * DAY_MS);
  phone.resume();
  await phone.write('Ahead of time.');
  await phone.allSent();
  expect(await savedTexts(world, member)).toEqual(['Ahead of time.']);
});

test('sign-out clears what was cached, and keeps drafts and unsent photos for their owner alone', async () => {
  const [member, phone] = await memberWithPhone([{ text: 'Cached words.' }]);
  await phone.dispatch(attachPhoto(phone.type('Draft words.', phone.newest()), 'picked'));
  await phone.signOut();
  expect(phone.clearCache).toHaveBeenCalled();
  expect([...phone.disk.values()].join()).not.toContain('Cached words.');

  await phone.signIn(await world.member());
  expect([phone.draftTexts(), phone.select(selectJournal)]).toEqual([[], []]);
  await phone.signOut();
  await phone.signIn(member);
  await phone.save(phone.select(selectDrafts)[0].id);
  await phone.allSent();
  await expectPhotoStored(member);
});

test('a launch that cannot read its storage costs no draft and no photo', async () => {
  const [, phone] = await memberWithPhone();
  await phone.dispatch(attachPhoto(phone.type('Unread.'), 'picked'));
  phone.interceptStorage(async (operation, key) => {
    if (operation === 'read' && key?.startsWith('kept:')) {
      throw new Error('Storage is locked');
    }
  });
  await phone.restart();
  await phone.write('Meanwhile.');
  phone.interceptStorage();
  await phone.restart();
  expect([phone.draftTexts(), phone.files.size]).toEqual([['Unread.'], 1]);
});

function fillDisk(phone) {
  phone.interceptStorage(async (_operation, _key, value) => {
    if (value) {
      throw new Error('The disk is full');
    }
  });
}

describe('refused words come back', () => {
  async function withDoomedSave() {
    const [member, phone] = await memberWithPhone([{ daysAgo: 1, shared: true }]);
    phone.setOnline(false);
    await phone.writeWithPhoto('One too many.');
    await giveReflections(world, member.uid, daily(30));
    return phone;
  }

  test('though an editor closes at that moment', async () => {
    const phone = await withDoomedSave();
    phone.interceptStorage(async (_operation, _key, value) => {
      if (value?.includes('"returned":"limit"')) {
        phone.dispatch(tidyDrafts());
      }
    });
    phone.setOnline(true);
    await phone.allSent();
    expect([phone.draftTexts(), phone.files.size]).toEqual([['One too many.'], 1]);
  });

  test('through a full disk and a kill, holding up no other change', async () => {
    const phone = await withDoomedSave();
    const posted = phone.select(selectJournal).at(-1);
    await phone.dispatch(unshare(posted));
    fillDisk(phone);
    phone.setOnline(true);
    await eventually(async () =>
      expect(await world.read(`reflections/${posted.id}`)).toMatchObject({ shared: false }),
    );
    await phone.kill();
    phone.interceptStorage();
    await phone.launch();
    await phone.allSent();
    expect([phone.draftTexts(), phone.files.size]).toEqual([['One too many.'], 1]);
  });
});

test('an unsent unshare beyond the saved page still says so after a restart, and counts once', async () => {
  const [, phone] = await memberWithPhone([...daily(30), { daysAgo: 90, shared: true }]);
  await phone.dispatch(readUpTo(60));
  const oldest = phone.select(selectJournal).at(-1);
  phone.setOnline(false);
  await phone.dispatch(unshare(oldest));
  await phone.restart();
  expect(phone.select(state => selectIsLeavingFeed(state, oldest.id))).toBe(true);
  expect(phone.select(selectSummary).count).toBe(31);
});

test('on a full disk the draft stays until its save is safe', async () => {
  const [, phone] = await memberWithPhone();
  phone.setOnline(false);
  const id = phone.type('No room.');
  await eventually(() => expect([...phone.disk.values()].join()).toContain('No room.'));
  fillDisk(phone);
  await phone.save(id);
  await phone.kill();
  phone.interceptStorage();
  await phone.launch();
  expect(phone.draftTexts()).toEqual(['No room.']);
});

test('a photo whose file has vanished is reported, and its words arrive', async () => {
  const [member, phone] = await memberWithPhone();
  phone.setOnline(false);
  await phone.writeWithPhoto('Still here.');
  phone.files.clear();
  phone.setOnline(true);
  await phone.allSent();
  expect(lastNoticeOn(phone).text).toBe('journal.notices.photoRefused');
  expect(await ownedIn(world, 'reflections', member)).toMatchObject([
    { text: 'Still here.', photoKey: null },
  ]);
});

test('paging misses and repeats nothing, through ties and a save between pages', async () => {
  const sameMoment = Array(70).fill({ daysAgo: 1 });
  const [member, phone] = await memberWithPhone(sameMoment, { premium: true });
  await phone.dispatch(readUpTo(60));
  await phone.write('Between pages.');
  await phone.allSent();
  await phone.dispatch(readUpTo(Infinity));
  expect(
    phone
      .select(selectJournal)
      .map(({ text }) => text)
      .sort(),
  ).toEqual(await savedTexts(world, member));

  phone.setOnline(false);
  await phone.restart();
  expect(phone.select(selectJournal)).toHaveLength(30);
  expect(phone.newest().text).toBe('Between pages.');
});

test('a save on a full disk leaves no draft behind when it is edited', async () => {
  const [, phone] = await memberWithPhone();
  fillDisk(phone);
  await phone.write('No room.');
  await phone.allSent();
  phone.interceptStorage();
  await phone.write('Room again.', phone.newest());
  expect(phone.draftTexts()).toEqual([]);
});

test('deleting from 35 down to 29 leaves all 29 readable offline', async () => {
  const [, phone] = await memberWithPhone(daily(35));
  for (let deleted = 0; deleted < 6; deleted++) {
    await phone.dispatch(removeReflection(phone.newest()));
  }
  await phone.allSent();
  await eventually(() => expect(diskOf(phone)).toContain('Quiet thought 35.'), 5_000);
  phone.setOnline(false);
  await phone.restart();
  expect(phone.select(selectJournal)).toHaveLength(29);
});

/** Counts the reflections that the phone reads from now on. */
function countReads(phone) {
  const backend = phone.dispatch((_dispatch, _getState, tools) => tools.backend);
  let reads = 0;
  for (const method of ['get', 'list']) {
    const read = backend[method];
    backend[method] = async (from, which) => {
      const found = await read(from, which);
      reads += from.name === 'reflections' ? [found].flat().length : 0;
      return found;
    };
  }
  return () => reads;
}

test('the list, a search and an export read each reflection once, through changes elsewhere', async () => {
  const [member, phone] = await memberWithPhone(daily(300), { premium: true });
  const reads = countReads(phone);
  await Promise.all([readUpTo(60), readUpTo(Infinity), gatherArchive()].map(phone.dispatch));
  expect(reads()).toBe(270);

  const [toEdit, { id, revisions }] = phone.select(selectJournal).slice(-2);
  phone.setForeground(false);
  await world.call(member.uid, saveReflection, written(member));
  await world.call(member.uid, saveReflection, edited(toEdit, { text: 'Edited.' }));
  await world.call(member.uid, deleteReflection, { id, revisions });
  phone.setForeground(true);
  const saved = await savedTexts(world, member);
  const listed = () => phone.select(selectJournal).map(({ text }) => text);
  await eventually(() => expect(listed().sort()).toEqual(saved));
  await phone.dispatch(readUpTo(Infinity));
  expect(reads()).toBe(272);
});

test('a long journal comes whole and in order from a function, or directly while that fails', async () => {
  const [member, phone] = await memberWithPhone([...daily(400), ...daily(400)], { premium: true });
  await giveReflections(world, (await world.member()).uid, [{ daysAgo: 300 }]);
  const reads = countReads(phone);
  phone.network.functions.intercept('listReflections', () => {
    phone.network.functions.restore();
    return errorAnswer(503, 'UNAVAILABLE');
  });
  await phone.dispatch(readUpTo(Infinity));
  const listed = phone.select(selectJournal);
  expect(listed).toEqual(listed.filter(({ userId }) => userId === member.uid).sort(newestFirst));
  expect([listed.length, new Set(listed.map(({ id }) => id)).size, reads()]).toEqual([
    800, 800, 250,
  ]);
});

test('an old day is read once and kept current, and again after more changes than the summary names', async () => {
  const [member, phone] = await memberWithPhone(daily(31), { premium: true });
  const [old] = await giveReflections(world, member.uid, [{ daysAgo: 400 }]);
  const day = () => phone.select(state => selectReflectionsOn(state, old.localDate));
  await eventually(() => expect(phone.select(selectSummary).count).toBe(32));
  await phone.dispatch(readDay(old.localDate));
  const reads = countReads(phone);
  await world.call(member.uid, saveReflection, edited(old, { text: 'Edited.' }));
  await eventually(() => expect(day()).toMatchObject([{ text: 'Edited.' }]));
  await phone.dispatch(readDay(old.localDate));
  expect(reads()).toBe(1);

  await giveReflections(world, member.uid, [{ daysAgo: 400 }, ...daily(50)]);
  await eventually(() => expect(phone.select(selectSummary).count).toBe(83));
  await phone.dispatch(readDay(old.localDate));
  expect(day()).toHaveLength(2);
});

test('this day in earlier years is saved ahead, kept current, and reads offline', async () => {
  const [member, phone] = await memberWithPhone(daily(31), { premium: true });
  // Four years, so that 29 February has one too.
  const [kept, gone] = await giveReflections(world, member.uid, [
    { daysAgo: 1461 },
    { daysAgo: 1461, text: 'Regretted.' },
  ]);
  await eventually(() => expect(diskOf(phone)).toContain('Regretted.'));
  await phone.restart();
  await world.call(member.uid, saveReflection, edited(kept, { text: 'Edited.' }));
  await world.call(member.uid, deleteReflection, { id: gone.id, revisions: gone.revisions });
  await eventually(() => expect(diskOf(phone)).toMatch(/^(?!.*Regretted\.).*Edited\./));

  phone.setOnline(false);
  await phone.restart();
  await phone.dispatch(readDay(kept.localDate));
  expect(phone.select(state => selectReflectionsOn(state, kept.localDate))).toMatchObject([
    { text: 'Edited.' },
  ]);
});

test('when a replacing photo vanishes, the earlier one stays', async () => {
  const [member, phone] = await memberWithPhone([{ photo: true }]);
  const { photoKey } = phone.newest();
  const id = phone.type('Reworded.', phone.newest());
  await phone.dispatch(attachPhoto(id, 'picked'));
  phone.files.clear();
  await phone.save(id);
  await phone.allSent();
  expect(phone.newest()).toMatchObject({ text: 'Reworded.', photoKey });
  await expectPhotoStored(member);
});
