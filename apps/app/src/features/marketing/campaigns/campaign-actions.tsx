import { affordableUnits, type CampaignDetail } from '@scuba-social/core/marketing';
import { useMutation } from '@tanstack/react-query';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { api } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { Banner, Button, confirm, counted, errorMessage, formatWallClock, Row } from '../../../ui/index.ts';
import type { Advertiser } from '../gate.tsx';
import { useRefreshMarketing } from '../queries.ts';
import { describeRate } from '../wording.ts';

/** What starting at today's price will cost. */
export function describeQuote(
  { wallet, today, money }: Advertiser,
  campaign: CampaignDetail,
  unitPriceMinor: number,
): string {
  const { kind, budgetMinor, spentMinor, recipientsLeft, startAt } = campaign;
  const rate = describeRate(kind, money(unitPriceMinor));
  const from = startAt > today ? ` It starts on ${formatWallClock(startAt)}.` : '';
  if (kind !== 'email') return `${rate}, up to ${money(budgetMinor - spentMinor)}.${from}`;
  const covered = affordableUnits({ ...campaign, unitPriceMinor }, wallet.balanceMinor);
  const shortfall =
    covered < recipientsLeft ? ` Your budget and wallet cover ${covered.toLocaleString()} of them.` : '';
  return `${counted(recipientsLeft, 'customer')} at ${rate}: ${money(recipientsLeft * unitPriceMinor)}.${shortfall}${from}`;
}

export function CampaignActions({
  advertiser,
  campaign,
}: {
  advertiser: Advertiser;
  campaign: CampaignDetail;
}): ReactNode {
  const { id: campaignId, operatorId, kind, status, recipientsLeft: recipients } = campaign;
  const params = { path: { operatorId, campaignId } };
  const navigator = useNavigator();
  const refresh = useRefreshMarketing();
  const acting = useMutation({ mutationFn: (act: () => Promise<unknown>) => act(), onSettled: () => refresh() });
  const unitPriceMinor = advertiser.prices[kind];
  const isDraft = status === 'draft';
  const firstLabel = kind === 'email' ? 'Send' : 'Start';
  const startLabel = isDraft ? firstLabel : 'Resume';

  async function start(): Promise<void> {
    if (unitPriceMinor === undefined) return;
    const message = describeQuote(advertiser, campaign, unitPriceMinor);
    if (!(await confirm({ title: `${startLabel} this campaign?`, message, confirmLabel: `${startLabel} campaign` })))
      return;
    acting.mutate(() =>
      api.POST('/api/operators/{operatorId}/campaigns/{campaignId}/start', {
        params,
        body: { unitPriceMinor, recipients },
      }),
    );
  }

  async function end(): Promise<void> {
    const message = 'It cannot be resumed. What it has not spent stays in your wallet.';
    if (!(await confirm({ title: 'End this campaign?', message, confirmLabel: 'End campaign', destructive: true })))
      return;
    acting.mutate(() => api.POST('/api/operators/{operatorId}/campaigns/{campaignId}/end', { params }));
  }

  async function discard(): Promise<void> {
    if (!(await confirm({ title: 'Delete this draft?', confirmLabel: 'Delete draft', destructive: true }))) return;
    acting.mutate(async () => {
      await api.DELETE('/api/operators/{operatorId}/campaigns/{campaignId}', { params });
      navigator.popTo('Marketing', { operatorId });
    });
  }

  const pause = (): void =>
    acting.mutate(() => api.POST('/api/operators/{operatorId}/campaigns/{campaignId}/pause', { params }));
  const main = { style: { flex: 1 }, loading: acting.isPending };
  return (
    <>
      {acting.error && <Banner tone="danger" message={errorMessage(acting.error)} />}
      <Row gap="md">
        <Button
          label={isDraft ? 'Delete' : 'End'}
          variant="dangerGhost"
          disabled={acting.isPending}
          onPress={isDraft ? discard : end}
        />
        {status === 'active' ? (
          <Button {...main} label="Pause" icon={Pause} onPress={pause} />
        ) : (
          <Button
            {...main}
            label={startLabel}
            variant="primary"
            disabled={unitPriceMinor === undefined}
            onPress={start}
          />
        )}
      </Row>
    </>
  );
}
