import { MEMBER_ROLE_LABELS, type Membership, type Operator, shopPlace } from '@scuba-social/core/operators';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useState } from 'react';
import { type Destination, useNavigator, useParams, useSetParams } from '../../../navigation/index.ts';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  Menu,
  QueryView,
  Row,
  Screen,
  Section,
  useIsWide,
} from '../../../ui/index.ts';
import { InboxButton } from '../../messages/index.ts';
import { useMemberships } from '../queries.ts';
import { ShopGate } from '../shop-gate.tsx';
import { InvitationNotices } from '../staff/invitation-notices.tsx';
import { SECTION_GROUPS, SECTIONS } from './sections.ts';
import { SetupSteps } from './setup-steps.tsx';
import { NextDepartures, Today, WeekFigures } from './week-ahead.tsx';

function SectionLinks({ shop }: { shop: Operator }): ReactNode {
  const { link } = useNavigator();
  const allowed = SECTIONS.filter(({ ownerOnly }) => !ownerOnly || shop.role === 'owner');
  return SECTION_GROUPS.filter((name) => allowed.some(({ group }) => group === name)).map((name) => (
    <Section key={name} title={name}>
      <ListGroup>
        {allowed
          .filter(({ group }) => group === name)
          .map(({ screen, icon, title, subtitle }) => (
            <ListRow
              key={screen}
              {...{ icon, title, subtitle }}
              {...link(...([screen, { operatorId: shop.id }] as Destination))}
            />
          ))}
      </ListGroup>
    </Section>
  ));
}

function ShopSwitcher({ shop, memberships }: { shop: Operator; memberships: Membership[] }): ReactNode {
  const setParams = useSetParams('Business');
  if (memberships.length < 2) return null;
  const items = memberships.map(({ operatorId, name, role }) => ({
    label: name,
    description: MEMBER_ROLE_LABELS[role],
    icon: operatorId === shop.id ? Check : undefined,
    onPress: () => setParams({ operatorId }),
  }));
  return <Menu label="Switch shop" icon={ArrowLeftRight} items={items} />;
}

function Home({ shop, memberships }: { shop: Operator; memberships: Membership[] }): ReactNode {
  const { link } = useNavigator();
  const wide = useIsWide();
  const Columns = wide ? Row : Column;
  return (
    <Screen
      title={shop.name}
      subtitle={`${MEMBER_ROLE_LABELS[shop.role]} · ${shopPlace(shop)}`}
      width="wide"
      hero={<WeekFigures shop={shop} />}
      actions={
        <>
          <ShopSwitcher shop={shop} memberships={memberships} />
          <InboxButton operatorId={shop.id} />
          <IconButton icon={Eye} label="See the public page" {...link('Shop', { id: shop.id })} />
        </>
      }
    >
      <InvitationNotices />
      <Columns gap="xl" align="stretch">
        <Column grow={wide} gap="xl">
          {shop.role === 'owner' && <SetupSteps shop={shop} />}
          <Today shop={shop} />
          <NextDepartures shop={shop} />
        </Column>
        <Column gap="xl" style={wide && { width: '42%' }}>
          <SectionLinks shop={shop} />
        </Column>
      </Columns>
    </Screen>
  );
}

export function BusinessScreen(): ReactNode {
  const { link } = useNavigator();
  const query = useMemberships();
  const { operatorId } = useParams('Business');
  // Pressing the tab clears the parameter, which must not change the shop.
  const [chosenId, setChosenId] = useState(operatorId);
  if (operatorId && operatorId !== chosenId) setChosenId(operatorId);

  const memberships = query.data?.memberships ?? [];
  const current = memberships.find((membership) => membership.operatorId === chosenId) ?? memberships[0];
  if (current) {
    return (
      <ShopGate operatorId={current.operatorId} title={current.name}>
        {(shop) => <Home shop={shop} memberships={memberships} />}
      </ShopGate>
    );
  }
  return (
    <Screen title="Business">
      <InvitationNotices />
      <QueryView query={query}>
        {() => (
          <EmptyState title="You are not on a shop’s team" message="Set up your own, or ask an owner to invite you.">
            <Button label="Set up my shop" variant="primary" {...link('OperatorSetup')} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
