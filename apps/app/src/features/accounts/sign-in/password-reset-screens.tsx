import { zodResolver } from '@hookform/resolvers/zod';
import { forgotPasswordSchema, resetPasswordSchema } from '@scuba-social/core/accounts';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { Button, EmptyState, FormTextField, toast, useSubmit } from '../../../ui/index.ts';
import { EMAIL_FIELD, NEW_PASSWORD_FIELD } from './field-presets.ts';
import { resetPassword } from './requests.ts';
import { WelcomeFrame } from './welcome-frame.tsx';

export function ForgotPasswordScreen(): ReactNode {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useForm({ resolver: zodResolver(forgotPasswordSchema), defaultValues: { email: '' } });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await api.POST('/api/auth/forgot-password', { body });
    setSentTo(body.email);
  });

  if (sentTo) {
    return (
      <WelcomeFrame title="Reset your password">
        <EmptyState
          icon={MailCheck}
          title="Check your e-mail"
          message={`If ${sentTo} has an account, a link is on its way. It works for an hour.`}
        >
          <Button label="Try again" onPress={() => setSentTo(null)} />
        </EmptyState>
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame title="Reset your password" intro="We'll e-mail you a link to choose a new one.">
      <FormTextField control={form.control} name="email" {...EMAIL_FIELD} autoFocus onSubmitEditing={submit} />
      {failure}
      <Button label="Send link" variant="primary" loading={busy} onPress={submit} />
    </WelcomeFrame>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const { token } = useParams('ResetPassword');
  const navigator = useNavigator();
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema.pick({ password: true })),
    defaultValues: { password: '' },
  });
  const { submit, busy, failure } = useSubmit(form, async ({ password }) => {
    await resetPassword(token, password);
    toast('Password changed.');
    navigator.openPath('/');
  });
  return (
    <WelcomeFrame title="Choose a new password" intro="Your other devices will ask for it, and keep their dives.">
      <FormTextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_FIELD}
        label="New password"
        onSubmitEditing={submit}
      />
      {failure}
      <Button label="Save and sign in" variant="primary" loading={busy} onPress={submit} />
      {failure && (
        <Button label="Ask for a new link" variant="ghost" onPress={() => navigator.replace('ForgotPassword')} />
      )}
    </WelcomeFrame>
  );
}
