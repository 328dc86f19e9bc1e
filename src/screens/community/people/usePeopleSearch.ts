import { useMemo, useState } from 'react';
import { useLive } from '../../../../libs/core/useLive';
import { matchesName } from '../../../../libs/domain/community/nameSearch';
import type { Person } from '../../../../libs/domain/community/people';
import { searchPeople } from '../../../../libs/redux/community/people';
import type { LiveQuery } from '../../../../libs/redux/store';

const TYPING_PAUSE_MS = 300;

/** A debounced search. Until the reply comes, it filters the previous results. */
export function usePeopleSearch(prefix: string) {
  const [found, setFound] = useState<Person[]>([]);
  const live = useLive(
    useMemo<LiveQuery>(
      () => progress => dispatch => {
        let wanted = true;
        const pause = setTimeout(() => {
          dispatch(searchPeople(prefix)).then(people => {
            if (wanted) {
              setFound(people);
              progress.next();
            }
          }, progress.error);
        }, TYPING_PAUSE_MS);
        return () => {
          wanted = false;
          clearTimeout(pause);
        };
      },
      [prefix],
    ),
  );
  return { live, people: found.filter(person => matchesName(person.displayName, prefix)) };
}
