/**
 * The ids of the changes that led to one version of a reflection, oldest first. They tell a
 * replay from an edit, and an edit from a clash, without trusting any phone's clock.
 */
type Revisions = string[];

/** Past this many, two versions look unrelated, so the member is asked and nothing is overwritten. */
export const MAX_REVISIONS = 40;

export function revised(revisions: Revisions, changeId: string): Revisions {
  return [...revisions, changeId].slice(-MAX_REVISIONS);
}

/** Whether whoever made `version` had seen `other`. A version has seen itself. */
export function hasSeen(version: Revisions, other: Revisions) {
  return other.slice(-1).every(latest => version.includes(latest));
}
