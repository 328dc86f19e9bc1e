import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Column,
  HeroCard,
  InlineError,
  Loadable,
  PromptCard,
  Screen,
} from '../../../../libs/components';
import { useDeviceDispatch } from '../../../../libs/core/deviceStore';
import { showInTab } from '../../../../libs/core/showInTab';
import { useLiveResult } from '../../../../libs/core/useLive';
import type { InvitationPreview } from '../../../../libs/domain/groups/endpoints';
import { errorText } from '../../../../libs/localization';
import { isRefusal } from '../../../../libs/ports/errors';
import { invitationAnswered } from '../../../../libs/redux/device/invitationSlice';
import { groupsApi } from '../../../../libs/redux/groups/groupsApi';
import { joinGroup } from '../../../../libs/redux/groups/membership';
import { JOIN_REFUSALS, useCreateOrJoinGroup } from '../useCreateOrJoinGroup';
import { WhatMembersSee } from '../WhatMembersSee';

const showGroup = (groupId: string) => showInTab('Community', 'GroupDetail', { groupId });

function Question({ code, preview }: { code: string; preview: InvitationPreview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const join = useCreateOrJoinGroup(showGroup);
  const { name, ownerName, memberCount, joinedId } = preview;
  return (
    <>
      <HeroCard>
        <Column gap="xs">
          <AppText variant="label" tone="onAccent">
            {t(joinedId ? 'groups.invitation.already' : 'groups.invitation.lead')}
          </AppText>
          <AppText variant="title" tone="onAccent" role="heading">
            {name}
          </AppText>
          <AppText tone="onAccent">
            {t('groups.invitation.about', { owner: ownerName, count: memberCount })}
          </AppText>
        </Column>
      </HeroCard>
      {joinedId ? (
        <Button
          label={t('groups.invitation.open')}
          onPress={() => navigation.dispatch(showGroup(joinedId))}
        />
      ) : (
        <>
          <WhatMembersSee />
          <Column gap="sm">
            <InlineError message={join.error} />
            <Button
              label={t('groups.join.submit')}
              onPress={() => join.run(joinGroup(code))}
              busy={join.busy}
            />
            <Button
              kind="quiet"
              label={t('groups.invitation.decline')}
              onPress={navigation.goBack}
            />
          </Column>
        </>
      )}
    </>
  );
}

/** A link never joins a group by itself. It leads here, where the member is asked. */
export function InvitationScreen({ route }: StaticScreenProps<{ code: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDeviceDispatch();
  const { code } = route.params;
  const invitation = groupsApi.useInvitationQuery(code);
  const live = useLiveResult(invitation, code);
  const { currentData: preview, error } = invitation;
  const wasShown = !!preview || isRefusal(error);

  // Closing an invitation that never loaded is no answer to it.
  useEffect(() => {
    if (wasShown) {
      return navigation.addListener('beforeRemove', () => dispatch(invitationAnswered()));
    }
  }, [wasShown, navigation, dispatch]);

  return (
    <Screen>
      {isRefusal(error) ? (
        <PromptCard
          icon="email-alert-outline"
          title={t('groups.invitation.failedTitle')}
          body={t(errorText(error, JOIN_REFUSALS))}
        >
          <Button
            kind="secondary"
            label={t('groups.join.title')}
            onPress={() => navigation.dispatch(showInTab('Community', 'JoinGroup'))}
          />
        </PromptCard>
      ) : (
        <Loadable state={live} saved={!!preview}>
          {preview && <Question key={code} code={code} preview={preview} />}
        </Loadable>
      )}
    </Screen>
  );
}
