import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loadable, PromptCard, RowGroup, Screen, SearchField } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useAnnouncement } from '../../../../libs/core/useAnnouncement';
import { LONGEST_SEARCH, PEOPLE_PAGE_SIZE } from '../../../../libs/domain/community/people';
import { selectMember } from '../../../../libs/redux/member/selectors';
import { FollowButton } from './FollowButton';
import { PersonActionButton } from '../../shared/PersonActionSheet';
import { PersonRow } from './PersonRow';
import { usePeopleSearch } from './usePeopleSearch';

function Results({ prefix }: { prefix: string }) {
  const { t } = useTranslation();
  const { blockedIds } = useAppSelector(selectMember);
  const { live, people, isOverLimit } = usePeopleSearch(prefix);
  useAnnouncement(
    live.status === 'ready' ? t('community.search.found', { count: people.length }) : null,
  );
  if (isOverLimit) {
    return (
      <PromptCard
        icon="timer-sand"
        title={t('community.search.limitTitle')}
        body={t('community.search.limitBody')}
      />
    );
  }
  return (
    <Loadable state={live} saved={people.length > 0}>
      {people.length > 0 ? (
        <RowGroup
          footnote={people.length >= PEOPLE_PAGE_SIZE - 1 ? t('community.search.more') : undefined}
        >
          {people.map(person => (
            <PersonRow key={person.uid} person={person}>
              {blockedIds.includes(person.uid) ? (
                <PersonActionButton action="unblock" person={person} />
              ) : (
                <FollowButton compact person={person} />
              )}
            </PersonRow>
          ))}
        </RowGroup>
      ) : (
        <PromptCard
          icon="account-question-outline"
          title={t('community.search.noneTitle')}
          body={t('community.search.noneBody')}
        />
      )}
    </Loadable>
  );
}

export function FindPeopleScreen() {
  const { t } = useTranslation();
  const { displayName } = useAppSelector(selectMember);
  const [typed, setTyped] = useState('');
  const prefix = typed.trim();
  return (
    <Screen>
      <SearchField
        label={t('community.search.label')}
        placeholder={t('community.search.placeholder')}
        value={typed}
        onChangeText={setTyped}
        maxLength={LONGEST_SEARCH}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="search"
        clearLabel={t('community.search.clear')}
      />
      {prefix ? (
        <Results prefix={prefix} />
      ) : (
        <PromptCard
          icon="account-search-outline"
          title={t('community.search.startTitle')}
          body={t('community.search.startBody', { name: displayName })}
        />
      )}
    </Screen>
  );
}
