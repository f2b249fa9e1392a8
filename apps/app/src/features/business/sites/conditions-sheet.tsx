import { zodResolver } from '@hookform/resolvers/zod';
import { postedConditionsSchema, type ShowcasedSite } from '@scuba-social/core/operators';
import { CURRENTS, type Current, type Readings } from '@scuba-social/core/sites';
import { parseTypedNumber, type Unit, unitOf } from '@scuba-social/core/units';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { api } from '../../../api/index.ts';
import { useUnits } from '../../../session/index.ts';
import { Button, FormNumberField, FormSegmentedControl, Row, Sheet, toast, useSubmit } from '../../../ui/index.ts';
import { CURRENT_LABELS } from '../../sites/index.ts';

const CURRENT_OPTIONS = CURRENTS.map((value) => ({ value, label: CURRENT_LABELS[value] }));

interface TypedReadings {
  waterTempC: string;
  visibilityM: string;
  current: Current | null;
}

function toMetric(typed: string, unit: Unit): number | null {
  const value = parseTypedNumber(typed);
  return value === null ? null : unit.toMetric(value);
}

interface ConditionsSheetProps {
  operatorId: string;
  site: ShowcasedSite;
  onClose: () => void;
}

export function ConditionsSheet({ operatorId, site, onClose }: ConditionsSheetProps): ReactNode {
  const units = useUnits();
  const [temperature, distance] = [unitOf('temperature', units), unitOf('depth', units)];
  const toReadings = (typed: TypedReadings): Readings => ({
    waterTempC: toMetric(typed.waterTempC, temperature),
    visibilityM: toMetric(typed.visibilityM, distance),
    current: typed.current,
  });
  const form = useForm({
    resolver: zodResolver(z.custom<TypedReadings>().transform(toReadings).pipe(postedConditionsSchema)),
    defaultValues: { waterTempC: '', visibilityM: '', current: null },
  });
  const { control } = form;
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    const path = { operatorId, siteId: site.id };
    await api.POST('/api/operators/{operatorId}/sites/{siteId}/conditions', { params: { path }, body });
    onClose();
    toast(`Conditions posted on ${site.name}.`);
  });
  return (
    <Sheet
      visible
      title={`${site.name} today`}
      onClose={onClose}
      footer={<Button label="Post conditions" variant="primary" loading={busy} onPress={submit} />}
    >
      <Row gap="md">
        <FormNumberField
          grow
          signed
          control={control}
          name="waterTempC"
          label="Water temperature"
          unit={temperature.symbol}
        />
        <FormNumberField grow control={control} name="visibilityM" label="Visibility" unit={distance.symbol} />
      </Row>
      <FormSegmentedControl control={control} name="current" label="Current" options={CURRENT_OPTIONS} />
      {failure}
    </Sheet>
  );
}
