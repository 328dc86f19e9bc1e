import { useTranslation } from 'react-i18next';
import { Button, Loadable, Screen, SkeletonCard } from '../../../../libs/components';
import { useSession } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import { watchMember } from '../../../../libs/redux/member';

/** Shown after sign-in until the member record loads, when the phone has no cached copy. */
export function AccountLoadingScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const live = useLive(watchMember);
  return (
    <Screen wash>
      <Loadable
        state={live}
        saved={false}
        skeleton={
          <>
            <SkeletonCard lines={5} />
            <SkeletonCard lines={8} />
          </>
        }
      />
      {live.status !== 'loading' && (
        <Button label={t('account.signOut')} onPress={session.signOut} />
      )}
    </Screen>
  );
}
