import { PrivacyScreen, TermsScreen } from '../../screens/Legal/LegalScreens';
import { ResetPasswordScreen } from '../../screens/SignIn/ResetPasswordScreen';
import { SignInScreen } from '../../screens/SignIn/SignInScreen';
import { SignUpScreen } from '../../screens/SignIn/SignUpScreen';
import { WelcomeScreen } from '../../screens/Welcome/WelcomeScreen';
import { route } from '../route';

export const legalRoutes = {
  Privacy: route(PrivacyScreen, { title: 'legal.privacy.title', modal: true }),
  Terms: route(TermsScreen, { title: 'legal.terms.title', modal: true }),
};

export const entranceRoutes = {
  Welcome: route(WelcomeScreen),
  SignUp: route(SignUpScreen, { title: 'account.signUp' }),
  SignIn: route(SignInScreen, { title: 'account.signIn' }),
  ResetPassword: route(ResetPasswordScreen, { title: 'account.reset.title' }),
  ...legalRoutes,
};
