import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Chip, Column, IconButton, Row, space, TextField } from '../../../ui/index.ts';
import { newNames } from './dive-form.ts';

interface NamesFieldProps {
  label: string;
  /** Names the button that adds what is typed. */
  addLabel: string;
  names: readonly string[];
  text: string;
  error?: string;
  onText: (text: string) => void;
  onAdd: (names: string[]) => void;
  onRemove: (name: string) => void;
  /** Suggestions. */
  children?: ReactNode;
}

/** A list of short names as chips, with a box for the next. */
export function NamesField({
  label,
  addLabel,
  names,
  text,
  error,
  onText,
  onAdd,
  onRemove,
  children,
}: NamesFieldProps): ReactNode {
  function add(): void {
    onAdd(newNames(text, names));
    onText('');
  }
  return (
    <Column gap="xs">
      <TextField
        label={label}
        value={text}
        error={error}
        onChange={onText}
        onSubmitEditing={add}
        submitBehavior="submit"
        blurOnSubmit={false}
        trailing={text.trim() !== '' && <IconButton icon={Plus} label={addLabel} color="teal" onPress={add} />}
      />
      {names.length > 0 && (
        <Row wrap style={{ columnGap: space.sm }}>
          {names.map((name) => (
            <Chip key={name} selected label={name} onRemove={() => onRemove(name)} />
          ))}
        </Row>
      )}
      {children}
    </Column>
  );
}
