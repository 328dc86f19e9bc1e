import * as z from 'zod/mini';
import { TRADITIONS } from '../../libs/domain/member';
import { nameSchema } from '../../libs/domain/text';

/** Text tidied to one line. */
export function lineField(max: number) {
  const message = `must be text of 1 to ${max} characters`;
  return z.pipe(z.string(message), nameSchema(1, max, message));
}

const keyword = z.coerce.string().check(z.trim(), z.toLowerCase());

export const choiceField = <const Choice extends string>(choices: readonly Choice[]) =>
  z.pipe(keyword, z.enum(choices, `must be one of ${choices.join(', ')}`));

export const traditionField = choiceField(TRADITIONS);

const yesOrNo = z.stringbool('must be yes or no') as z.ZodMiniType<boolean, string>;

export const premiumField = z.pipe(keyword, yesOrNo);

const EXCERPT_LENGTH = 40;

export const excerpt = (text: string) =>
  `"${text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text}"`;

/** Each field that the schema turned down, with the reason and what it held. */
export function fieldFaults(error: z.core.$ZodError, record: Record<string, unknown>) {
  return error.issues.map(({ path, message }) => {
    const field = String(path[0]);
    const found = String(record[field] ?? '').trim();
    return { field, fault: `${field} ${message}, but is ${found ? excerpt(found) : 'empty'}.` };
  });
}
