import { useEffect, useState } from 'react';
import { useLiveResult } from '../../../../libs/core/useLive';
import { matchesName } from '../../../../libs/domain/community/nameSearch';
import { reasonOf } from '../../../../libs/ports/errors';
import { peopleApi } from '../../../../libs/redux/community/peopleApi';

const TYPING_PAUSE_MS = 300;

/** A debounced search. Until the reply comes, it filters the previous results. */
export function usePeopleSearch(prefix: string) {
  const [asked, setAsked] = useState(prefix);
  useEffect(() => {
    const pause = setTimeout(setAsked, TYPING_PAUSE_MS, prefix);
    return () => clearTimeout(pause);
  }, [prefix]);
  const result = peopleApi.useSearchPeopleQuery(asked);
  const live = useLiveResult(result, asked);
  const isBehind = live.status === 'ready' && asked !== prefix;
  return {
    live: { ...live, status: isBehind ? 'loading' : live.status },
    isOverLimit: reasonOf(result.error) === 'tooManySearches',
    people: result.data?.filter(person => matchesName(person.displayName, prefix)) ?? [],
  };
}
