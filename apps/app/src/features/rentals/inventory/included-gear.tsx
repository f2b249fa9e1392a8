import type { Operator } from '@scuba-social/core/operators';
import { GEAR_LABELS, type Inventory } from '@scuba-social/core/rentals';
import { type ReactNode, useState } from 'react';
import { api } from '../../../api/index.ts';
import { Button, ChipGroup, ListGroup, ListRow, Section, Sheet } from '../../../ui/index.ts';
import { useShopAction } from '../../business/index.ts';
import { TYPE_OPTIONS } from '../options.ts';

type OfferingGear = Inventory['offerings'][number];

function GearSheet(props: { operatorId: string; offering: OfferingGear; onClose: () => void }): ReactNode {
  const { operatorId, offering, onClose } = props;
  const [types, setTypes] = useState(offering.types);
  const save = useShopAction(async () => {
    const params = { path: { operatorId, offeringId: offering.id } };
    await api.PUT('/api/operators/{operatorId}/offerings/{offeringId}/gear', { params, body: { types } });
    onClose();
  });
  return (
    <Sheet
      visible
      title={offering.title}
      onClose={onClose}
      footer={<Button label="Save" variant="primary" loading={save.isPending} onPress={() => save.mutate()} />}
    >
      <ChipGroup
        label="Each person gets one of"
        hint="They must give a size for a BCD, a wetsuit or fins. One-size gear also applies to those already booked."
        options={TYPE_OPTIONS}
        value={types}
        onChange={setTypes}
      />
    </Sheet>
  );
}

export function IncludedGear({ shop, offerings }: { shop: Operator; offerings: OfferingGear[] }): ReactNode {
  const [open, setOpen] = useState<OfferingGear | null>(null);
  if (offerings.length === 0) return null;
  return (
    <Section title="What offerings include">
      <ListGroup>
        {offerings.map((offering) => (
          <ListRow
            key={offering.id}
            title={offering.title}
            subtitle={
              offering.types.map((type) => GEAR_LABELS[type]).join(', ') || 'Only the sizes that divers ask for'
            }
            {...(shop.role === 'owner' && { onPress: () => setOpen(offering) })}
          />
        ))}
      </ListGroup>
      {open && <GearSheet operatorId={shop.id} offering={open} onClose={() => setOpen(null)} />}
    </Section>
  );
}
