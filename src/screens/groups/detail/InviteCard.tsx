import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, Column, InlineError, Row } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAttempt } from '../../../../libs/core/useAttempt';
import type { Group } from '../../../../libs/domain/groups/group';
import { formatInviteCode } from '../../../../libs/domain/groups/inviteCode';
import { formatLabeled, formatList } from '../../../../libs/localization/formats';

export function InviteCard({ group: { name, inviteCode } }: { group: Group }) {
  const { t } = useTranslation();
  const { share } = useServices();
  const code = formatInviteCode(inviteCode);
  const invite = useAttempt(() => share.shareText(t('groups.invite.message', { name, code })));
  const spelledOut = formatList(Array.from(inviteCode), 'space');
  return (
    <Card tile>
      <Row wrap style={styles.row}>
        <Column
          accessible
          role="group"
          aria-label={formatLabeled(t('groups.invite.code'), spelledOut)}
        >
          <AppText variant="caption" tone="muted">
            {t('groups.invite.code')}
          </AppText>
          <AppText variant="prompt" selectable style={styles.code}>
            {code}
          </AppText>
        </Column>
        <Button
          compact
          kind="secondary"
          icon="share-variant"
          label={t('groups.invite.share')}
          accessibilityLabel={t('groups.invite.shareSpoken')}
          onPress={invite.run}
        />
      </Row>
      <InlineError message={invite.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  code: { letterSpacing: 1 },
});
