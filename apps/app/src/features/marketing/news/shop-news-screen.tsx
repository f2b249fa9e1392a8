import type { ShopNews } from '@scuba-social/core/marketing';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useMe } from '../../../session/index.ts';
import { Banner, EmptyState, ListGroup, QueryView, Screen, SwitchRow, Text } from '../../../ui/index.ts';
import { useNewsToggle, useShopNews } from './use-shop-news.ts';

function ShopSwitch({ operatorId, name }: ShopNews): ReactNode {
  return <SwitchRow inset label={name} {...useNewsToggle(operatorId)} />;
}

export function ShopNewsScreen(): ReactNode {
  const { emailConfirmed } = useMe();
  return (
    <Screen title="E-mail from shops">
      <QueryView query={useShopNews()}>
        {(shops) =>
          shops.length === 0 ? (
            <EmptyState
              icon={Mail}
              title="No shop can e-mail you"
              message="After you book with a shop, you can ask for its news here."
            />
          ) : (
            <>
              <Text color="muted">
                These shops may send you news and offers while their switch is on. We send the messages, so your choice
                gives no shop your address.
              </Text>
              {!emailConfirmed && (
                <Banner tone="warning" message="Nothing is sent until you have a confirmed e-mail address." />
              )}
              <ListGroup>
                {shops.map((shop) => (
                  <ShopSwitch key={shop.operatorId} {...shop} />
                ))}
              </ListGroup>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
