import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { openHostedPage } from '../../../platform/hosted-page/index.ts';
import { Banner, Button, errorMessage, toast } from '../../../ui/index.ts';
import type { Advertiser } from '../gate.tsx';
import { TopUpSheet } from './top-up-sheet.tsx';

const FAILURE_SHOWN_MS = 86_400_000;

/** Apple keeps the sale of advertising inside an app for its own purchases, so iOS neither sells nor points to it. */
const SELLS_HERE = Platform.OS !== 'ios';

export function TopUpButton({ advertiser, primary }: { advertiser: Advertiser; primary?: boolean }): ReactNode {
  const [open, setOpen] = useState(false);
  if (!SELLS_HERE || Object.keys(advertiser.prices).length === 0) return null;
  return (
    <>
      <Button label="Top up" icon={Plus} variant={primary ? 'primary' : 'secondary'} onPress={() => setOpen(true)} />
      {open && <TopUpSheet advertiser={advertiser} onClose={() => setOpen(false)} />}
    </>
  );
}

/** A top-up that is under way, or the latest one if it failed in the past day. */
export function TopUpNotice({ advertiser: { wallet, money } }: { advertiser: Advertiser }): ReactNode {
  if (!SELLS_HERE || !wallet.latestTopUp) return null;
  const { status, amountMinor, checkoutUrl, failure, createdAt } = wallet.latestTopUp;
  if (status === 'processing') {
    const open = (url: string): void =>
      void openHostedPage(url).catch((error: unknown) => toast(errorMessage(error), { tone: 'danger' }));
    return (
      <Banner
        icon={Hourglass}
        title="Payment processing"
        message={`${money(amountMinor)} is added as soon as the payment is confirmed.`}
        action={checkoutUrl ? { label: 'Open checkout', onPress: () => open(checkoutUrl) } : undefined}
      />
    );
  }
  const isRecent = Date.now() - Date.parse(createdAt) < FAILURE_SHOWN_MS;
  return failure && isRecent ? <Banner tone="danger" title="Top-up failed" message={failure} /> : null;
}
