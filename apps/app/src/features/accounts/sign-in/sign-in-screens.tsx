import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useEffect } from 'react';
import { useIsFocused, useNavigator } from '../../../navigation/index.ts';
import { useMe, useSession } from '../../../session/index.ts';
import { Button, Column, Divider } from '../../../ui/index.ts';
import { DemoAccounts } from './demo-accounts.tsx';
import { PasswordForm } from './password-form.tsx';
import { PhoneForm } from './phone-form.tsx';
import { TermsNotice } from './terms-notice.tsx';
import { WelcomeFrame } from './welcome-frame.tsx';

export function SignInScreen(): ReactNode {
  const navigator = useNavigator();
  return (
    <WelcomeFrame title="Sign in" first>
      <DemoAccounts />
      <PasswordForm />
      <Divider />
      <Column gap="sm">
        <Button label="Create an account" {...navigator.link('SignUp')} />
        <Button label="Continue with phone" icon={Smartphone} {...navigator.link('PhoneSignIn')} />
        <Button label="Browse dive sites" variant="ghost" {...navigator.link('Sites')} />
        <Button label="Find trips and courses" variant="ghost" {...navigator.link('Offerings')} />
        <Button label="Jobs in diving" variant="ghost" {...navigator.link('Jobs')} />
      </Column>
    </WelcomeFrame>
  );
}

export function PhoneSignInScreen(): ReactNode {
  return (
    <WelcomeFrame title="Continue with phone">
      <PhoneForm />
      <TermsNotice />
    </WelcomeFrame>
  );
}

export function SignInAgainScreen(): ReactNode {
  const { email, phone } = useMe();
  const expired = useSession((session) => session.expired);
  const focused = useIsFocused();
  const navigator = useNavigator();

  useEffect(() => {
    if (focused && !expired) navigator.goBack();
  }, [expired, focused, navigator]);

  return (
    <WelcomeFrame title="Sign in again" intro="Whatever you logged in the meantime syncs once you have.">
      {email ? <PasswordForm knownEmail={email} /> : <PhoneForm knownPhone={phone ?? undefined} />}
    </WelcomeFrame>
  );
}
