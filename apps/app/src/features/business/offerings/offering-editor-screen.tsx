import type { Offering } from '@scuba-social/core/offerings';
import type { Operator } from '@scuba-social/core/operators';
import type { ReactNode } from 'react';
import { useAccount } from '../../../account/index.ts';
import { api, dataOf } from '../../../api/index.ts';
import { useLeaveGuard, useNavigator, useParams } from '../../../navigation/index.ts';
import { Banner, Button, Screen, useSubmit } from '../../../ui/index.ts';
import { useRefreshShop } from '../queries.ts';
import { ShopGate } from '../shop-gate.tsx';
import { OfferingFields } from './offering-fields.tsx';
import { useOfferingForm } from './offering-form.ts';
import { OfferingGate } from './offering-gate.tsx';

function OfferingEditor({ shop, offering }: { shop: Operator; offering?: Offering }): ReactNode {
  const operatorId = shop.id;
  const navigator = useNavigator();
  const { photos } = useAccount();
  const refresh = useRefreshShop();
  const form = useOfferingForm(shop.currency, offering);
  const allowLeaving = useLeaveGuard(form.formState.isDirty, () => photos.release(form.getValues('photoIds')));

  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await photos.uploadHeld(body.photoIds);
    const { id: offeringId } = await dataOf(
      offering
        ? api.PUT('/api/operators/{operatorId}/offerings/{offeringId}', {
            params: { path: { operatorId, offeringId: offering.id } },
            body,
          })
        : api.POST('/api/operators/{operatorId}/offerings', { params: { path: { operatorId } }, body }),
    );
    await refresh();
    allowLeaving();
    navigator.popTo('ManagedOffering', { operatorId, offeringId });
  });

  return (
    <Screen
      title={offering ? 'Edit offering' : 'New offering'}
      footer={
        <>
          {failure}
          <Button label={offering ? 'Save' : 'Save and add dates'} variant="primary" loading={busy} onPress={submit} />
        </>
      }
    >
      {offering?.status === 'published' && <Banner message="Bookings already made keep their price and policy." />}
      <OfferingFields form={form} currency={shop.currency} />
    </Screen>
  );
}

export function OfferingEditorScreen(): ReactNode {
  const { operatorId, offeringId } = useParams('OfferingEditor');
  return (
    <ShopGate operatorId={operatorId} title="Offering" ownerOnly>
      {(shop) =>
        offeringId ? (
          <OfferingGate id={offeringId}>
            {(offering) => <OfferingEditor shop={shop} offering={offering} />}
          </OfferingGate>
        ) : (
          <OfferingEditor shop={shop} />
        )
      }
    </ShopGate>
  );
}
