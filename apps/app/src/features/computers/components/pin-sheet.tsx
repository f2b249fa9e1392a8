import { PIN_DIGITS } from '@scuba-social/dive-io/computers';
import { type ReactNode, useState } from 'react';
import { Button, Sheet, TextField } from '../../../ui/index.ts';
import type { PinQuestion } from '../download/use-download.ts';

const PIN = new RegExp(`^\\d{1,${PIN_DIGITS}}$`);

export function PinSheet({ question, onCancel }: { question: PinQuestion; onCancel(): void }): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState(question.attempt > 1 ? 'The computer refused that PIN. Try again.' : undefined);

  function submit(): void {
    const pin = text.replace(/\s/g, '');
    if (PIN.test(pin)) question.answer(pin);
    else setError(`Enter the PIN's digits, ${PIN_DIGITS} at most.`);
  }

  return (
    <Sheet
      visible
      title="Pair your computer"
      onClose={onCancel}
      footer={<Button label="Pair" variant="primary" onPress={submit} />}
    >
      <TextField
        label="PIN"
        hint="The computer shows it now. You need it only once."
        autoFocus
        inputMode="numeric"
        value={text}
        error={error}
        onChange={setText}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
