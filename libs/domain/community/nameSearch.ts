import { foldText } from '../text';

/** The `profiles/uid` document: a name, and the two folded forms of it whose starts can be searched. */
export function listingOf(displayName: string) {
  const nameLower = foldText(displayName);
  return { displayName, nameLower, lastNameLower: nameLower.slice(nameLower.lastIndexOf(' ') + 1) };
}

export const SEARCHED_FIELDS = ['nameLower', 'lastNameLower'] as const;

/** What someone typed, in the form in which names are searched. */
export function searchPrefixOf(typed: string) {
  return foldText(typed).replace(/\s+/g, ' ').trim();
}

export function matchesName(displayName: string, prefix: string) {
  const listing = listingOf(displayName);
  return SEARCHED_FIELDS.some(field => listing[field].startsWith(prefix));
}
