import type { ReactNode } from 'react';
import { useUnits } from '../../../session/index.ts';
import { Button, CheckboxRow, Section, Text } from '../../../ui/index.ts';
import { siteLabel } from '../../logbook/index.ts';
import { sourceOf, summaryOf } from '../wording.ts';
import type { MergeOffer } from './plan.ts';
import { ShortList } from './short-list.tsx';

interface MergeOffersProps {
  offers: MergeOffer[];
  keepApart: ReadonlySet<string>;
  onChange: (keepApart: ReadonlySet<string>) => void;
}

export function MergeOffers({ offers, keepApart, onChange }: MergeOffersProps): ReactNode {
  const units = useUnits();
  const mergesAll = keepApart.size === 0;
  const toggleAll = (): void => onChange(new Set(mergesAll ? offers.map(({ dive }) => dive.id) : []));
  return (
    <Section
      title="The same dive twice?"
      action={
        offers.length > 1 && (
          <Button label={mergesAll ? 'Merge none' : 'Merge all'} variant="ghost" compact onPress={toggleAll} />
        )
      }
    >
      <Text variant="small" color="muted">
        These were under water at the same time as a dive from another source. Merged, they count once: the earlier
        record keeps its profile, and the new one fills its gaps.
      </Text>
      <ShortList
        items={offers}
        renderItem={({ dive, overlaps }) => (
          <CheckboxRow
            key={dive.id}
            inset
            label={`Merge with ${siteLabel(overlaps.siteName ? overlaps : dive)}`}
            hint={[overlaps, dive].map((record) => `${sourceOf(record)}: ${summaryOf(record, units)}`).join('\n')}
            value={!keepApart.has(dive.id)}
            onChange={(merge) =>
              onChange(new Set(merge ? [...keepApart].filter((id) => id !== dive.id) : [...keepApart, dive.id]))
            }
          />
        )}
      />
    </Section>
  );
}
