import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Column,
  InlineError,
  Loadable,
  Screen,
} from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppDispatch } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import type { Group } from '../../../../libs/domain/groups/group';
import { invitationLink } from '../../../../libs/domain/groups/invitation';
import { formatInviteCode } from '../../../../libs/domain/groups/inviteCode';
import { formatLabeled, formatList } from '../../../../libs/localization/formats';
import { withSystemSheet } from '../../../../libs/redux/lock/unlocking';
import { GroupLoader } from '../GroupLoader';
import { QrCode } from './QrCode';

const STORES = ['appStore', 'playStore'] as const;

function InviteCard({ group: { name, inviteCode } }: { group: Group }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { share, invitationAddresses: addresses } = useServices();
  const code = formatInviteCode(inviteCode);
  const link = invitationLink(inviteCode, addresses.site);
  const message = [
    t('groups.invite.message', { name, code, link }),
    ...STORES.filter(store => addresses[store]).map(store =>
      t(`groups.invite.${store}`, { link: addresses[store] }),
    ),
  ].join('\n');
  const invite = useAttempt(() => dispatch(withSystemSheet(() => share.shareText(message))));
  const spelledOut = formatList(Array.from(inviteCode), 'space');
  return (
    <Card>
      <Column gap="sm" centered>
        <AppText variant="prompt" role="heading" centered>
          {name}
        </AppText>
        <QrCode text={link} label={t('groups.invite.qr')} />
        <Column
          centered
          accessible
          role="group"
          aria-label={formatLabeled(t('groups.invite.code'), spelledOut)}
        >
          <AppText variant="caption" tone="muted">
            {t('groups.invite.code')}
          </AppText>
          <AppText variant="title" selectable style={styles.code}>
            {code}
          </AppText>
        </Column>
      </Column>
      <InlineError message={invite.error} />
      <Button icon="share-variant" label={t('groups.invite.share')} onPress={invite.run} />
      <AppText variant="caption" tone="muted" centered>
        {t('groups.invite.scan')}
      </AppText>
    </Card>
  );
}

export function InviteScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group, live) => (
        <Screen live={live}>
          <Loadable state={live} saved>
            <InviteCard group={group} />
          </Loadable>
        </Screen>
      )}
    </GroupLoader>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 1 } });
