import { Provider } from 'react-redux';
import { ScreenFooterContext } from '../../libs/components';
import { route } from '../../libs/core/route';
import { SessionContext, useAppSelector } from '../../libs/core/store';
import { selectMembership } from '../../libs/redux/member/selectors';
import { AccountLoadingScreen } from '../screens/account/launch/AccountLoadingScreen';
import { LaunchScreen } from '../screens/account/launch/LaunchScreen';
import { OnboardingScreen } from '../screens/account/onboarding/OnboardingScreen';
import { signedOutRoutes } from '../screens/account/routes';
import { useInvitationLinks } from './invitations';
import { MemberTabs } from './MemberTabs';
import { Navigator } from './Navigator';
import { Notices } from './Notices';
import { modalRoutes } from './routes';
import { useAccount } from './useAccount';

const ROUTES_BY_MEMBERSHIP = {
  unknown: { AccountLoading: route(() => AccountLoadingScreen) },
  newcomer: { Onboarding: route(() => OnboardingScreen) },
  member: { Tabs: route(() => MemberTabs), ...modalRoutes },
};

const NOTICES = <Notices />;

function SignedIn() {
  const membership = useAppSelector(selectMembership);
  return (
    <ScreenFooterContext value={NOTICES}>
      <Navigator key={membership} routes={ROUTES_BY_MEMBERSHIP[membership]} />
    </ScreenFooterContext>
  );
}

/** The whole tree is keyed by account, so nothing on screen survives a switch. */
export function AccountGate() {
  const session = useAccount();
  useInvitationLinks();
  if (session === 'opening') {
    return <LaunchScreen />;
  }
  if (session === 'signedOut') {
    return <Navigator routes={signedOutRoutes} />;
  }
  return (
    <SessionContext key={session.account.uid} value={session}>
      <Provider store={session.store}>
        <SignedIn />
      </Provider>
    </SessionContext>
  );
}
