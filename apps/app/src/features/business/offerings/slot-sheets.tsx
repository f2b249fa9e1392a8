import type { Offering, Slot } from '@scuba-social/core/offerings';
import type { ReactNode } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { Button, Column, confirm, counted, Sheet, toast, useSubmit } from '../../../ui/index.ts';
import { describeSlot } from '../../offerings/index.ts';
import { useRefreshShop, useShopAction } from '../queries.ts';
import { RepeatFields, SlotFields } from './slot-fields.tsx';
import { nextSlot, typedSlot, useSlotForm } from './slot-form.ts';

interface SlotSheetProps {
  offering: Offering;
  onClose: () => void;
}

export function AddDatesSheet({ offering, last, onClose }: SlotSheetProps & { last: Slot | undefined }): ReactNode {
  const { id: offeringId, operatorId, timeZone } = offering;
  const refresh = useRefreshShop();
  const form = useSlotForm(nextSlot(last, timeZone));
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    const params = { path: { operatorId, offeringId } };
    const { ids } = await dataOf(
      api.POST('/api/operators/{operatorId}/offerings/{offeringId}/slots', { params, body }),
    );
    await refresh();
    onClose();
    toast(`Added ${counted(ids.length, 'date')}.`);
  });
  return (
    <Sheet
      visible
      title="Add dates"
      onClose={onClose}
      footer={<Button label="Add" variant="primary" loading={busy} onPress={submit} />}
    >
      <SlotFields form={form} />
      <RepeatFields form={form} timeZone={timeZone} />
      {failure}
    </Sheet>
  );
}

export function EditDateSheet({ offering, slot, onClose }: SlotSheetProps & { slot: Slot }): ReactNode {
  const path = { operatorId: offering.operatorId, slotId: slot.id };
  const { days } = describeSlot(slot);
  const refresh = useRefreshShop();
  const form = useSlotForm(typedSlot(slot));
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await api.PUT('/api/operators/{operatorId}/slots/{slotId}', { params: { path }, body });
    await refresh();
    onClose();
  });

  const remove = useShopAction(async (scope: 'one' | 'following') => {
    const title = scope === 'one' ? `Remove ${days}?` : `Remove ${days} and its later repeats?`;
    const message = scope === 'one' ? undefined : 'Dates on which seats are taken stay.';
    if (!(await confirm({ title, message, confirmLabel: 'Remove', destructive: true }))) return;
    const params = { path, query: { scope } };
    const { removed, kept } = await dataOf(api.DELETE('/api/operators/{operatorId}/slots/{slotId}', { params }));
    onClose();
    toast(`Removed ${counted(removed, 'date')}.${kept > 0 ? ` Kept ${kept} with bookings.` : ''}`);
  });

  return (
    <Sheet
      visible
      title={days}
      onClose={onClose}
      footer={<Button label="Save" variant="primary" loading={busy} onPress={submit} />}
    >
      <SlotFields form={form} booked={slot.booked} />
      {failure}
      <Column>
        {slot.booked === 0 && (
          <Button variant="dangerGhost" label="Remove this date" onPress={() => remove.mutate('one')} />
        )}
        {slot.seriesId && (
          <Button
            variant="dangerGhost"
            label="Remove this and later repeats"
            onPress={() => remove.mutate('following')}
          />
        )}
      </Column>
    </Sheet>
  );
}
