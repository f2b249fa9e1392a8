import { MAX_OPERATOR_PHOTOS, type Operator, type OperatorInput } from '@scuba-social/core/operators';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Controller, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { Column, Disclosure, Field, FormTextField, type Option, Text } from '../../../ui/index.ts';
import { PhotosField } from '../../photos/index.ts';
import { COUNTRY_OPTIONS, currencyOptions, defaultsFor, timeZoneOptions } from './locale-options.ts';
import { SearchSelect } from './search-select.tsx';

interface ProfileFieldsProps {
  form: UseFormReturn<OperatorInput>;
  locked?: Operator['locked'];
}

function LocaleFields({ form: { control, setValue }, locked = {} }: ProfileFieldsProps): ReactNode {
  const values = useWatch({ control });
  const { errors, isSubmitted } = useFormState({ control });
  const country = values.country ?? '';

  function choose(setting: keyof typeof locked, value: string): void {
    const changes = { ...(setting === 'country' && value !== country && defaultsFor(value)), [setting]: value };
    for (const [name, changed] of Object.entries(changes) as [keyof typeof locked, string][]) {
      if (!locked[name]) setValue(name, changed, { shouldDirty: true, shouldValidate: isSubmitted });
    }
  }

  function field(setting: keyof typeof locked, label: string, options: Option[], hint: string): ReactNode {
    const value = values[setting] ?? '';
    if (locked[setting]) {
      return (
        <Field label={label} hint={`${locked[setting]} It cannot change now.`}>
          <Text>{options.find((option) => option.value === value)?.label ?? value}</Text>
        </Field>
      );
    }
    const error = errors[setting]?.message;
    return <SearchSelect {...{ label, hint, error, options, value }} onChange={(choice) => choose(setting, choice)} />;
  }

  return (
    <>
      {field('country', 'Country', COUNTRY_OPTIONS, 'Where your business and its bank account are registered.')}
      {field('currency', 'Currency', currencyOptions(country), 'All your prices are in it.')}
      {field('timeZone', 'Time zone', timeZoneOptions(country, values.timeZone), 'Departures are shown by this clock.')}
    </>
  );
}

export function ProfileFields({ form, locked }: ProfileFieldsProps): ReactNode {
  const { control } = form;
  const { errors } = useFormState({ control });
  return (
    <Column gap="lg">
      <FormTextField control={control} name="name" label="Business name" autoCapitalize="words" />
      <FormTextField control={control} name="location" label="Town or island" hint="As divers would search for it." />
      <LocaleFields form={form} locked={locked} />
      <FormTextField control={control} name="description" label="About your shop" multiline />
      <Field label="Photos">
        <Controller
          control={control}
          name="photoIds"
          render={({ field: { value, onChange } }) => (
            <PhotosField value={value} onChange={onChange} limit={MAX_OPERATOR_PHOTOS} />
          )}
        />
      </Field>
      <Disclosure
        title="Contact details"
        summary="Optional, and shown to everyone"
        icon={Phone}
        forceOpen={Boolean(errors.phone ?? errors.email ?? errors.website)}
      >
        <FormTextField control={control} name="phone" label="Phone" inputMode="tel" autoComplete="tel" />
        <FormTextField control={control} name="email" label="E-mail" inputMode="email" autoCapitalize="none" />
        <FormTextField control={control} name="website" label="Website" inputMode="url" autoCapitalize="none" />
      </Disclosure>
    </Column>
  );
}
