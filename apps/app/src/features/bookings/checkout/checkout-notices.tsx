import type { CheckoutStyle } from '@scuba-social/core/money';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui/index.ts';

/** What stands in place of the test card's form. */
export const CHECKOUT_NOTICES: Record<Exclude<CheckoutStyle, 'test_card'>, ReactNode> = {
  hosted: (
    <Banner
      tone="neutral"
      icon={Lock}
      message="You enter your card on the payment service's own page. We never see it."
    />
  ),
  none: <Banner tone="warning" message="Paying by card is not set up on this server. Nothing will be charged." />,
};
