import { useDeferredValue } from 'react';

/** Gives the first rows at once and the rest just after, so that a long list opens as quickly as a short one. */
export function useFirstRowsFirst<Row>(rows: readonly Row[], count = 1) {
  const opened = useDeferredValue(rows.length > 0, false);
  return opened ? rows : rows.slice(0, count);
}
