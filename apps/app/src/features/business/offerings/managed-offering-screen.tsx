import { OFFERING_KIND_LABELS, type Offering, type Slot } from '@scuba-social/core/offerings';
import type { Operator } from '@scuba-social/core/operators';
import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { api } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import {
  Banner,
  Button,
  Card,
  Column,
  confirm,
  Figure,
  IconButton,
  Menu,
  type MenuItem,
  QueryView,
  Row,
  radius,
  Screen,
  Section,
  Text,
  toast,
} from '../../../ui/index.ts';
import { describePrice, OfferingCover, SlotRow, SlotsByMonth, useUpcomingSlots } from '../../offerings/index.ts';
import { useShopAction } from '../queries.ts';
import { ShopGate } from '../shop-gate.tsx';
import { OfferingGate } from './offering-gate.tsx';
import { AddDatesSheet, EditDateSheet } from './slot-sheets.tsx';
import { StatusBadge } from './status-badge.tsx';

interface ManagedProps {
  shop: Operator;
  offering: Offering;
}

const OFFERING_PATH = '/api/operators/{operatorId}/offerings/{offeringId}';

const pathOf = ({ id, operatorId }: Offering): { operatorId: string; offeringId: string } => ({
  operatorId,
  offeringId: id,
});

function setStatus(offering: Offering, status: 'published' | 'archived'): Promise<unknown> {
  return api.PUT(`${OFFERING_PATH}/status`, { params: { path: pathOf(offering) }, body: { status } });
}

function OwnerActions({ offering }: { offering: Offering }): ReactNode {
  const navigator = useNavigator();
  const archive = useShopAction(async () => {
    const message = 'It takes no new bookings. Those already made stand, and you can publish it again.';
    if (await confirm({ title: 'Archive this offering?', message, confirmLabel: 'Archive' }))
      await setStatus(offering, 'archived');
  });
  const deleteDraft = useShopAction(async () => {
    if (!(await confirm({ title: 'Delete this draft?', confirmLabel: 'Delete draft', destructive: true }))) return;
    await api.DELETE(OFFERING_PATH, { params: { path: pathOf(offering) } });
    navigator.goBack();
  });
  const removal: Partial<Record<Offering['status'], MenuItem>> = {
    draft: { label: 'Delete draft', icon: Trash, destructive: true, onPress: () => deleteDraft.mutate() },
    published: { label: 'Archive', icon: Archive, onPress: () => archive.mutate() },
  };
  const item = removal[offering.status];
  return (
    <>
      <IconButton icon={Pencil} label="Edit" {...navigator.link('OfferingEditor', pathOf(offering))} />
      {item && <Menu label="More" items={[item]} />}
    </>
  );
}

function PublishBar({ shop, offering }: ManagedProps): ReactNode {
  const { link } = useNavigator();
  const publish = useShopAction(async () => {
    await setStatus(offering, 'published');
    toast('Published.');
  });
  if (shop.payoutStatus !== 'active') {
    const action = { label: 'Set up payouts', onPress: link('PayoutAccount', { operatorId: shop.id }).onPress };
    return <Banner tone="warning" message="You can publish once your payout account is active." action={action} />;
  }
  return <Button label="Publish" variant="primary" loading={publish.isPending} onPress={() => publish.mutate()} />;
}

function Dates({ shop, offering }: ManagedProps): ReactNode {
  const query = useUpcomingSlots(offering.id);
  const [adding, setAdding] = useState(false);
  const [editedId, setEditedId] = useState<string>();
  const edited = query.data?.find(({ id }) => id === editedId);
  const isOwner = shop.role === 'owner';
  const renderSlot = (slot: Slot): ReactNode => (
    <SlotRow slot={slot} audience="shop" onPress={isOwner ? () => setEditedId(slot.id) : undefined} />
  );
  return (
    <Section
      title="Dates"
      action={isOwner && <Button compact label="Add dates" icon={Plus} onPress={() => setAdding(true)} />}
    >
      <QueryView query={query}>
        {(slots) =>
          slots.length > 0 ? (
            <SlotsByMonth slots={slots} renderSlot={renderSlot} />
          ) : (
            <Card>
              <Text color="muted">No upcoming dates. Divers find an offering only while it has one.</Text>
            </Card>
          )
        }
      </QueryView>
      {adding && <AddDatesSheet offering={offering} last={query.data?.at(-1)} onClose={() => setAdding(false)} />}
      {edited && <EditDateSheet offering={offering} slot={edited} onClose={() => setEditedId(undefined)} />}
    </Section>
  );
}

function ManagedOffering({ shop, offering }: ManagedProps): ReactNode {
  const { link } = useNavigator();
  const { id, kind, status, depositPct, site } = offering;
  const isOwner = shop.role === 'owner';
  return (
    <Screen
      title={offering.title}
      subtitle={[OFFERING_KIND_LABELS[kind], site?.name].filter(Boolean).join(' · ')}
      actions={
        <>
          <IconButton icon={Eye} label="See it as a diver" {...link('Offering', { id })} />
          {isOwner && <OwnerActions offering={offering} />}
        </>
      }
      hero={
        <Row gap="lg">
          <OfferingCover
            offering={offering}
            size="small"
            style={{ width: 104, height: 104, borderRadius: radius.card }}
          />
          <Column grow gap="sm" align="flex-start">
            <StatusBadge status={status} />
            <Figure value={describePrice(offering)} label={`Per person, ${depositPct}% deposit`} />
          </Column>
        </Row>
      }
      footer={isOwner && status !== 'published' && <PublishBar shop={shop} offering={offering} />}
    >
      <Dates shop={shop} offering={offering} />
    </Screen>
  );
}

export function ManagedOfferingScreen(): ReactNode {
  const { operatorId, offeringId } = useParams('ManagedOffering');
  return (
    <ShopGate operatorId={operatorId} title="Offering">
      {(shop) => (
        <OfferingGate id={offeringId}>{(offering) => <ManagedOffering shop={shop} offering={offering} />}</OfferingGate>
      )}
    </ShopGate>
  );
}
