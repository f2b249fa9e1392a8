import { cancellationPolicySchema, describePolicy } from '@scuba-social/core/bookings';
import { TIERS } from '@scuba-social/core/certifications';
import { newId } from '@scuba-social/core/common';
import { MAX_EXTRAS, MAX_OFFERING_PHOTOS } from '@scuba-social/core/offerings';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Controller, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import {
  Button,
  Column,
  counted,
  Disclosure,
  Field,
  FormNumberField,
  FormSegmentedControl,
  FormSelect,
  FormTextField,
  IconButton,
  Row,
  Text,
} from '../../../ui/index.ts';
import { KIND_OPTIONS } from '../../offerings/index.ts';
import { PhotosField } from '../../photos/index.ts';
import { type SiteChoice, SitePicker } from '../../sites/index.ts';
import { NO_TIER, type OfferingForm, readPolicy } from './offering-form.ts';

const TIER_OPTIONS = [
  { value: NO_TIER, label: 'None needed' },
  ...TIERS.map(({ label, example }, tier) => ({ value: String(tier), label, description: example })),
];

interface FieldsProps {
  form: OfferingForm;
  currency: string;
}

function PolicyFields({ form: { control } }: Pick<FieldsProps, 'form'>): ReactNode {
  const policy = cancellationPolicySchema.safeParse(readPolicy(useWatch({ control, name: 'cancellationPolicy' }))).data;
  const summary = policy && describePolicy(policy);
  const { errors } = useFormState({ control });
  return (
    <Disclosure
      title="Cancellation policy"
      summary={summary}
      icon={Undo}
      forceOpen={Boolean(errors.cancellationPolicy)}
    >
      <FormNumberField
        integer
        control={control}
        name="cancellationPolicy.freeUntilHours"
        label="Full refund until"
        unit="hours before"
      />
      <FormNumberField
        integer
        control={control}
        name="cancellationPolicy.lateRefundPct"
        label="Refund after that"
        unit="%"
      />
      {summary && <Text variant="small" color="muted">{`Divers will read: ${summary}`}</Text>}
    </Disclosure>
  );
}

function ExtraFields({ form: { control }, currency }: FieldsProps): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'extras', keyName: 'key' });
  const { errors } = useFormState({ control });
  const summary = fields.length > 0 ? counted(fields.length, 'extra') : 'Nitrox, gear or a park fee, per person';
  return (
    <Disclosure title="Extras" summary={summary} icon={PackagePlus} forceOpen={Boolean(errors.extras)}>
      {fields.map(({ key }, index) => (
        <Row key={key} gap="sm" align="flex-start">
          <FormTextField grow control={control} name={`extras.${index}.name`} label={`Extra ${index + 1}`} />
          <Column style={{ width: 124 }}>
            <FormNumberField
              control={control}
              name={`extras.${index}.priceMinor`}
              label={`Price ${index + 1}`}
              unit={currency}
            />
          </Column>
          <Column style={{ marginTop: 28 }}>
            <IconButton icon={Trash} color="muted" label={`Remove extra ${index + 1}`} onPress={() => remove(index)} />
          </Column>
        </Row>
      ))}
      {fields.length < MAX_EXTRAS && (
        <Button
          compact
          label="Add an extra"
          icon={Plus}
          onPress={() => append({ id: newId(), name: '', priceMinor: '' })}
        />
      )}
    </Disclosure>
  );
}

export function OfferingFields({ form, currency }: FieldsProps): ReactNode {
  const { control, setValue } = form;
  const [siteId, siteName] = useWatch({ control, name: ['siteId', 'siteName'] });

  function chooseSite(site: SiteChoice): void {
    setValue('siteId', site.siteId, { shouldDirty: true });
    setValue('siteName', site.siteName);
  }

  return (
    <Column gap="lg">
      <FormSegmentedControl control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <FormTextField control={control} name="title" label="Title" placeholder="Two-tank morning boat" />
      <Row gap="md">
        <FormNumberField grow control={control} name="priceMinor" label="Price per person" unit={currency} />
        <FormNumberField
          grow
          integer
          control={control}
          name="depositPct"
          label="Deposit"
          unit="%"
          hint="At 0%, divers book without paying."
        />
      </Row>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        hint="What is included, where to meet, what to bring."
        multiline
      />
      <Field label="Photos">
        <Controller
          control={control}
          name="photoIds"
          render={({ field: { value, onChange } }) => (
            <PhotosField value={value} onChange={onChange} limit={MAX_OFFERING_PHOTOS} />
          )}
        />
      </Field>
      <SitePicker
        label="Site"
        hint="Optional. The offering also appears on that site’s page."
        value={{ siteId, siteName }}
        onChange={chooseSite}
      />
      <FormSelect control={control} name="minCertLevel" label="Minimum certification" options={TIER_OPTIONS} />
      <PolicyFields form={form} />
      <ExtraFields form={form} currency={currency} />
    </Column>
  );
}
