import { useDeferredValue, useMemo } from 'react';
import { useAppSelector } from '../../../../libs/core/store';
import type { Draft } from '../../../../libs/domain/journal/draft';
import { matching, searchTerms } from '../../../../libs/domain/journal/search';
import { formatDate } from '../../../../libs/localization/formats';
import { selectDrafts, selectJournal } from '../../../../libs/redux/journal/selectors';

const NO_DRAFTS: Draft[] = [];

const monthNames = () =>
  Array.from({ length: 12 }, (_, index) =>
    formatDate(`2000-${String(index + 1).padStart(2, '0')}`, 'month'),
  );

/** What matches among the drafts and the reflections loaded so far. An empty query gives every reflection. */
export function useSearch(query: string) {
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => searchTerms(deferredQuery), [deferredQuery]);
  const listed = useAppSelector(selectJournal);
  const drafts = useAppSelector(state => (terms.length > 0 ? selectDrafts(state) : NO_DRAFTS));
  return {
    terms,
    reflections: useMemo(() => matching(listed, terms, monthNames()), [listed, terms]),
    drafts: useMemo(() => matching(drafts, terms, monthNames()), [drafts, terms]),
  };
}
