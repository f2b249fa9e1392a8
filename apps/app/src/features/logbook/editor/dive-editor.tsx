import { MAX_PHOTOS } from '@scuba-social/core/logbook';
import { type Quantity, unitOf } from '@scuba-social/core/units';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Eye from 'lucide-react-native/icons/eye';
import Fish from 'lucide-react-native/icons/fish';
import Users from 'lucide-react-native/icons/users';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import {
  Button,
  Column,
  Disclosure,
  FieldNote,
  FormDateField,
  FormNumberField,
  FormSelect,
  FormSwitchRow,
  FormTextField,
  FormTimeField,
  Row,
  Screen,
} from '../../../ui/index.ts';
import { VISIBILITY_OPTIONS } from '../../accounts/index.ts';
import { PhotosField } from '../../photos/index.ts';
import { CompanyFields } from './company-fields.tsx';
import type { DiveForm } from './dive-form.ts';
import { SightingsField } from './sightings-field.tsx';
import { SiteField } from './site-field.tsx';
import { TankFields } from './tank-fields.tsx';
import { type EditorStart, useDiveEditor } from './use-dive-editor.ts';

export function DiveEditor({ title, start }: { title: string; start: EditorStart }): ReactNode {
  const { form, save } = useDiveEditor(start);
  const { control, formState } = form;
  const { units, base } = start;
  const [visibility, sightings, tanks] = useWatch({ control, name: ['visibility', 'sightings', 'tanks'] });
  const symbol = (quantity: Quantity): string => unitOf(quantity, units).symbol;
  const hasError = (...fields: (keyof DiveForm)[]): boolean => fields.some((field) => field in formState.errors);
  const tankSummary = tanks.map(({ stored }, index) => stored.name ?? `Tank ${index + 1}`).join(', ');

  return (
    <Screen
      title={title}
      footer={
        <>
          {formState.isSubmitted && Object.keys(formState.errors).length > 0 && (
            <FieldNote error="Check the marked fields." />
          )}
          <Button
            label={base.draft ? 'Confirm dive' : 'Save dive'}
            variant="primary"
            loading={formState.isSubmitting}
            onPress={save}
          />
        </>
      }
    >
      <Column gap="lg">
        <SiteField form={form} />
        <Row gap="md" align="flex-start">
          <FormDateField grow control={control} name="date" label="Date" />
          <FormTimeField grow control={control} name="time" label="Time in" />
        </Row>
        <Row gap="md" align="flex-start">
          <FormNumberField grow control={control} name="maxDepthM" label="Max depth" unit={symbol('depth')} />
          <FormNumberField grow control={control} name="durationS" label="Bottom time" unit="min" />
        </Row>
        <Row gap="md" align="flex-start">
          <FormNumberField grow control={control} name="avgDepthM" label="Average depth" unit={symbol('depth')} />
          <FormNumberField
            grow
            signed
            control={control}
            name="waterTempC"
            label="Water temperature"
            unit={symbol('temperature')}
          />
        </Row>
        <FormTextField
          multiline
          control={control}
          name="notes"
          label="Notes"
          placeholder="What will you want to remember?"
        />
        <Controller
          control={control}
          name="photos"
          render={({ field, fieldState }) => (
            <PhotosField
              value={field.value}
              onChange={field.onChange}
              limit={MAX_PHOTOS}
              error={fieldState.error?.message}
            />
          )}
        />
      </Column>

      <Column gap="sm">
        <Disclosure
          title="Sightings"
          icon={Fish}
          summary={sightings.length > 0 ? `${sightings.length} species` : undefined}
          forceOpen={hasError('sightingText')}
        >
          <SightingsField form={form} />
        </Disclosure>
        <Disclosure title="Gas and tanks" icon={Cylinder} summary={tankSummary} forceOpen={hasError('tanks')}>
          <TankFields form={form} units={units} />
        </Disclosure>
        <Disclosure title="Visibility and weights" icon={Weight} forceOpen={hasError('visibilityM', 'weightsKg')}>
          <Row gap="md" align="flex-start">
            <FormNumberField grow control={control} name="visibilityM" label="Visibility" unit={symbol('depth')} />
            <FormNumberField grow control={control} name="weightsKg" label="Weights" unit={symbol('weight')} />
          </Row>
        </Disclosure>
        <Disclosure title="Buddies, trip and tags" icon={Users} forceOpen={hasError('buddyText', 'trip', 'tagText')}>
          <CompanyFields form={form} />
        </Disclosure>
        <Disclosure
          title="Sharing"
          icon={Eye}
          summary={VISIBILITY_OPTIONS.find(({ value }) => value === visibility)?.label}
        >
          <FormSelect control={control} name="visibility" label="Who can see this dive" options={VISIBILITY_OPTIONS} />
        </Disclosure>
        <FormSwitchRow control={control} name="favourite" label="Favourite" />
      </Column>
    </Screen>
  );
}
