import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { space } from '../../../../libs/common/metrics';
import {
  AppText,
  Avatar,
  Button,
  Card,
  Column,
  PendingNote,
  Row,
} from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppDispatch, useAppSelector, useSession } from '../../../../libs/core/store';
import type { Group } from '../../../../libs/domain/groups/group';
import { isNewTo, type GroupRequest } from '../../../../libs/domain/requests/page';
import { removeGroupRequest } from '../../../../libs/redux/groups/membership';
import { selectRequestPending } from '../../../../libs/redux/requests/list';
import { prayFor, selectPrayers } from '../../../../libs/redux/requests/praying';
import { sendRequestReport } from '../../../../libs/redux/requests/reporting';
import { OwnRequestMenu } from '../../shared/requests/OwnRequestMenu';
import { RequestWords } from '../../shared/requests/RequestWords';
import { useTimeAgo } from '../../shared/useTimeAgo';
import { ModerationMenu } from '../ModerationMenu';
import { NewPill } from '../NewPill';

function Prayers({ request, name, own }: { request: GroupRequest; name: string; own: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { count, prayedToday, pending } = useAppSelector(
    state => selectPrayers(state, request),
    shallowEqual,
  );
  const unsent = useAppSelector(state => selectRequestPending(state, request.id));
  const label = prayedToday ? 'prayed' : 'pray';
  return (
    <Row wrap gap="md">
      {!own && request.answer === null && (
        <Button
          compact
          kind={prayedToday ? 'secondary' : 'primary'}
          icon={prayedToday ? 'check' : 'hand-heart'}
          label={t(`requests.${label}`)}
          accessibilityLabel={t(`requests.${label}Spoken`, { name })}
          onPress={() => {
            if (!prayedToday) {
              haptics.tick();
              dispatch(prayFor(request.id));
            }
          }}
        />
      )}
      {count > 0 && (
        <AppText variant="caption" tone="muted">
          {t('requests.prayers', { count })}
        </AppText>
      )}
      {(pending || unsent) && <PendingNote />}
    </Row>
  );
}

interface Props {
  request: GroupRequest;
  group: Group;
  seenUpTo: number;
}

/** The menus are keyed, so that one left open never passes to the next request that reuses the row. */
export function RequestCard({ request, group, seenUpTo }: Props) {
  const { t } = useTranslation();
  const timeAgo = useTimeAgo();
  const { uid } = useSession().account;
  const { id, authorId, postedAt } = request;
  const name = group.roster[authorId]?.displayName ?? '';
  const own = authorId === uid;
  return (
    <Card tile style={styles.card}>
      <Row style={styles.heading}>
        <Avatar name={name} />
        <Column fill style={styles.author}>
          <AppText variant="row">{name}</AppText>
          <Row wrap gap="xs">
            <AppText variant="caption" tone="muted">
              {timeAgo(postedAt)}
            </AppText>
            {isNewTo(uid, seenUpTo, request) && <NewPill label={t('requests.new')} />}
          </Row>
        </Column>
        {own ? (
          <OwnRequestMenu key={id} request={request} shared />
        ) : (
          <ModerationMenu
            key={id}
            title={t('requests.menu.other', { name })}
            group={group}
            person={{ uid: authorId, displayName: name }}
            removal={{
              title: t('requests.remove.title'),
              body: t('requests.remove.body', { name }),
              action: removeGroupRequest(group.id, id),
            }}
            report={{
              title: t('requests.report'),
              actionFor: reason => sendRequestReport(id, reason),
            }}
          />
        )}
      </Row>
      <RequestWords request={request} />
      <Prayers request={request} name={name} own={own} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.md, gap: space.md },
  heading: { marginEnd: -space.sm },
  author: { alignItems: 'flex-start', paddingStart: space.xs },
});
