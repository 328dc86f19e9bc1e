import * as v from 'valibot';
import { collection } from '../collection';
import { foldText } from '../text';

/** By uid: a name, and the two folded forms of it whose starts can be searched. */
export const profiles = collection(
  'profiles',
  v.object({
    id: v.string(),
    displayName: v.string(),
    nameLower: v.optional(v.string(), ''),
    lastNameLower: v.optional(v.string(), ''),
  }),
);

export function searchProfileOf(displayName: string) {
  const nameLower = foldText(displayName);
  return { displayName, nameLower, lastNameLower: nameLower.slice(nameLower.lastIndexOf(' ') + 1) };
}

export const SEARCHED_FIELDS = ['nameLower', 'lastNameLower'] as const;

/** What someone typed, in the form in which names are searched. */
export function searchPrefixOf(typed: string) {
  return foldText(typed).replace(/\s+/g, ' ').trim();
}

export function matchesName(displayName: string, prefix: string) {
  const profile = searchProfileOf(displayName);
  return SEARCHED_FIELDS.some(field => profile[field].startsWith(prefix));
}
