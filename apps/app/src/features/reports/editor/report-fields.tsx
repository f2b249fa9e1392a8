import { MAX_REPORT_PHOTOS, REPORT_TYPES, type ReportInput, SEVERITIES } from '@scuba-social/core/reports';
import { CURRENTS } from '@scuba-social/core/sites';
import { unitOf } from '@scuba-social/core/units';
import type { ReactNode } from 'react';
import { type Control, Controller, useController, useWatch } from 'react-hook-form';
import { useUnits } from '../../../session/index.ts';
import {
  Banner,
  Chip,
  Column,
  Field,
  FormNumberField,
  FormSegmentedControl,
  FormSelect,
  FormTextField,
  Row,
  space,
} from '../../../ui/index.ts';
import { PositionField } from '../../map/index.ts';
import { PhotosField } from '../../photos/index.ts';
import { CURRENT_LABELS, SitePicker, useOrigins, useSiteIndex } from '../../sites/index.ts';
import { SEVERITY_LOOKS, TYPES } from '../wording.ts';
import type { ReportForm } from './report-form.ts';

interface FieldsProps {
  control: Control<ReportForm, unknown, ReportInput>;
}

const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({ value, label: SEVERITY_LOOKS[value].label }));
const PLACE_OPTIONS = [
  { value: 'site', label: 'At a site' },
  { value: 'point', label: 'A point on the map' },
];
const CURRENT_OPTIONS = [
  { value: 'unknown', label: 'Not sure' },
  ...CURRENTS.map((value) => ({ value, label: CURRENT_LABELS[value] })),
];

function TypeField({ control }: FieldsProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'type' });
  return (
    <Field label="Type" error={fieldState.error?.message}>
      <Row role="group" aria-label="Type" wrap style={{ columnGap: space.sm }}>
        {REPORT_TYPES.map((type) => (
          <Chip
            key={type}
            icon={TYPES[type].icon}
            label={TYPES[type].label}
            selected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </Row>
    </Field>
  );
}

function PlaceFields({ control }: FieldsProps): ReactNode {
  const place = useWatch({ control, name: 'place' });
  const { field: site, fieldState } = useController({ control, name: 'siteId' });
  const { field: position } = useController({ control, name: 'position' });
  const { device, home } = useOrigins();
  const chosen = useSiteIndex().data?.find(site.value ?? '');
  const error = fieldState.error?.message;
  return (
    <Column gap="md">
      <FormSegmentedControl control={control} name="place" label="Where" options={PLACE_OPTIONS} />
      {place === 'site' ? (
        <SitePicker
          label="Site"
          value={{ siteId: site.value, siteName: chosen?.name ?? '' }}
          onChange={({ siteId }) => site.onChange(siteId)}
          error={error}
        />
      ) : (
        <PositionField
          label="Position"
          hint="Anyone who is signed in can see this point."
          value={position.value}
          onChange={position.onChange}
          near={chosen ?? device ?? home}
          error={position.value ? undefined : error}
        />
      )}
    </Column>
  );
}

function ReadingFields({ control }: FieldsProps): ReactNode {
  const units = useUnits();
  const [degrees, length] = [unitOf('temperature', units).symbol, unitOf('depth', units).symbol];
  return (
    <Column gap="md">
      <Row gap="md" align="flex-start">
        <FormNumberField control={control} name="waterTempC" label="Water temperature" unit={degrees} signed grow />
        <FormNumberField control={control} name="visibilityM" label="Visibility" unit={length} grow />
      </Row>
      <FormSelect control={control} name="current" label="Current" options={CURRENT_OPTIONS} />
    </Column>
  );
}

export function ReportFields({ control }: FieldsProps): ReactNode {
  const [type, severity, place] = useWatch({ control, name: ['type', 'severity', 'place'] });
  const reach =
    place === 'site'
      ? 'Divers who favourited this site or dived it lately are alerted at once.'
      : 'A point on the map alerts nobody. Choose a site to alert its divers.';
  return (
    <>
      <TypeField control={control} />
      <PlaceFields control={control} />
      {type === 'conditions' && <ReadingFields control={control} />}
      <Column gap="sm">
        <FormSegmentedControl control={control} name="severity" label="Severity" options={SEVERITY_OPTIONS} />
        {severity === 'danger' && (
          <Banner tone="warning" message={`${reach} In an emergency, call the emergency services first.`} />
        )}
      </Column>
      <FormTextField
        control={control}
        name="text"
        label="What did you see?"
        placeholder={type ? TYPES[type].prompt : undefined}
        multiline
      />
      <Controller
        control={control}
        name="photoIds"
        render={({ field }) => <PhotosField limit={MAX_REPORT_PHOTOS} value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
