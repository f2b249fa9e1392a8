import { zodResolver } from '@hookform/resolvers/zod';
import { type DecisionInput, decisionInputSchema } from '@scuba-social/core/moderation';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormTextField, Sheet, Text, toast, useSubmit } from '../../ui/index.ts';
import { useRefreshQueues } from './queries.ts';

export interface DecisionProps {
  title: string;
  /** What follows from it. */
  effect: string;
  confirmLabel: string;
  destructive?: boolean;
  /** The toast. */
  done: string;
  send: (body: DecisionInput) => Promise<unknown>;
}

/** Asks for the reason that goes to the author and into the audit log. */
export function DecisionSheet(props: DecisionProps & { onClose: () => void }): ReactNode {
  const { title, effect, confirmLabel, destructive, done, send, onClose } = props;
  const refresh = useRefreshQueues();
  const form = useForm({ resolver: zodResolver(decisionInputSchema), defaultValues: { reason: '' } });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await send(body);
    onClose();
    toast(done);
    refresh();
  });
  const footer = (
    <>
      {failure}
      <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} loading={busy} onPress={submit} />
    </>
  );
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      <Text color="muted">{effect}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="They see this, but not your name."
        multiline
      />
    </Sheet>
  );
}
