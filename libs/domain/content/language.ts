import * as v from 'valibot';

/** Everything exists in this language, and falls back to it. */
export const ENGLISH = 'en';

/** A code without a region, such as `pt`. Version 1 stored none. */
export const languageSchema = v.optional(v.string(), ENGLISH);

/** The id of the document that holds a catalogue or a guide in one language. */
export const idIn = (language: string, id: string) =>
  language === ENGLISH ? id : `${id}.${language}`;
