import { zodResolver } from '@hookform/resolvers/zod';
import { clearanceInputSchema } from '@scuba-social/core/waivers';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../../api/index.ts';
import { Button, FormDateField, FormTextField, Sheet, Text, useSubmit } from '../../../ui/index.ts';
import { useRefreshShop } from '../../business/index.ts';

interface ClearanceSheetProps {
  path: { operatorId: string; participantId: string };
  today: string;
  onClose: () => void;
}

export function ClearanceSheet({ path, today, onClose }: ClearanceSheetProps): ReactNode {
  const refresh = useRefreshShop();
  const form = useForm({ resolver: zodResolver(clearanceInputSchema), defaultValues: { doctor: '', issuedOn: '' } });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await api.POST('/api/operators/{operatorId}/participants/{participantId}/clearance', { params: { path }, body });
    await refresh();
    onClose();
  });
  return (
    <Sheet
      visible
      title="Doctor’s clearance"
      onClose={onClose}
      footer={<Button label="Save clearance" variant="primary" loading={busy} onPress={submit} />}
    >
      <Text color="muted">
        You have seen a doctor’s note that they are fit to dive. Your name and the time are recorded.
      </Text>
      <FormTextField control={form.control} name="doctor" label="Doctor’s name" autoCapitalize="words" />
      <FormDateField control={form.control} name="issuedOn" label="Date on the note" max={today} />
      {failure}
    </Sheet>
  );
}
