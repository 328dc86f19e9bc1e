import * as v from 'valibot';
import { TRADITIONS } from '../../libs/domain/member';
import { foldText, nameSchema } from '../../libs/domain/text';

/** Text tidied to one line. */
export function lineField(max: number) {
  const message = `must be text of 1 to ${max} characters`;
  return v.pipe(v.string(message), nameSchema(1, max, message));
}

const keyword = v.pipe(v.unknown(), v.toString(), v.transform(text => foldText(text).trim().replace(/\.$/, '')));

export const choiceField = <const Choice extends string>(choices: readonly Choice[]) =>
  v.pipe(keyword, v.picklist(choices, `must be one of ${choices.join(', ')}`));

export const idField = v.pipe(keyword, v.regex(/^[a-z0-9-]{0,140}$/, 'must be plain letters, digits and hyphens'));

export const traditionField = choiceField(TRADITIONS);

export const premiumField = v.pipe(keyword, v.parseBoolean(undefined, 'must be yes or no'));

const EXCERPT_LENGTH = 40;

export const excerpt = (text: string) =>
  `"${text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text}"`;

/** Checks every field. An absent one counts as empty, so that it gets that field's own message. */
export function checkFields<Entries extends v.ObjectEntries>(schema: v.ObjectSchema<Entries, undefined>, record: Record<string, unknown>) {
const filled = Object.keys(schema.entries).map(field => [field, record[field] ?? '']);
const result = v.safeParse(schema, Object.fromEntries(filled), { abortPipeEarly: true });
return result.success ? { fields: result.output, faults: [] } : { fields: null, faults: fieldFaults(result.issues, record) };
}

/** Each field that the schema turned down, with the reason and what it held. */
function fieldFaults(issues: v.BaseIssue<unknown>[], record: Record<string, unknown>) {
  return issues.map(({ path, message }) => {
    const field = String(path?.[0].key);
    const found = String(record[field] ?? '').trim();
    return { field, fault: `${field} ${message}, but is ${found ? excerpt(found) : 'empty'}.` };
  });
}
