import { route, type ParamsOf } from '../../../libs/core/route';
import { AboutScreen } from './about/AboutScreen';
import { PrivacyScreen, TermsScreen } from './about/LegalScreens';
import { ExportScreen } from './export/ExportScreen';
import { DeleteAccountScreen } from './settings/DeleteAccountScreen';
import { EmailScreen } from './settings/EmailScreen';
import { PasswordScreen } from './settings/PasswordScreen';
import { ResetPasswordScreen } from './signIn/ResetPasswordScreen';
import { SignInScreen } from './signIn/SignInScreen';
import { SignUpScreen } from './signIn/SignUpScreen';
import { WelcomeScreen } from './signIn/WelcomeScreen';

const legalRoutes = {
  Privacy: route(() => PrivacyScreen, { title: 'legal.privacy.title', modal: true }),
  Terms: route(() => TermsScreen, { title: 'legal.terms.title', modal: true }),
};

export const routes = {
  About: route(() => AboutScreen, { title: 'settings.about.title' }),
  Export: route(() => ExportScreen, { title: 'settings.export.title' }),
  AccountEmail: route(() => EmailScreen, { title: 'account.emailPage.title' }),
  AccountPassword: route(() => PasswordScreen, { title: 'account.passwordPage.title' }),
  DeleteAccount: route(() => DeleteAccountScreen, { title: 'settings.deletion.title' }),
  ...legalRoutes,
};

export const signedOutRoutes = {
  Welcome: route(() => WelcomeScreen),
  SignUp: route(() => SignUpScreen, { title: 'account.signUp' }),
  SignIn: route(() => SignInScreen, { title: 'account.signIn' }),
  ResetPassword: route(() => ResetPasswordScreen, { title: 'account.reset.title' }),
  ...legalRoutes,
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes & typeof signedOutRoutes> {}
}
