import { AIR_O2_PCT, MAX_TANKS, TANK_PRESETS, type Tank } from '@scuba-social/core/logbook';
import { TANK_WORKING_PSI, type Units, unitOf } from '@scuba-social/core/units';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button, Column, FormNumberField, IconButton, Row, Select, Text } from '../../../ui/index.ts';
import { toTankForm, toText } from './dive-form.ts';
import type { DiveFormApi } from './use-dive-editor.ts';

const TANK_OF_AIR: Tank = { name: null, volumeL: null, startBar: null, endBar: null, o2Pct: AIR_O2_PCT, hePct: null };
const PRESET_OPTIONS = TANK_PRESETS.map(({ name }) => ({ value: name, label: name }));

interface TankFieldsProps {
  form: DiveFormApi;
  units: Units;
}

function OneTank({
  form,
  units,
  index,
  onRemove,
}: TankFieldsProps & { index: number; onRemove: () => void }): ReactNode {
  const { control } = form;
  const path = `tanks.${index}` as const;
  const size = useWatch({ control, name: `${path}.volumeL` });
  const title = `Tank ${index + 1}`;
  const pressureUnit = unitOf('pressure', units).symbol;

  function choosePreset(name: string): void {
    const preset = TANK_PRESETS.find((candidate) => candidate.name === name);
    if (!preset) return;
    form.setValue(`${path}.stored`, { ...form.getValues(`${path}.stored`), ...preset });
    form.setValue(`${path}.volumeL`, toText('tankSize', preset.volumeL, units), { shouldDirty: true });
  }

  return (
    <Column gap="md" role="group" aria-label={title}>
      <Row justify="space-between">
        <Text variant="strong">{title}</Text>
        <IconButton icon={X} label={`Remove ${title}`} color="muted" onPress={onRemove} />
      </Row>
      <Row gap="md" align="flex-start">
        <Select
          grow
          label="Type"
          placeholder="Other"
          options={PRESET_OPTIONS}
          value={TANK_PRESETS.find(({ volumeL }) => toText('tankSize', volumeL, units) === size)?.name}
          onChange={choosePreset}
        />
        <FormNumberField
          grow
          control={control}
          name={`${path}.volumeL`}
          label="Size"
          unit={unitOf('tankSize', units).symbol}
          hint={units === 'imperial' ? `At ${TANK_WORKING_PSI.toLocaleString()} psi` : undefined}
        />
      </Row>
      <Row gap="md" align="flex-start">
        <FormNumberField grow control={control} name={`${path}.startBar`} label="Start pressure" unit={pressureUnit} />
        <FormNumberField grow control={control} name={`${path}.endBar`} label="End pressure" unit={pressureUnit} />
      </Row>
      <Row gap="md" align="flex-start">
        <FormNumberField grow control={control} name={`${path}.o2Pct`} label="Oxygen" unit="%" />
        <FormNumberField grow control={control} name={`${path}.hePct`} label="Helium" unit="%" />
      </Row>
    </Column>
  );
}

export function TankFields({ form, units }: TankFieldsProps): ReactNode {
  const tanks = useFieldArray({ control: form.control, name: 'tanks' });
  return (
    <>
      {tanks.fields.map(({ id }, index) => (
        <OneTank key={id} form={form} units={units} index={index} onRemove={() => tanks.remove(index)} />
      ))}
      {tanks.fields.length < MAX_TANKS && (
        <Button
          compact
          label="Add a tank"
          icon={Plus}
          onPress={() => tanks.append(toTankForm(TANK_OF_AIR, units), { shouldFocus: false })}
        />
      )}
    </>
  );
}
