import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../../libs/core/store';
import { mysteriesOn } from '../../../../libs/domain/pray/mysteries';
import { formatList } from '../../../../libs/localization/formats';
import type { RootState } from '../../../../libs/redux/core/types';
import { selectBeadPlace, selectRoundDate } from '../../../../libs/redux/pray/beads';
import { selectStrand } from '../../../../libs/redux/pray/choices';

function selectRunFacts(state: RootState) {
  const { run, rounds, betweenRounds } = selectBeadPlace(state);
  const rosaryDate = selectStrand(state) === 'rosary' ? selectRoundDate(state) : undefined;
  return { run, rounds, betweenRounds, rosaryDate };
}

/** The current run and its words, which stay the same from one of its beads to the next. */
export function useRun() {
  const { t } = useTranslation();
  const facts = useAppSelector(selectRunFacts, shallowEqual);
  return useMemo(() => {
    const { run, rounds, betweenRounds, rosaryDate } = facts;
    const part = run.decade ? (`decade${run.decade}` as const) : 'name';
    const mystery = rosaryDate && t(`pray.mysteries.${mysteriesOn(rosaryDate)}.${part}`);
    const name = run.prayer && t(`pray.prayers.${run.prayer}.name`);
    const roundsComplete = rounds > 0 && t('pray.beads.rounds', { count: rounds });
    return {
      ...run,
      betweenRounds,
      mystery,
      roundsComplete,
      // These three are for screen readers.
      words: run.prayer && t(`pray.prayers.${run.prayer}.words`),
      about: formatList([name, roundsComplete, t('pray.beads.tap')], 'comma'),
      news: formatList([betweenRounds && roundsComplete, mystery, name], 'comma'),
    };
  }, [t, facts]);
}
