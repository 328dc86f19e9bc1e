import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../libs/common/metrics';
import { AppText, Card, Column, Icon, PendingNote, Row } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import type { PrayerRequest } from '../../../libs/domain/requests/request';
import { formatList } from '../../../libs/localization/formats';
import { selectGroup, selectGroupIds } from '../../../libs/redux/groups/selectors';
import { selectRequestPending } from '../../../libs/redux/requests/list';
import { OwnRequestMenu } from '../shared/requests/OwnRequestMenu';
import { RequestWords } from '../shared/requests/RequestWords';

export function OwnRequestCard({ request }: { request: PrayerRequest }) {
  const { t } = useTranslation();
  const { id, prayerCount, takenDown, removedFrom } = request;
  const sharedWith = useAppSelector(selectGroupIds).filter(groupId =>
    request.groupIds.includes(groupId),
  );
  const name = useAppSelector(state => selectGroup(state, sharedWith[0] ?? '')?.name);
  const pending = useAppSelector(state => selectRequestPending(state, id));
  const count = sharedWith.length;
  const audience =
    count === 1 && name ? t('requests.sharedWith', { name }) : t('requests.sharedCount', { count });
  const details = [
    count > 0 ? audience : t('requests.private'),
    prayerCount > 0 && t('requests.prayers', { count: prayerCount }),
  ];
  return (
    <Card tile style={styles.card}>
      <RequestWords request={request} />
      {(takenDown || removedFrom.length > 0) && (
        <AppText variant="caption" tone="warning">
          {t(takenDown ? 'requests.takenDown' : 'requests.removed')}
        </AppText>
      )}
      <Row gap="xs">
        <Icon name={count > 0 ? 'account-group-outline' : 'lock-outline'} size={16} tone="muted" />
        <Column fill>
          <AppText variant="caption" tone="muted">
            {formatList(details, 'dot')}
          </AppText>
        </Column>
        <View style={styles.menu}>
          <OwnRequestMenu key={id} request={request} shared={count > 0} />
        </View>
      </Row>
      {pending && <PendingNote />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.md, gap: space.md },
  menu: { marginVertical: -space.md, marginEnd: -space.sm },
});
