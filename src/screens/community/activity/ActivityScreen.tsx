import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Loadable, PromptCard, RowGroup, Screen } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import { useOnScreen } from '../../../../libs/core/useOnScreen';
import type { ActivityEntry } from '../../../../libs/domain/community/activity';
import {
  activitySeen,
  selectActivity,
  selectSeenUpTo,
  watchActivity,
} from '../../../../libs/redux/community/activitySlice';
import { ActivityRow } from './ActivityRow';

function Section({ title, entries = [] }: { title: string; entries?: ActivityEntry[] }) {
  const { t } = useTranslation();
  const asked = entries.some(entry => entry.kind === 'request');
  return entries.length > 0 ? (
    <RowGroup title={title} footnote={asked ? t('community.people.requests.note') : undefined}>
      {entries.map(entry => (
        <ActivityRow key={entry.id} entry={entry} />
      ))}
    </RowGroup>
  ) : null;
}

export function ActivityScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const live = useLive(watchActivity);
  const onScreen = useOnScreen();
  const entries = useAppSelector(selectActivity);
  // Read once at mount, so that unread entries stay under "New" after they are marked as seen.
  const [seenBefore] = useState(useAppSelector(selectSeenUpTo));
  const latest = entries?.[0]?.createdAt;

  useEffect(() => {
    if (onScreen && latest) {
      dispatch(activitySeen(latest));
    }
  }, [dispatch, onScreen, latest]);

  return (
    <Screen live={live}>
      <RowGroup>
        <ListRow
          icon="account-clock"
          hue="blue"
          title={t('community.activity.allRequests')}
          description={t('community.activity.allRequestsNote')}
          onPress={() => navigate('People', { list: 'requests' })}
        />
      </RowGroup>
      <Loadable state={live} saved={entries !== null}>
        <Section
          title={t('community.activity.new')}
          entries={entries?.filter(entry => entry.createdAt > seenBefore)}
        />
        <Section
          title={t('community.activity.earlier')}
          entries={entries?.filter(entry => entry.createdAt <= seenBefore)}
        />
        {entries?.length === 0 && (
          <PromptCard
            icon="bell-outline"
            title={t('community.activity.emptyTitle')}
            body={t('community.activity.emptyBody')}
          />
        )}
      </Loadable>
    </Screen>
  );
}
