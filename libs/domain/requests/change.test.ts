import fc from 'fast-check';
import * as v from 'valibot';
import { pathsOf } from '../choices';
import { withChange } from './change';
import { editsBetween, requestFormSchema } from './form';
import { listRequests } from './page';
import { blankRequest } from './request';

const GROUPS = ['family', 'choir'];
const blank = blankRequest('r', 'ana', 0);

const change = (edits, at) => ({
  id: 'r',
  createdAt: 0,
  edits,
  chosenAt: Object.fromEntries(pathsOf(edits).map(path => [path, at])),
});
const after = changes =>
  changes.reduce((saved, one) => withChange(saved, one, GROUPS, 1000), blank);
const essence = ({ text, answer, groupIds, deleted }) => ({ text, answer, groupIds, deleted });

const anyEdits = fc.constantFrom(
  { text: 'Mama' },
  { text: 'Papa', sharing: { family: true } },
  { answer: 'Home again' },
  { answer: null },
  { sharing: { family: true, choir: true } },
  { sharing: { family: false } },
  { withdrawn: true },
  { deleted: true },
);

test('changes end the same in any order, however often each arrives', () => {
  const twoOrders = fc.array(anyEdits, { maxLength: 6 }).chain(all => {
    const made = all.map((edits, index) => change(edits, index + 1));
    return fc.tuple(
      fc.constant(made),
      fc.shuffledSubarray([...made, ...made], { minLength: 2 * made.length }),
    );
  });
  const written = change({ text: 'First words' }, 0);
  fc.assert(
    fc.property(twoOrders, ([made, arrived]) => {
      expect(essence(after([written, ...arrived]))).toEqual(essence(after([written, ...made])));
    }),
  );
});

test('a later edit of the words does not undo a withdrawal from another phone', () => {
  const shared = change({ text: 'Mama', sharing: { family: true } }, 1);
  const stale = after([shared]);
  const reworded = editsBetween(stale, { ...stale, text: 'Mama’s operation' });
  expect(
    after([shared, change({ sharing: { family: false } }, 2), change(reworded, 3)]),
  ).toMatchObject({ text: 'Mama’s operation', groupIds: [] });
});

test.each([{ sharing: { family: false } }, { withdrawn: true }])(
  '%j, sent from outside the group, still beats an older share after rejoining',
  withdrawal => {
    const written = after([change({ text: 'Mama' }, 1)]);
    const outside = withChange(written, change(withdrawal, 3), [], 1000);
    const sharedAt = at =>
      withChange(outside, change({ sharing: { family: true } }, at), GROUPS, 1000).groupIds;
    expect([sharedAt(2), sharedAt(4)]).toEqual([[], ['family']]);
  },
);

test('“Stop sharing” reaches a group that its phone never heard of', () => {
  const shared = change({ text: 'Mama', sharing: { family: true, choir: true } }, 1);
  expect(after([shared, change({ withdrawn: true }, 2)]).groupIds).toEqual([]);
});

test('made-up groups cannot swell a request', () => {
  const withdrawals = Array.from({ length: 50 }, (_, at) =>
    change({ sharing: { [`g${at}`]: false } }, at + 2),
  );
  const shared = change({ text: 'Mama', sharing: { family: true } }, 1);
  const paths = Object.keys(after([shared, ...withdrawals]).chosenAt);
  expect(paths).toHaveLength(22);
  expect(paths).toEqual(expect.arrayContaining(['text', 'sharing.family', 'sharing.g49']));
});

test('words that cannot be shared are still kept in private', () => {
  const form = { text: '\u3164', note: '', groupIds: [] };
  expect(v.is(requestFormSchema, form)).toBe(true);
  expect(v.is(requestFormSchema, { ...form, groupIds: ['family'] })).toBe(false);
  expect(after([change({ text: form.text, sharing: { family: true } }, 1)])).toMatchObject({
    text: form.text,
    groupIds: [],
  });
});

test('the author’s own list overrules a saved page', () => {
  const listed = (id, postedAt, groupIds = []) => ({ ...blank, id, postedAt, groupIds });
  const page = { requests: [listed('theirs', 8), listed('withdrawn', 7)], next: { postedAt: 7 } };
  const own = [
    listed('withdrawn', 7),
    listed('unsent', 9, GROUPS),
    listed('onLaterPage', 2, GROUPS),
  ];
  expect(listRequests('family', [page], own).map(({ id }) => id)).toEqual(['unsent', 'theirs']);
});
