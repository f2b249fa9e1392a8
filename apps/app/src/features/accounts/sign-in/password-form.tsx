import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@scuba-social/core/accounts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, Column, FormTextField, useSubmit } from '../../../ui/index.ts';
import { EMAIL_FIELD, PASSWORD_FIELD } from './field-presets.ts';
import { signIn } from './requests.ts';

/** `knownEmail` fixes the account, for signing in again. */
export function PasswordForm({ knownEmail }: { knownEmail?: string }): ReactNode {
  const navigator = useNavigator();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: knownEmail ?? '', password: '' },
  });
  const { submit, busy, failure } = useSubmit(form, signIn);
  return (
    <Column gap="lg">
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD}
        readOnly={knownEmail !== undefined}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField control={form.control} name="password" {...PASSWORD_FIELD} onSubmitEditing={submit} />
      {failure}
      <Column gap="xs">
        <Button label="Sign in" variant="primary" loading={busy} onPress={submit} />
        <Button label="Forgot your password?" variant="ghost" compact {...navigator.link('ForgotPassword')} />
      </Column>
    </Column>
  );
}
