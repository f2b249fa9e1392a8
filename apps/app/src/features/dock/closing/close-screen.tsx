import { zodResolver } from '@hookform/resolvers/zod';
import { type Closing, isAboard, MAX_BOAT_DIVES, type Manifest } from '@scuba-social/core/departures';
import { dayIn } from '@scuba-social/core/offerings';
import { CURRENTS } from '@scuba-social/core/sites';
import { unitOf } from '@scuba-social/core/units';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { type UseFormReturn, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { api } from '../../../api/index.ts';
import { useLeaveGuard, useNavigator, useParams } from '../../../navigation/index.ts';
import { useUnits } from '../../../session/index.ts';
import {
  Banner,
  Button,
  Card,
  confirm,
  counted,
  FormChipGroup,
  FormDateField,
  FormNumberField,
  FormSegmentedControl,
  FormTextField,
  FormTimeField,
  IconButton,
  Row,
  Screen,
  Section,
  Text,
  toast,
  useSubmit,
} from '../../../ui/index.ts';
import { CURRENT_LABELS, SitePicker } from '../../sites/index.ts';
import { ManifestGate } from '../manifest-gate.tsx';
import { pathOf, useRefreshDock } from '../queries.ts';
import { describeWhen, people } from '../wording.ts';
import { expectedDives, nextDive, type TypedClosing, typedClosingSchema } from './closing-form.ts';

const CURRENT_OPTIONS = CURRENTS.map((value) => ({ value, label: CURRENT_LABELS[value] }));

interface DiveFieldsProps {
  form: UseFormReturn<TypedClosing, unknown, Closing>;
  index: number;
  manifest: Manifest;
}

function DiveFields({ form, index, manifest: { departure, passengers } }: DiveFieldsProps): ReactNode {
  const { control, formState } = form;
  const units = useUnits();
  const at = `dives.${index}` as const;
  const [siteId, siteName] = useWatch({ control, name: [`${at}.siteId`, `${at}.siteName`] });
  const [min, max] = [departure.startAt, departure.endAt].map((instant) =>
    dayIn(new Date(instant), departure.timeZone),
  );
  const aboard = passengers.filter(isAboard).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Card gap="lg">
      <SitePicker
        freeText
        label="Site"
        value={{ siteId, siteName }}
        error={formState.errors.dives?.[index]?.siteName?.message}
        onChange={(site) => {
          form.setValue(`${at}.siteId`, site.siteId);
          form.setValue(`${at}.siteName`, site.siteName, { shouldDirty: true, shouldValidate: formState.isSubmitted });
        }}
      />
      {min !== max && <FormDateField control={control} name={`${at}.day`} label="Day" min={min} max={max} />}
      <Row gap="md" align="flex-start">
        <FormTimeField grow control={control} name={`${at}.startAt`} label="Time in" />
        <FormNumberField grow integer control={control} name={`${at}.durationMin`} label="Bottom time" unit="min" />
      </Row>
      <FormTextField control={control} name={`${at}.guide`} label="Guide" autoCapitalize="words" />
      <Row gap="md" align="flex-start">
        <FormNumberField
          grow
          signed
          control={control}
          name={`${at}.waterTempC`}
          label="Water temperature"
          unit={unitOf('temperature', units).symbol}
        />
        <FormNumberField
          grow
          control={control}
          name={`${at}.visibilityM`}
          label="Visibility"
          unit={unitOf('depth', units).symbol}
        />
      </Row>
      <FormSegmentedControl control={control} name={`${at}.current`} label="Current" options={CURRENT_OPTIONS} />
      {aboard.length > 0 && (
        <FormChipGroup control={control} name={`${at}.satOutIds`} label="Sat this one out" options={aboard} />
      )}
    </Card>
  );
}

function CloseDeparture({ manifest }: { manifest: Manifest }): ReactNode {
  const { departure, passengers, rollCalls } = manifest;
  const navigator = useNavigator();
  const refresh = useRefreshDock();
  const form = useForm<TypedClosing, unknown, Closing>({
    resolver: zodResolver(typedClosingSchema(useUnits())),
    defaultValues: { dives: expectedDives(manifest) },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'dives' });
  const leave = useLeaveGuard(form.formState.isDirty);
  const offered = passengers.filter((passenger) => isAboard(passenger) && passenger.hasAccount).length;
  const missing = rollCalls.at(-1)?.missing ?? [];

  const { submit, busy, failure } = useSubmit(form, async (body) => {
    const message = `${counted(body.dives.length, 'dive')} will be recorded under the shop’s name. This cannot be changed later.`;
    if (!(await confirm({ title: 'Close this departure?', message, confirmLabel: 'Close departure' }))) return;
    const path = pathOf(departure);
    await api.POST('/api/operators/{operatorId}/departures/{slotId}/closing', { params: { path }, body });
    await refresh();
    toast('Departure closed.');
    leave();
    navigator.popTo('Manifest', path);
  });
  return (
    <Screen
      title="Close departure"
      subtitle={describeWhen(departure)}
      footer={<Button label="Close and stamp logs" variant="primary" loading={busy} onPress={submit} />}
    >
      {missing.length > 0 && (
        <Banner
          tone="danger"
          title="Missing at the last roll call"
          message={missing.map(({ name }) => name).join(', ')}
        />
      )}
      <Text color="muted">
        Each checked-in diver with an account ({people(offered)}) gets these dives as private drafts, stamped by the
        shop.
      </Text>
      {fields.map((field, index) => (
        <Section
          key={field.id}
          title={`Dive ${index + 1}`}
          action={<IconButton icon={Trash} label={`Remove dive ${index + 1}`} onPress={() => remove(index)} />}
        >
          <DiveFields form={form} index={index} manifest={manifest} />
        </Section>
      ))}
      {fields.length < MAX_BOAT_DIVES && (
        <Button
          label="Add a dive"
          icon={Plus}
          onPress={() => append(nextDive(manifest, form.getValues('dives').at(-1)))}
        />
      )}
      {failure}
    </Screen>
  );
}

export function CloseDepartureScreen(): ReactNode {
  return (
    <ManifestGate {...useParams('CloseDeparture')} title="Close departure">
      {({ manifest }) => <CloseDeparture manifest={manifest} />}
    </ManifestGate>
  );
}
