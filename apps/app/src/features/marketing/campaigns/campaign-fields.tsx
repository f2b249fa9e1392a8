import type { CampaignKind } from '@scuba-social/core/marketing';
import { COUNTRY_NAMES } from '@scuba-social/core/sites';
import { type ReactNode, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { Banner, Chip, Column, FormSelect, QueryView, Row, Skeleton } from '../../../ui/index.ts';
import { COUNTRY_OPTIONS, SearchSelect, useShopOfferings } from '../../business/index.ts';
import type { CampaignForm } from './campaign-form.ts';

export function OfferingField({
  form,
  operatorId,
  kind,
}: {
  form: CampaignForm;
  operatorId: string;
  kind: CampaignKind;
}): ReactNode {
  const query = useShopOfferings(operatorId);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return (
    <QueryView query={query} skeleton={<Skeleton height={72} />}>
      {({ pages }) => {
        const options = pages
          .flatMap(({ items }) => items)
          .filter(({ status }) => status === 'published')
          .map(({ id, title }) => ({ value: id, label: title }));
        const field = { control: form.control, name: 'offeringId' } as const;
        if (kind === 'email')
          return (
            <FormSelect {...field} label="Link to" options={[{ value: '', label: 'The shop’s page' }, ...options]} />
          );
        if (options.length === 0)
          return <Banner tone="warning" message="Publish an offering first, and then promote it here." />;
        return <FormSelect {...field} label="Offering" options={options} />;
      }}
    </QueryView>
  );
}

export function CountriesField({ form: { control } }: { form: CampaignForm }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'countries' });
  const chosen = field.value;
  return (
    <Column gap="xs">
      <SearchSelect
        label="Add a country"
        hint={
          chosen.length === 0
            ? 'With none, it is shown to divers everywhere.'
            : 'Shown only to divers whose home town is in one of these.'
        }
        error={fieldState.error?.message}
        options={COUNTRY_OPTIONS.filter(({ value }) => !chosen.includes(value))}
        value=""
        onChange={(code) => field.onChange([...chosen, code])}
      />
      <Row gap="sm" wrap>
        {chosen.map((code) => (
          <Chip
            key={code}
            label={COUNTRY_NAMES[code] ?? code}
            onRemove={() => field.onChange(chosen.filter((other) => other !== code))}
          />
        ))}
      </Row>
    </Column>
  );
}
