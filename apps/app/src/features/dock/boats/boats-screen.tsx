import { zodResolver } from '@hookform/resolvers/zod';
import { type Boat, boatInputSchema } from '@scuba-social/core/departures';
import type { Operator } from '@scuba-social/core/operators';
import { parseTypedNumber } from '@scuba-social/core/units';
import Ship from 'lucide-react-native/icons/ship';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { api } from '../../../api/index.ts';
import { useParams } from '../../../navigation/index.ts';
import {
  Button,
  confirm,
  counted,
  EmptyState,
  FormNumberField,
  FormTextField,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Sheet,
  Text,
  useSubmit,
} from '../../../ui/index.ts';
import { showFailure } from '../../bookings/index.ts';
import { ShopGate } from '../../business/index.ts';
import { useBoats, useRefreshDock } from '../queries.ts';

const SHARING = 'Offerings that are on one boat at the same time share its seats.';

const typedBoatSchema = z
  .custom<{ name: string; seats: string }>()
  .transform(({ name, seats }) => ({ name, seats: parseTypedNumber(seats) ?? Number.NaN }))
  .pipe(boatInputSchema);

function BoatSheet({
  operatorId,
  boat,
  onClose,
}: {
  operatorId: string;
  boat: Boat | null;
  onClose: () => void;
}): ReactNode {
  const refresh = useRefreshDock();
  const form = useForm({
    resolver: zodResolver(typedBoatSchema),
    defaultValues: { name: boat?.name ?? '', seats: boat ? String(boat.seats) : '' },
  });
  const done = (): Promise<void> => refresh().then(onClose);
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await (boat
      ? api.PUT('/api/operators/{operatorId}/boats/{boatId}', {
          params: { path: { operatorId, boatId: boat.id } },
          body,
        })
      : api.POST('/api/operators/{operatorId}/boats', { params: { path: { operatorId } }, body }));
    await done();
  });

  async function remove({ id: boatId, name }: Boat): Promise<void> {
    if (!(await confirm({ title: `Remove ${name}?`, confirmLabel: 'Remove boat', destructive: true }))) return;
    const params = { path: { operatorId, boatId } };
    await api.DELETE('/api/operators/{operatorId}/boats/{boatId}', { params }).then(done, showFailure);
  }

  return (
    <Sheet
      visible
      title={boat?.name ?? 'New boat'}
      onClose={onClose}
      footer={<Button label="Save boat" variant="primary" loading={busy} onPress={submit} />}
    >
      <FormTextField control={form.control} name="name" label="Name" autoCapitalize="words" />
      <FormNumberField
        integer
        control={form.control}
        name="seats"
        label="Seats"
        hint="For customers, without the crew."
      />
      {failure}
      {boat && <Button label="Remove" variant="dangerGhost" onPress={() => remove(boat)} />}
    </Sheet>
  );
}

function Boats({ shop }: { shop: Operator }): ReactNode {
  const [editing, setEditing] = useState<{ boat: Boat | null } | null>(null);
  const isOwner = shop.role === 'owner';
  const add = <Button label="Add a boat" variant="primary" onPress={() => setEditing({ boat: null })} />;
  return (
    <Screen title="Boats" footer={isOwner && add}>
      <QueryView query={useBoats(shop.id)}>
        {(boats) =>
          boats.length === 0 ? (
            <EmptyState icon={Ship} title="No boats yet" message={isOwner ? SHARING : 'The owner can add them.'} />
          ) : (
            <>
              <ListGroup>
                {boats.map((boat) => (
                  <ListRow
                    key={boat.id}
                    icon={Ship}
                    title={boat.name}
                    value={counted(boat.seats, 'seat')}
                    onPress={isOwner ? () => setEditing({ boat }) : undefined}
                  />
                ))}
              </ListGroup>
              <Text variant="small" color="muted">
                Put a departure on a boat from its manifest. {SHARING}
              </Text>
            </>
          )
        }
      </QueryView>
      {editing && <BoatSheet operatorId={shop.id} boat={editing.boat} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

export function BoatsScreen(): ReactNode {
  return (
    <ShopGate operatorId={useParams('Boats').operatorId} title="Boats">
      {(shop) => <Boats shop={shop} />}
    </ShopGate>
  );
}
