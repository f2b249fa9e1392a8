import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactNode, useRef, useState } from 'react';
import { Column, IconButton, TextField } from '../../ui/index.ts';
import { Viewfinder } from './viewfinder.tsx';

/** A code that has been out of the camera's view this long counts as shown anew. */
const OUT_OF_VIEW_MS = 2000;

interface CodeScannerProps {
  /** Names the field for typing, such as "Card code". */
  label: string;
  /** Gets what was scanned or typed, unchecked. A code that stays in view is reported once. */
  onCode: (text: string) => void;
  /** While an earlier code is being looked up, no other is reported. */
  busy?: boolean;
  error?: string | undefined;
}

/** Reads a QR code with the camera, or takes it typed, pasted or from a hand scanner that types. It needs no signal. */
export function CodeScanner({ label, onCode, busy = false, error }: CodeScannerProps): ReactNode {
  const [typed, setTyped] = useState('');
  const inView = useRef({ text: '', seenAt: 0 });
  // On the web, expo-camera keeps calling the first callback that it was given.
  const latest = useRef({ onCode, busy });
  latest.current = { onCode, busy };

  function read(text: string): void {
    const isNew = text !== inView.current.text || Date.now() - inView.current.seenAt > OUT_OF_VIEW_MS;
    if (isNew && latest.current.busy) return;
    inView.current = { text, seenAt: Date.now() };
    if (isNew) latest.current.onCode(text);
  }

  const canSubmit = typed.trim() !== '' && !busy;
  function submit(): void {
    if (canSubmit) onCode(typed);
  }

  return (
    <Column gap="lg">
      <Viewfinder onRead={read} />
      <TextField
        label={label}
        placeholder="Or type it here"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        selectTextOnFocus
        value={typed}
        error={error}
        onChange={setTyped}
        onSubmitEditing={submit}
        trailing={<IconButton icon={ArrowRight} label="Look up" color="teal" disabled={!canSubmit} onPress={submit} />}
      />
    </Column>
  );
}
