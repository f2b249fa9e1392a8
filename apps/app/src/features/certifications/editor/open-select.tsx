import { type ReactNode, useState } from 'react';
import { type Option, Select, TextField } from '../../../ui/index.ts';

const OTHER: Option = { value: 'something-else', label: 'Something else' };

interface OpenSelectProps {
  label: string;
  /** Names the field that appears for an answer that is not in the list. */
  otherLabel: string;
  options: Option[];
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

/** A list to choose from that also takes any other answer. */
export function OpenSelect({ label, otherLabel, options, value, error, onChange }: OpenSelectProps): ReactNode {
  const [choseOther, setChoseOther] = useState(false);
  const isOther = choseOther || (value !== '' && !options.some((option) => option.value === value));

  function choose(choice: string): void {
    setChoseOther(choice === OTHER.value);
    onChange(choice === OTHER.value ? '' : choice);
  }

  function type(text: string): void {
    setChoseOther(true);
    onChange(text);
  }

  return (
    <>
      <Select
        label={label}
        options={[...options, OTHER]}
        value={isOther ? OTHER.value : value}
        error={isOther ? undefined : error}
        onChange={choose}
      />
      {isOther && <TextField label={otherLabel} autoCapitalize="words" value={value} error={error} onChange={type} />}
    </>
  );
}
