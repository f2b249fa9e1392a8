import { zodResolver } from '@hookform/resolvers/zod';
import { PHONE_CODE, phoneCodeRequestSchema, phoneSignInSchema } from '@scuba-social/core/accounts';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Banner, Button, Column, errorMessage, FormTextField, Text, toast, useSubmit } from '../../../ui/index.ts';
import { sendPhoneCode, signInWithCode } from './requests.ts';

interface NumberStepProps {
  phone: string;
  fixed: boolean;
  onSent(phone: string): void;
}

function NumberStep({ phone, fixed, onSent }: NumberStepProps): ReactNode {
  const form = useForm({ resolver: zodResolver(phoneCodeRequestSchema), defaultValues: { phone } });
  const { submit, busy, failure } = useSubmit(form, async (values) => onSent(await sendPhoneCode(values.phone)));
  return (
    <Column gap="lg">
      {!fixed && <Text color="muted">No password needed. A new number gets a new account.</Text>}
      <FormTextField
        control={form.control}
        name="phone"
        label="Mobile number"
        hint="Start with + and your country code."
        inputMode="tel"
        autoComplete="tel"
        autoFocus={!fixed}
        readOnly={fixed}
        onSubmitEditing={submit}
      />
      {failure}
      <Button label="Text me a code" variant="primary" loading={busy} onPress={submit} />
    </Column>
  );
}

function ResendButton({ phone }: { phone: string }): ReactNode {
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const waitS = Math.min(PHONE_CODE.resendAfterS, PHONE_CODE.resendAfterS - Math.floor((now - sentAt) / 1000));
  const resend = useMutation({
    mutationFn: () => sendPhoneCode(phone),
    networkMode: 'always',
    onSuccess() {
      setSentAt(Date.now());
      toast('A new code is on its way.');
    },
  });

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      {resend.error && <Banner tone="danger" message={errorMessage(resend.error)} />}
      <Button
        label={waitS > 0 ? `Send a new code in ${waitS} s` : 'Send a new code'}
        variant="ghost"
        disabled={waitS > 0}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </>
  );
}

function CodeStep({ phone, onChangeNumber }: { phone: string; onChangeNumber?: () => void }): ReactNode {
  const form = useForm({ resolver: zodResolver(phoneSignInSchema), defaultValues: { phone, code: '' } });
  const { submit, busy, failure } = useSubmit(form, signInWithCode);
  const code = useWatch({ control: form.control, name: 'code' });

  useEffect(() => {
    if (phoneSignInSchema.shape.code.safeParse(code).success) submit();
  }, [code]);

  return (
    <Column gap="lg">
      <Text>
        We texted a code to <Text variant="strong">{phone}</Text>. It works for {PHONE_CODE.lifeMin} minutes.
      </Text>
      <FormTextField
        control={form.control}
        name="code"
        label={`${PHONE_CODE.digits}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      {failure}
      <Column gap="xs">
        <Button label="Continue" variant="primary" loading={busy} onPress={submit} />
        <ResendButton phone={phone} />
        {onChangeNumber && <Button label="Use another number" variant="ghost" onPress={onChangeNumber} />}
      </Column>
    </Column>
  );
}

/** `knownPhone` fixes the account, for signing in again. */
export function PhoneForm({ knownPhone }: { knownPhone?: string }): ReactNode {
  const [{ phone, sent }, setStep] = useState({ phone: knownPhone ?? '', sent: false });
  const fixed = knownPhone !== undefined;
  if (sent)
    return <CodeStep phone={phone} onChangeNumber={fixed ? undefined : () => setStep({ phone, sent: false })} />;
  return <NumberStep phone={phone} fixed={fixed} onSent={(sentTo) => setStep({ phone: sentTo, sent: true })} />;
}
