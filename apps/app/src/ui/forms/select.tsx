import { type ReactNode, useState } from 'react';
import { Sheet } from '../overlays/sheet.tsx';
import { type ChoiceProps, RadioList } from './choices.tsx';
import { PickerField } from './picker-field.tsx';

export type SelectProps<Value extends string> = ChoiceProps<Value> & { placeholder?: string };

export function Select<Value extends string>({ options, value, onChange, ...field }: SelectProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function choose(choice: Value): void {
    setOpen(false);
    onChange(choice);
  }

  return (
    <>
      <PickerField {...field} text={chosen?.label} icon={chosen?.icon} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={field.label} padded={false} onClose={() => setOpen(false)}>
        <RadioList label={field.label} options={options} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
