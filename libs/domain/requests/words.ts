import * as v from 'valibot';
import { hasSlur } from '../slurs';
import { characterCount, toWellFormed } from '../text';
import type { SharedRequest } from './request';

export const MAX_REQUEST_CHARACTERS = 500;

export const noteSchema = v.pipe(
  v.string(),
  v.transform(toWellFormed),
  v.trim(),
  v.check(text => characterCount(text) <= MAX_REQUEST_CHARACTERS, 'requests.editor.tooLong'),
);

export const requestTextSchema = v.pipe(noteSchema, v.nonEmpty('requests.editor.empty'));

// Spaces, controls, and the Hangul fillers and Braille blank, which are letters and signs that draw nothing.
const VISIBLE = /[^\s\p{C}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

/** The one check on words that a group will read, for the editor and the server. Private words never meet it. */
export function isFitToShare({ text, answer }: Pick<SharedRequest, 'text' | 'answer'>) {
  return VISIBLE.test(text) && !hasSlur(text) && !hasSlur(answer ?? '');
}
