import { type Language, listLanguages } from '@scuba-social/core/jobs';
import { type ReactNode, useState } from 'react';
import { Button, ChipGroup, PickerField, Sheet } from '../../ui/index.ts';
import { LANGUAGE_OPTIONS } from './wording.ts';

export function LanguagesField({
  value,
  onChange,
}: {
  value: Language[];
  onChange: (value: Language[]) => void;
}): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <PickerField label="Languages" text={listLanguages(value) || undefined} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title="Languages"
        onClose={close}
        footer={<Button label="Done" variant="primary" onPress={close} />}
      >
        <ChipGroup label="Choose any" options={LANGUAGE_OPTIONS} value={value} onChange={onChange} />
      </Sheet>
    </>
  );
}
