import { useNavigation } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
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
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { useFirstRowsFirst } from '../../../../libs/core/useFirstRowsFirst';
import { useLive } from '../../../../libs/core/useLive';
import type { PeopleList, Person } from '../../../../libs/domain/community/people';
import { loadPeople, selectPeople } from '../../../../libs/redux/community/people';
import { loadOnce } from '../../../../libs/redux/liveQuery';
import { FollowButton } from './FollowButton';
import { PersonActionButton } from './PersonActionSheet';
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
  const dispatch = useAppDispatch();
  const live = useLive(useMemo(() => loadOnce(loadPeople(list, null)), [list]));
  const page = useAppSelector(state => selectPeople(state, list));
  const people = useFirstRowsFirst(page?.people ?? []);
  const more = useAttempt(() => dispatch(loadPeople(list, page?.next ?? null)));
  const { icon, actionFor } = LISTS[list];
  return (
    <Screen live={live}>
      {children}
      <Loadable state={live} saved={!!page}>
        {people.length > 0 ? (
          <RowGroup key={list} footnote={t(`community.people.${list}.note`)}>
            {people.map(person => (
              <PersonRow key={person.uid} person={person}>
                {actionFor(person)}
              </PersonRow>
            ))}
          </RowGroup>
        ) : (
          !page?.next && (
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
        {page?.next ? (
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
