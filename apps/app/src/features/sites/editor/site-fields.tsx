import type { Position } from '@scuba-social/core/common';
import { COUNTRY_NAMES, MAX_SITE_SPECIES, SITE_ENTRIES, SITE_KINDS, type SiteInput } from '@scuba-social/core/sites';
import { speciesLabel } from '@scuba-social/core/species';
import { unitOf } from '@scuba-social/core/units';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useUnits } from '../../../session/index.ts';
import {
  Banner,
  Chip,
  Disclosure,
  Field,
  FormChipGroup,
  FormNumberField,
  FormSegmentedControl,
  FormSelect,
  FormTextField,
  Row,
} from '../../../ui/index.ts';
import { PositionField } from '../../map/index.ts';
import { useSiteIndex, useSpeciesList } from '../directory/lists.ts';
import { useOrigins } from '../directory/origin.ts';
import { SpeciesSheet } from '../pickers/species-sheet.tsx';
import { DIFFICULTY_OPTIONS } from '../search/filter-sheet.tsx';
import { capitalise, ENTRY_LABELS } from '../wording.ts';
import { type SiteForm, UNKNOWN } from './site-form.ts';

const NOT_SURE = { value: UNKNOWN, label: 'Not sure' };
const ENTRY_OPTIONS = [...SITE_ENTRIES.map((value) => ({ value, label: ENTRY_LABELS[value] })), NOT_SURE];
const KIND_OPTIONS = SITE_KINDS.map((value) => ({ value, label: capitalise(value) }));
const COUNTRY_OPTIONS = Object.entries(COUNTRY_NAMES)
  .map(([value, label]) => ({ value, label }))
  .sort((a, b) => a.label.localeCompare(b.label));

/** A listed site this near may be the same one. */
const SAME_PLACE_KM = 0.5;
/** A listed site this near lends its region and country. */
const SAME_REGION_KM = 50;

function SpeciesField({ value, onChange }: { value: string[]; onChange: (names: string[]) => void }): ReactNode {
  const list = useSpeciesList().data;
  const [open, setOpen] = useState(false);
  function labelOf(name: string): string {
    const species = list?.find(({ canonicalName }) => canonicalName === name);
    return species ? speciesLabel(species) : name;
  }
  return (
    <Field label="Typical species">
      <Row wrap style={{ columnGap: 8 }}>
        {value.map((name) => (
          <Chip key={name} label={labelOf(name)} onRemove={() => onChange(value.filter((other) => other !== name))} />
        ))}
        {value.length < MAX_SITE_SPECIES && <Chip icon={Plus} label="Add a species" onPress={() => setOpen(true)} />}
      </Row>
      {open && (
        <SpeciesSheet
          title="Add a species"
          onClose={() => setOpen(false)}
          onChoose={({ canonicalName }) => {
            setOpen(false);
            onChange([...new Set([...value, canonicalName])]);
          }}
        />
      )}
    </Field>
  );
}

interface SiteFieldsProps {
  form: UseFormReturn<SiteForm, unknown, SiteInput>;
  siteId: string;
}

export function SiteFields({ form: { control, getValues, setValue, formState }, siteId }: SiteFieldsProps): ReactNode {
  const unit = unitOf('depth', useUnits()).symbol;
  const index = useSiteIndex().data;
  const { device, home } = useOrigins();
  const position = useWatch({ control, name: 'position' });
  const landmarks = useMemo(
    () =>
      index?.sites.filter(({ id }) => id !== siteId).map(({ id, name, lat, lng }) => ({ id, label: name, lat, lng })),
    [index, siteId],
  );
  const neighbour = (point: Position, radiusKm: number) =>
    index?.search({ near: point, radiusKm, among: ({ id }) => id !== siteId }).matches[0]?.site;
  const twin = position && formState.dirtyFields.position ? neighbour(position, SAME_PLACE_KM) : undefined;

  function borrowRegion(point: Position): void {
    const lender = neighbour(point, SAME_REGION_KM);
    if (!lender || getValues('region') !== '' || getValues('country') !== null) return;
    setValue('region', lender.region ?? '');
    setValue('country', lender.country);
  }

  const { errors } = formState;
  return (
    <>
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <Controller
        control={control}
        name="position"
        render={({ field, fieldState }) => (
          <PositionField
            label="Position"
            error={fieldState.error?.message}
            value={field.value}
            near={device ?? home}
            landmarks={landmarks}
            onChange={(point) => {
              field.onChange(point);
              borrowRegion(point);
            }}
          />
        )}
      />
      {twin && <Banner message={`${twin.name} is already in the directory, very close to this point.`} />}
      <Row gap="md">
        <FormNumberField control={control} name="minDepthM" label="Shallowest" unit={unit} grow />
        <FormNumberField control={control} name="maxDepthM" label="Deepest" unit={unit} grow />
      </Row>
      <FormSegmentedControl
        control={control}
        name="difficulty"
        label="Difficulty"
        options={[...DIFFICULTY_OPTIONS, NOT_SURE]}
      />
      <FormTextField control={control} name="description" label="Description" multiline />
      <Disclosure
        title="More details"
        summary="Safety notes, region, entry, kind and species"
        forceOpen={Boolean(errors.safetyNotes ?? errors.region)}
      >
        <FormTextField control={control} name="safetyNotes" label="Safety notes" multiline />
        <FormTextField control={control} name="region" label="Region" autoCapitalize="words" />
        <FormSelect control={control} name="country" label="Country" options={COUNTRY_OPTIONS} />
        <FormSegmentedControl control={control} name="entry" label="Entry" options={ENTRY_OPTIONS} />
        <FormChipGroup control={control} name="kinds" label="Kind" options={KIND_OPTIONS} />
        <Controller
          control={control}
          name="species"
          render={({ field }) => <SpeciesField value={field.value} onChange={field.onChange} />}
        />
      </Disclosure>
    </>
  );
}
