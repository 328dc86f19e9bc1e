import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { useDeviceDispatch } from '../../libs/core/deviceStore';
import { useServices } from '../../libs/core/services';
import { SessionContext, useAppSelector } from '../../libs/core/store';
import { emailForgotten } from '../../libs/redux/device/emailsSlice';
import { selectMembership } from '../../libs/redux/practice/member';
import { followAccounts, type SessionState } from '../../libs/redux/session/followAccounts';
import { ArrivingScreen } from '../screens/Launch/ArrivingScreen';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { MemberTabs } from './MemberTabs';
import { Navigator } from './Navigator';
import { Notices } from './Notices';
import { route } from './route';
import { modalRoutes } from './routes';
import { entranceRoutes } from './routes/entrance';

const ROUTES_BY_MEMBERSHIP = {
  unknown: { Arriving: route(ArrivingScreen) },
  newcomer: { Onboarding: route(OnboardingScreen) },
  member: { Tabs: route(MemberTabs), ...modalRoutes },
};

function SignedIn() {
  const membership = useAppSelector(selectMembership);
  return (
    <>
      <Navigator key={membership} routes={ROUTES_BY_MEMBERSHIP[membership]} />
      <Notices />
    </>
  );
}

/** The whole tree is keyed by account, so nothing on screen survives a switch. */
export function AccountGate() {
  const services = useServices();
  const [session, setSession] = useState<SessionState>('opening');
  const dispatch = useDeviceDispatch();
  useEffect(
    () => followAccounts(services, setSession, deleted => dispatch(emailForgotten(deleted.email))),
    [services, dispatch],
  );

  if (session === 'opening') {
    return <LaunchScreen />;
  }
  if (session === 'signedOut') {
    return <Navigator routes={entranceRoutes} />;
  }
  return (
    <SessionContext key={session.account.uid} value={session}>
      <Provider store={session.store}>
        <SignedIn />
      </Provider>
    </SessionContext>
  );
}
