import type { Operator } from '@scuba-social/core/operators';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Icon, ListGroup, ListRow, Section, Text } from '../../../ui/index.ts';
import { useShopOfferings } from '../offerings/use-shop-offerings.ts';

/** What is left of Operator Setup. It goes once the shop has something to sell and can be paid for it. */
export function SetupSteps({ shop }: { shop: Operator }): ReactNode {
  const { link } = useNavigator();
  const offerings = useShopOfferings(shop.id).data?.pages.flatMap(({ items }) => items);
  const isSelling = offerings?.some(({ status }) => status !== 'draft');
  const isPaid = shop.payoutStatus === 'active';
  if (!offerings || (isSelling && isPaid)) return null;

  const steps = [
    { screen: 'BusinessProfile', title: 'Describe your business', done: true },
    { screen: 'PayoutAccount', title: 'Set up payouts', done: isPaid },
    { screen: 'ShowcasedSites', title: 'Showcase your sites', done: shop.sites.length > 0 },
    { screen: 'ShopOfferings', title: 'Publish an offering', done: isSelling },
  ] as const;
  const progress = `${steps.filter(({ done }) => done).length} of ${steps.length} done`;
  return (
    <Section title="Open for bookings" action={<Text color="muted">{progress}</Text>}>
      <ListGroup>
        {steps.map(({ screen, title, done }) => (
          <ListRow
            key={screen}
            title={title}
            leading={
              <Icon
                icon={done ? CircleCheck : Circle}
                color={done ? 'success' : 'outline'}
                label={done ? 'Done' : 'To do'}
              />
            }
            {...link(screen, { operatorId: shop.id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
