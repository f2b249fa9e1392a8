export { EditProfileScreen } from './profile/edit-profile-screen.tsx';
export { OnboardingScreen } from './profile/onboarding-screen.tsx';
export { ProfileScreen } from './profile/profile-screen.tsx';
export { DeleteAccountScreen } from './settings/delete-account-screen.tsx';
export { SettingsScreen } from './settings/settings-screen.tsx';
export { ConfirmEmailScreen } from './sign-in/confirm-email-screen.tsx';
export { ForgotPasswordScreen, ResetPasswordScreen } from './sign-in/password-reset-screens.tsx';
export { PhoneSignInScreen, SignInAgainScreen, SignInScreen } from './sign-in/sign-in-screens.tsx';
export { SignUpScreen } from './sign-in/sign-up-screen.tsx';
