import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { ChipGroup, type ChipGroupProps, type ChoiceProps, SegmentedControl } from './choices.tsx';
import type { ClockFieldProps } from './clock-field-props.ts';
import { DateField, TimeField } from './clock-fields.tsx';
import { Select, type SelectProps } from './select.tsx';
import { NumberField, type NumberFieldProps, TextField, type TextFieldProps } from './text-field.tsx';
import { CheckboxRow, SwitchRow, type ToggleProps } from './toggles.tsx';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoundField<Props> = <Values extends FieldValues, Output>(
  props: Omit<Props, 'value' | 'onChange' | 'error'> & Binding<Values, Output>,
) => ReactNode;

/** Ties a field to react-hook-form. A `focusable` one takes the focus when it is the first to fail. */
function bind<Props extends { value: unknown }>(
  Component: (props: Props) => ReactNode,
  { blank, focusable }: { blank: Props['value']; focusable?: boolean },
): BoundField<Props> {
  return function Bound({ control, name, ...own }) {
    const { field, fieldState } = useController({ control, name });
    const bound = {
      ...own,
      ...(focusable && { ref: field.ref, onBlur: field.onBlur }),
      value: field.value ?? blank,
      onChange: field.onChange,
      error: fieldState.error?.message,
    };
    return <Component {...(bound as unknown as Props)} />;
  };
}

export const FormTextField = bind<TextFieldProps>(TextField, { blank: '', focusable: true });
export const FormNumberField = bind<NumberFieldProps>(NumberField, { blank: '', focusable: true });
export const FormDateField = bind<ClockFieldProps>(DateField, { blank: '' });
export const FormTimeField = bind<ClockFieldProps>(TimeField, { blank: '' });
export const FormSelect = bind<SelectProps<string>>(Select, { blank: null });
export const FormSegmentedControl = bind<ChoiceProps<string>>(SegmentedControl, { blank: null });
export const FormChipGroup = bind<ChipGroupProps<string>>(ChipGroup, { blank: [] });
export const FormSwitchRow = bind<ToggleProps>(SwitchRow, { blank: false });
export const FormCheckboxRow = bind<ToggleProps>(CheckboxRow, { blank: false });
