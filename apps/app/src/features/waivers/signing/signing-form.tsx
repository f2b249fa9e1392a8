import { zodResolver } from '@hookform/resolvers/zod';
import {
  ADULT_AGE,
  isMinorOn,
  type SignatureInput,
  type SigningRequest,
  signatureInputSchema,
  type WaiverForm,
} from '@scuba-social/core/waivers';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useLeaveGuard } from '../../../navigation/index.ts';
import {
  Banner,
  Button,
  Card,
  Column,
  FormCheckboxRow,
  FormDateField,
  FormSegmentedControl,
  FormTextField,
  Screen,
  Section,
  Text,
  useSubmit,
} from '../../../ui/index.ts';
import { describeTrip } from '../wording.ts';

const ANSWERS = [
  { value: 'no', label: 'No' },
  { value: 'yes', label: 'Yes' },
];

const typedSchema = signatureInputSchema.extend({
  answers: z.array(z.enum(['no', 'yes'], 'Answer yes or no.').transform((answer) => answer === 'yes')),
});

interface SigningFormProps {
  request: SigningRequest;
  waiver: WaiverForm;
  sign: (input: SignatureInput) => Promise<unknown>;
}

export function SigningForm({ request, waiver, sign }: SigningFormProps): ReactNode {
  const { participantName: name, shopName, today } = request;
  const form = useForm({
    resolver: zodResolver(typedSchema),
    defaultValues: {
      formId: waiver.id,
      birthDate: '',
      // No answer is chosen for anyone.
      answers: waiver.questions.map(() => undefined),
      emergencyContact: { name: '', phone: '' },
      signedName: '',
      guardianRelation: '',
      agrees: false,
    },
  });
  const { control, formState } = form;
  const { submit, busy, failure } = useSubmit(form, sign);
  useLeaveGuard(formState.isDirty);
  const [birthDate, answers] = useWatch({ control, name: ['birthDate', 'answers'] });
  const isMinor = birthDate !== '' && isMinorOn(birthDate, today);
  const questions = waiver.questions.map((text, index) => ({ text, field: `answers.${index}` as const }));
  const hero = (
    <Column gap="xs">
      <Text variant="display">{name}</Text>
      <Text color="muted">{describeTrip(request)}</Text>
    </Column>
  );

  return (
    <Screen title={shopName} hero={hero}>
      <Section title={waiver.title}>
        <Card>
          <Text selectable>{waiver.text}</Text>
        </Card>
      </Section>
      {questions.length > 0 && (
        <Section title="Medical questions">
          <Column gap="lg">
            <Text color="muted">{`Only ${name} and ${shopName} see the answers.`}</Text>
            {questions.map(({ text, field }) => (
              <FormSegmentedControl key={field} control={control} name={field} label={text} options={ANSWERS} />
            ))}
            {answers.includes('yes') && (
              <Banner message="A yes does not rule out diving. Bring a doctor’s written clearance for the shop to record." />
            )}
          </Column>
        </Section>
      )}
      <Section title="In an emergency">
        <Column gap="lg">
          <FormTextField control={control} name="emergencyContact.name" label="Whom to call" autoComplete="off" />
          <FormTextField
            control={control}
            name="emergencyContact.phone"
            label="Their phone"
            hint="With the country code, such as +44."
            inputMode="tel"
            autoComplete="off"
          />
        </Column>
      </Section>
      <Section title="Signature">
        <Column gap="lg">
          <FormDateField control={control} name="birthDate" label={`Date of birth of ${name}`} max={today} />
          {isMinor && (
            <>
              <Banner message={`${name} is under ${ADULT_AGE}, so a parent or guardian signs.`} />
              <FormTextField control={control} name="guardianRelation" label="Relationship" hint="Such as mother." />
            </>
          )}
          <FormTextField
            control={control}
            name="signedName"
            label={isMinor ? 'Guardian’s full name' : 'Your full name'}
            hint="Typing it is your signature."
            autoCapitalize="words"
            autoComplete="off"
          />
          <FormCheckboxRow
            control={control}
            name="agrees"
            label="I have read this and agree, and my answers are true"
          />
          {failure}
          {Object.keys(formState.errors).length > 0 && <Banner tone="danger" message="Check what is marked above." />}
          <Button label="Sign" variant="primary" loading={busy} onPress={submit} />
        </Column>
      </Section>
    </Screen>
  );
}
