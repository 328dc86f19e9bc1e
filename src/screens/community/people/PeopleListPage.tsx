import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  InlineError,
  Loadable,
  PromptCard,
  RowGroup,
  Screen,
  type IconName,
} from '../../../../libs/components';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { useLiveResult } from '../../../../libs/core/useLive';
import type { PeopleList, Person } from '../../../../libs/domain/community/people';
import { peopleApi } from '../../../../libs/redux/community/peopleApi';
import { FollowButton } from './FollowButton';
import { PersonActionButton } from '../../shared/PersonActionSheet';
import { PersonRow } from './PersonRow';
import { RequestButtons } from './RequestButtons';

const LISTS: Record<PeopleList, { icon: IconName; actionFor(person: Person): ReactNode }> = {
  followers: {
    icon: 'account-multiple-outline',
    actionFor: person => <PersonActionButton action="remove" person={person} />,
  },
  following: {
    icon: 'account-heart-outline',
    actionFor: person => <FollowButton compact person={person} />,
  },
  requests: {
    icon: 'account-clock-outline',
    actionFor: person => <RequestButtons person={person} />,
  },
  blocked: {
    icon: 'shield-check-outline',
    actionFor: person => <PersonActionButton action="unblock" person={person} />,
  },
};

/** One of the member's lists of people. `children` is its header. */
export function PeopleListPage({ list, children }: PropsWithChildren<{ list: PeopleList }>) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const result = peopleApi.usePeopleInfiniteQuery(list);
  const live = useLiveResult(result, list);
  const { currentData, hasNextPage, fetchNextPage } = result;
  const people = currentData?.pages.flatMap(page => page.people) ?? [];
  const more = useAttempt(() => fetchNextPage().unwrap());
  const { icon, actionFor } = LISTS[list];
  return (
    <Screen live={live}>
      {children}
      <Loadable state={live} saved={!!currentData}>
        {people.length > 0 ? (
          <RowGroup key={list} footnote={t(`community.people.${list}.note`)}>
            {people.map(person => (
              <PersonRow key={person.uid} person={person}>
                {actionFor(person)}
              </PersonRow>
            ))}
          </RowGroup>
        ) : (
          !hasNextPage && (
            <PromptCard
              icon={icon}
              title={t(`community.people.${list}.emptyTitle`)}
              body={t(`community.people.${list}.emptyBody`)}
            >
              {list === 'following' && (
                <Button
                  label={t('community.feed.findPeople')}
                  onPress={() => navigate('FindPeople')}
                />
              )}
            </PromptCard>
          )
        )}
        {hasNextPage ? (
          <>
            <InlineError message={more.error} />
            <Button
              kind="secondary"
              label={t('community.people.showMore')}
              onPress={more.run}
              busy={more.busy}
            />
          </>
        ) : null}
      </Loadable>
    </Screen>
  );
}
