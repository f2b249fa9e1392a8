import CircleUser from 'lucide-react-native/icons/circle-user';
import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    SignIn: undefined;
    SignUp: undefined;
    PhoneSignIn: undefined;
    ForgotPassword: undefined;
    ResetPassword: { token?: string };
    ConfirmEmail: { token?: string };
    SignInAgain: undefined;
    Onboarding: undefined;
    Profile: undefined;
    EditProfile: undefined;
    Settings: undefined;
    DeleteAccount: undefined;
  }
}

export const accountRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    SignIn: { path: 'sign-in', access: 'signedOut' },
    SignUp: { path: 'sign-up', access: 'signedOut' },
    PhoneSignIn: { path: 'sign-in/phone', access: 'signedOut' },
    ForgotPassword: { path: 'forgot-password', access: 'anyone' },
    ResetPassword: { path: 'reset-password', access: 'anyone' },
    ConfirmEmail: { path: 'confirm-email', access: 'anyone' },
    SignInAgain: { path: 'sign-in/again' },
    Onboarding: { path: 'welcome', access: 'onboarding' },
    Profile: { path: 'profile', tab: { label: 'Profile', icon: CircleUser } },
    EditProfile: { path: 'profile/edit', parent: 'Profile' },
    Settings: { path: 'settings', parent: 'Profile' },
    DeleteAccount: { path: 'settings/delete-account', parent: 'Settings' },
  },
});
