import type { Operator } from '@scuba-social/core/operators';
import type { ShopWaiver, WaiverForm } from '@scuba-social/core/waivers';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import type { ReactNode } from 'react';
import { api } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import {
  Banner,
  Button,
  Column,
  confirm,
  Disclosure,
  EmptyState,
  formatInstant,
  QueryView,
  Screen,
  Text,
} from '../../../ui/index.ts';
import { ShopGate, useShopAction } from '../../business/index.ts';
import { useShopWaiver } from '../queries.ts';

function Version({ form, isCurrent }: { form: WaiverForm; isCurrent: boolean }): ReactNode {
  const numbered = form.questions.map((question, index) => `${index + 1}. ${question}`);
  return (
    <Disclosure
      title={`Version ${form.version}${isCurrent ? ', in use' : ''}`}
      summary={`Published ${formatInstant(form.publishedAt, 'date')}`}
      defaultOpen={isCurrent}
    >
      <Column gap="md">
        <Text variant="heading">{form.title}</Text>
        <Text selectable>{form.text}</Text>
        {numbered.length > 0 && <Text variant="strong">Medical questions</Text>}
        {numbered.map((question) => (
          <Text key={question}>{question}</Text>
        ))}
      </Column>
    </Disclosure>
  );
}

function Versions({ shop, waiver: { isRequired, versions } }: { shop: Operator; waiver: ShopWaiver }): ReactNode {
  const retire = useShopAction(async () => {
    const message = 'Nobody is asked to sign until you publish again. Signed waivers are kept.';
    if (!(await confirm({ title: 'Stop asking for a waiver?', message, confirmLabel: 'Stop', destructive: true })))
      return;
    await api.DELETE('/api/operators/{operatorId}/waiver-forms/current', { params: { path: { operatorId: shop.id } } });
  });
  if (versions.length === 0) {
    return (
      <EmptyState
        icon={FilePen}
        title="No waiver yet"
        message="The owner adds the shop’s own text and medical questions. Everyone who books then signs, in the app or by a link."
      />
    );
  }
  return (
    <>
      {!isRequired && <Banner tone="warning" message="Nobody is asked to sign at the moment." />}
      {versions.map((form, index) => (
        <Version key={form.id} form={form} isCurrent={isRequired && index === 0} />
      ))}
      {isRequired && shop.role === 'owner' && (
        <Button label="Stop asking for a waiver" variant="dangerGhost" onPress={() => retire.mutate()} />
      )}
    </>
  );
}

export function ShopWaiverScreen(): ReactNode {
  const { operatorId } = useParams('ShopWaiver');
  const { link } = useNavigator();
  const query = useShopWaiver(operatorId);
  const label = query.data?.versions.length ? 'Edit as a new version' : 'Write your waiver';
  const edit = <Button label={label} variant="primary" {...link('WaiverEditor', { operatorId })} />;
  return (
    <ShopGate operatorId={operatorId} title="Waiver">
      {(shop) => (
        <Screen title="Waiver" footer={shop.role === 'owner' && query.data && edit}>
          <QueryView query={query}>{(waiver) => <Versions shop={shop} waiver={waiver} />}</QueryView>
        </Screen>
      )}
    </ShopGate>
  );
}
