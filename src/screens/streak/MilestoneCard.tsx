import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../../libs/common/metrics';
import { FLAME_COLORS, withOpacity } from '../../../libs/common/palette';
import { AppText, Button, Card, Column, Flame, InlineError, Row } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { useAttempt } from '../../../libs/core/useAttempt';
import { formatList } from '../../../libs/localization/formats';
import { milestonesClosed, selectMilestones } from '../../../libs/redux/streak/rewardSlice';

/** What it shares is the count alone: no name, tradition, date or rest day. */
export function MilestoneCard() {
  const { t } = useTranslation();
  const { share } = useServices();
  const dispatch = useAppDispatch();
  const milestones = useAppSelector(selectMilestones);
  const wordsOf = (part: 'body' | 'shared') =>
    formatList(
      milestones.map(({ kind, days }) => t(`today.milestone.${kind}.${part}`, { count: days })),
      'space',
    );
  const sharing = useAttempt(() => share.shareText(wordsOf('shared')));
  if (milestones.length === 0) {
    return null;
  }
  return (
    <Card tile role="status">
      <Row gap="md">
        <View style={styles.badge}>
          <Flame size={30} />
        </View>
        <Column fill>
          <AppText variant="heading" role="heading">
            {t('today.milestone.title')}
          </AppText>
          <AppText tone="muted">{wordsOf('body')}</AppText>
        </Column>
      </Row>
      <InlineError message={sharing.error} />
      <Row wrap>
        <Button
          compact
          kind="secondary"
          icon="share-variant-outline"
          label={t('today.milestone.share')}
          accessibilityLabel={t('today.milestone.shareLabel')}
          onPress={sharing.run}
        />
        <Button
          compact
          kind="quiet"
          label={t('common.close')}
          accessibilityLabel={t('today.milestone.closeLabel')}
          onPress={() => dispatch(milestonesClosed())}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: withOpacity(FLAME_COLORS.base, 0.14),
  },
});
