import { AGENCIES, AGENCY_LEVELS, type CardInput, SPECIALTIES, tierLabel } from '@scuba-social/core/certifications';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import {
  Column,
  FormDateField,
  FormTextField,
  type Option,
  Row,
  Section,
  Text,
  wallClockOf,
} from '../../../ui/index.ts';
import { PhotosField } from '../../photos/index.ts';
import { PHOTO_AUDIENCE } from '../wording.ts';
import { OpenSelect } from './open-select.tsx';

const AGENCY_OPTIONS = AGENCIES.map((agency) => ({ value: agency, label: agency }));

function levelOptions(agency: string): Option[] {
  const levels = Object.entries(AGENCIES.includes(agency) ? (AGENCY_LEVELS[agency] ?? {}) : {});
  return [
    ...levels.map(([level, tier]) => ({
      value: level,
      label: level,
      description: level === tierLabel(tier) ? undefined : `Counts as ${tierLabel(tier)}`,
    })),
    ...SPECIALTIES.map((specialty) => ({ value: specialty, label: specialty, description: 'Specialty' })),
  ];
}

export function CardFields({ control }: { control: Control<CardInput> }): ReactNode {
  const agency = useController({ control, name: 'agency' });
  const level = useController({ control, name: 'level' });
  const photo = useController({ control, name: 'photoId' });
  return (
    <>
      <Column gap="lg">
        <OpenSelect
          label="Agency"
          otherLabel="Name of the agency"
          options={AGENCY_OPTIONS}
          value={agency.field.value}
          error={agency.fieldState.error?.message}
          onChange={agency.field.onChange}
        />
        <OpenSelect
          label="Level"
          otherLabel="Name of the level"
          options={levelOptions(agency.field.value)}
          value={level.field.value}
          error={level.fieldState.error?.message}
          onChange={level.field.onChange}
        />
        <FormTextField control={control} name="holderName" label="Name on the card" autoCapitalize="words" />
        <Row gap="md" align="flex-start">
          <FormTextField
            control={control}
            name="number"
            label="Number"
            autoCapitalize="characters"
            autoCorrect={false}
            grow
          />
          <FormDateField
            control={control}
            name="issuedOn"
            label="Issue date"
            max={wallClockOf(new Date()).slice(0, 10)}
            grow
          />
        </Row>
      </Column>
      <Section title="Photo of the card">
        <Text variant="small" color="muted">
          {PHOTO_AUDIENCE}
        </Text>
        <PhotosField
          limit={1}
          value={photo.field.value ? [photo.field.value] : []}
          onChange={([id]) => photo.field.onChange(id ?? null)}
        />
      </Section>
    </>
  );
}
