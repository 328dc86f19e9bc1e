import { useTranslation } from 'react-i18next';
import { Button, Loadable, Screen, SkeletonCard } from '../../../../libs/components';
import { useSession } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import type { LiveQuery } from '../../../../libs/redux/store';

// The session is already listening for the member, whose arrival replaces this screen.
const waitForSession: LiveQuery = () => () => () => {};

/** After a first sign-in on this phone, when nothing is saved yet. */
export function ArrivingScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const live = useLive(waitForSession);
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
