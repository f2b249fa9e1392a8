import { zodResolver } from '@hookform/resolvers/zod';
import { signUpSchema } from '@scuba-social/core/accounts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, Column, FormTextField, useSubmit } from '../../../ui/index.ts';
import { EMAIL_FIELD, NEW_PASSWORD_FIELD } from './field-presets.ts';
import { signUp } from './requests.ts';
import { TermsNotice } from './terms-notice.tsx';
import { WelcomeFrame } from './welcome-frame.tsx';

export function SignUpScreen(): ReactNode {
  const navigator = useNavigator();
  const form = useForm({ resolver: zodResolver(signUpSchema), defaultValues: { email: '', password: '' } });
  const { submit, busy, failure } = useSubmit(form, signUp);
  return (
    <WelcomeFrame title="Create an account" intro="Your log is private until you choose to share a dive.">
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField control={form.control} name="password" {...NEW_PASSWORD_FIELD} onSubmitEditing={submit} />
      {failure}
      <Column gap="xs">
        <Button label="Create account" variant="primary" loading={busy} onPress={submit} />
        <Button label="Use my phone number instead" variant="ghost" onPress={() => navigator.replace('PhoneSignIn')} />
      </Column>
      <TermsNotice />
    </WelcomeFrame>
  );
}
