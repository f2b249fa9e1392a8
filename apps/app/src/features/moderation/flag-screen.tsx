import { zodResolver } from '@hookform/resolvers/zod';
import { CONTENT_NOUNS, contentRefSchema, FLAG_REASONS, flagFormSchema } from '@scuba-social/core/moderation';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { api } from '../../api/index.ts';
import { useLeaveGuard, useNavigator, useParams } from '../../navigation/index.ts';
import {
  Button,
  Card,
  EmptyState,
  FieldNote,
  FormTextField,
  RadioList,
  Screen,
  Section,
  Text,
  useSubmit,
} from '../../ui/index.ts';

const REASONS = Object.entries(FLAG_REASONS).map(([value, label]) => ({ value, label }));

export function FlagScreen(): ReactNode {
  const navigator = useNavigator();
  const content = useParams('Flag');
  const noun = contentRefSchema.safeParse(content).success ? CONTENT_NOUNS[content.type] : 'content';
  const [isSent, setSent] = useState(false);
  const form = useForm({ resolver: zodResolver(flagFormSchema), defaultValues: { note: '' } });
  const { submit, busy, failure } = useSubmit(form, async (values) => {
    await api.POST('/api/flags', { body: { ...content, ...values } });
    setSent(true);
  });
  useLeaveGuard(Boolean(form.watch('note')) && !isSent);

  if (isSent) {
    return (
      <Screen title={`Flag ${noun}`}>
        <EmptyState
          icon={CircleCheck}
          title="Sent to the moderators"
          message="Thank you. To stop seeing someone altogether, block them from their profile."
        >
          <Button label="Done" variant="primary" onPress={navigator.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  const footer = (
    <>
      {failure}
      <Button label="Send to moderators" variant="primary" loading={busy} onPress={submit} />
    </>
  );
  return (
    <Screen title={`Flag ${noun}`} footer={footer}>
      <Text color="muted">A moderator will see this {noun} and your reason. Nobody is told who flagged it.</Text>
      <Section title="What is wrong?">
        <Controller
          control={form.control}
          name="reason"
          render={({ field, fieldState }) => (
            <>
              <FieldNote error={fieldState.error?.message} />
              <Card padding="none">
                <RadioList label="What is wrong?" options={REASONS} value={field.value} onChange={field.onChange} />
              </Card>
            </>
          )}
        />
      </Section>
      <FormTextField control={form.control} name="note" label="Anything to add? (optional)" multiline />
      <Button label="Read the community rules" variant="ghost" {...navigator.link('Page', { name: 'rules' })} />
    </Screen>
  );
}
