import { TIERS } from '@scuba-social/core/certifications';
import { HOUSING, PAY_PERIODS } from '@scuba-social/core/jobs';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Column, FormDateField, FormNumberField, FormSelect, FormTextField, Row, Section } from '../../../ui/index.ts';
import { COUNTRY_OPTIONS, SearchSelect } from '../../business/index.ts';
import { LanguagesField } from '../languages-field.tsx';
import { CATEGORY_OPTIONS, optionsOf, TYPE_OPTIONS } from '../wording.ts';
import { type JobForm, NO_RATING } from './job-form.ts';

const HOUSING_OPTIONS = optionsOf(HOUSING);
const PERIOD_OPTIONS = PAY_PERIODS.map((period) => ({ value: period, label: `Per ${period}` }));
const RATING_OPTIONS = [
  { value: NO_RATING, label: 'None' },
  ...TIERS.map(({ label, example }, tier) => ({ value: String(tier), label, description: example })),
];

export function JobFields({ form: { control }, currency }: { form: JobForm; currency: string }): ReactNode {
  const country = useController({ control, name: 'country' }).field;
  const languages = useController({ control, name: 'languages' }).field;
  return (
    <>
      <Column gap="lg">
        <FormTextField control={control} name="title" label="Title" placeholder="Such as: Summer dive instructor" />
        <FormSelect control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
        <FormSelect control={control} name="type" label="Type" options={TYPE_OPTIONS} />
        <FormTextField control={control} name="description" label="Description" multiline />
      </Column>
      <Section title="Where and when">
        <Row gap="md" align="flex-start">
          <FormTextField control={control} name="location" label="Town or region" autoCapitalize="words" grow />
          <SearchSelect
            label="Country"
            options={COUNTRY_OPTIONS}
            value={country.value}
            onChange={country.onChange}
            grow
          />
        </Row>
        <Row gap="md" align="flex-start">
          <FormDateField control={control} name="startsOn" label="Starts" hint="Optional" grow />
          <FormDateField control={control} name="endsOn" label="Ends" hint="The post closes then" grow />
        </Row>
      </Section>
      <Section title="What you offer">
        <Row gap="md" align="flex-start">
          <FormNumberField control={control} name="payMinMinor" label="Pay" unit={currency} hint="Optional" grow />
          <FormNumberField control={control} name="payMaxMinor" label="Up to" unit={currency} hint="For a range" grow />
        </Row>
        <FormSelect control={control} name="payPeriod" label="Period" options={PERIOD_OPTIONS} />
        <FormSelect control={control} name="housing" label="Housing" options={HOUSING_OPTIONS} />
        <FormTextField
          control={control}
          name="payNote"
          label="Extras"
          placeholder="Such as: plus commission and meals"
        />
      </Section>
      <Section title="What you need">
        <FormSelect control={control} name="minCertLevel" label="Required rating" options={RATING_OPTIONS} />
        <LanguagesField value={languages.value} onChange={languages.onChange} />
      </Section>
    </>
  );
}
