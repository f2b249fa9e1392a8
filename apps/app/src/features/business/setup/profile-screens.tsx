import { zodResolver } from '@hookform/resolvers/zod';
import { type Operator, type OperatorInput, operatorInputSchema } from '@scuba-social/core/operators';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../../account/index.ts';
import { api, dataOf } from '../../../api/index.ts';
import { useLeaveGuard, useNavigator, useParams } from '../../../navigation/index.ts';
import { refreshSessionInBackground } from '../../../session/index.ts';
import { Button, EmptyState, Screen, useSubmit } from '../../../ui/index.ts';
import { useMemberships, useRefreshShop } from '../queries.ts';
import { ShopGate } from '../shop-gate.tsx';
import { defaultsFor, deviceCountry } from './locale-options.ts';
import { ProfileFields } from './profile-fields.tsx';

function blankProfile(): OperatorInput {
  const country = deviceCountry();
  const contact = { email: '', phone: '', website: '' };
  return { name: '', description: '', location: '', country, ...defaultsFor(country), ...contact, photoIds: [] };
}

/** Without a `shop`, it opens a new one. */
function ProfileEditor({ shop }: { shop?: Operator }): ReactNode {
  const navigator = useNavigator();
  const { photos } = useAccount();
  const refresh = useRefreshShop();
  const form = useForm<OperatorInput>({
    resolver: zodResolver(operatorInputSchema),
    defaultValues: shop ?? blankProfile(),
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty, () => photos.release(form.getValues('photoIds')));

  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await photos.uploadHeld(body.photoIds);
    const { id: operatorId } = await dataOf(
      shop
        ? api.PUT('/api/operators/{operatorId}', { params: { path: { operatorId: shop.id } }, body })
        : api.POST('/api/operators', { body }),
    );
    refreshSessionInBackground();
    await refresh();
    allowLeaving();
    navigator.navigate('Business', { operatorId });
  });

  return (
    <Screen
      title={shop ? 'Business profile' : 'Operator Setup'}
      subtitle={shop ? undefined : 'Tell divers who and where you are.'}
      width="narrow"
      footer={
        <>
          {failure}
          <Button label={shop ? 'Save' : 'Open my shop'} variant="primary" loading={busy} onPress={submit} />
        </>
      }
    >
      <ProfileFields form={form} locked={shop?.locked} />
    </Screen>
  );
}

export function OperatorSetupScreen(): ReactNode {
  const { link } = useNavigator();
  // As it was on opening, so that the form is not swept away by its own success.
  const [owned] = useState(useMemberships().data?.memberships.find(({ role }) => role === 'owner'));
  if (!owned) return <ProfileEditor />;
  return (
    <Screen title="Operator Setup">
      <EmptyState title={`You already run ${owned.name}`} message="An account can own one shop, and work at others.">
        <Button label="Open the Business tab" {...link('Business', { operatorId: owned.operatorId })} />
      </EmptyState>
    </Screen>
  );
}

export function BusinessProfileScreen(): ReactNode {
  return (
    <ShopGate operatorId={useParams('BusinessProfile').operatorId} title="Business profile" ownerOnly>
      {(shop) => <ProfileEditor shop={shop} />}
    </ShopGate>
  );
}
