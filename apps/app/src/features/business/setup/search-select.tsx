import { nameSearch } from '@scuba-social/core/common';
import { type ReactNode, useState } from 'react';
import { type FieldProps, type Option, PickerField, RadioList } from '../../../ui/index.ts';
import { SearchSheet, SheetNote } from '../../sites/index.ts';

const searchOptions = nameSearch<Option>(({ label, value }) => [label, value]);

interface SearchSelectProps extends FieldProps {
  options: readonly Option[];
  value: string;
  onChange: (value: string) => void;
}

/** A Select for a list that is too long to scroll through. */
export function SearchSelect({ options, value, onChange, ...field }: SearchSelectProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { label } = field;

  function choose(choice: string): void {
    setOpen(false);
    onChange(choice);
  }

  function matches(text: string): ReactNode {
    const found = text === '' ? options : searchOptions(options, text);
    if (found.length === 0) return <SheetNote>Nothing has that name.</SheetNote>;
    return <RadioList label={label} options={found} value={value} onChange={choose} />;
  }

  return (
    <>
      <PickerField
        {...field}
        text={options.find((option) => option.value === value)?.label ?? value}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SearchSheet title={label} label="Search" onClose={() => setOpen(false)}>
          {matches}
        </SearchSheet>
      )}
    </>
  );
}
