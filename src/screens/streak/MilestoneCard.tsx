import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FLAME_COLORS, withOpacity } from '../../../libs/common/palette';
import { AppText, Button, Card, Column, Icon, InlineError, Row } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppDispatch } from '../../../libs/core/store';
import { useAttempt } from '../../../libs/core/useAttempt';
import { useDeferredSelector } from '../../../libs/core/useDeferredSelector';
import { formatList } from '../../../libs/localization/formats';
import { milestonesClosed, selectMilestones } from '../../../libs/redux/streak/rewardSlice';

const SPARK = <Icon name="star-four-points" size={16} color={FLAME_COLORS.tip} />;

/** What it shares is the count alone: no name, tradition, date or rest day. */
export function MilestoneCard() {
  const { t } = useTranslation();
  const { share } = useServices();
  const dispatch = useAppDispatch();
  const milestones = useDeferredSelector(selectMilestones);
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
    <Card tile role="status" style={styles.card}>
      <Column gap="xs" centered>
        <Row>
          {SPARK}
          <AppText variant="prompt" tone="warning" role="heading">
            {t('today.milestone.title')}
          </AppText>
          {SPARK}
        </Row>
        <AppText centered>{wordsOf('body')}</AppText>
      </Column>
      <InlineError message={sharing.error} />
      <Row wrap centered>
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
  card: { borderWidth: 1, borderColor: withOpacity(FLAME_COLORS.tip, 0.7) },
});
