import { zodResolver } from '@hookform/resolvers/zod';
import { type EmergencyContact, emergencyContactSchema } from '@scuba-social/core/departures';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormTextField, Sheet, Text, useSubmit } from '../../../ui/index.ts';

interface EmergencyContactSheetProps {
  /** The participant's. */
  name: string;
  contact: EmergencyContact | null;
  save: (contact: EmergencyContact) => Promise<unknown>;
  onClose: () => void;
}

export function EmergencyContactSheet({ name, contact, save, onClose }: EmergencyContactSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(emergencyContactSchema),
    defaultValues: contact ?? { name: '', phone: '' },
  });
  const { submit, busy, failure } = useSubmit(form, (values) => save(values).then(onClose));
  return (
    <Sheet
      visible
      title="Emergency contact"
      onClose={onClose}
      footer={<Button label="Save contact" variant="primary" loading={busy} onPress={submit} />}
    >
      <Text color="muted">Someone ashore whom the crew can call about {name}.</Text>
      <FormTextField control={form.control} name="name" label="Their name" autoCapitalize="words" />
      <FormTextField control={form.control} name="phone" label="Their phone number" inputMode="tel" />
      {failure}
    </Sheet>
  );
}
