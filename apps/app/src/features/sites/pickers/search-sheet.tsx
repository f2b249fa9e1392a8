import { LIMITS } from '@scuba-social/core/common';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { ScrollView } from 'react-native';
import { Column, SearchField, Sheet, Text } from '../../../ui/index.ts';

export const RESULTS_SHOWN = 30;

interface SearchSheetProps {
  title: string;
  label: string;
  onClose: () => void;
  /** The rows for what has been typed. */
  children: (text: string) => ReactNode;
}

/** A sheet with a search field above its results. Mount it to open it. */
export function SearchSheet({ title, label, onClose, children }: SearchSheetProps): ReactNode {
  const [typed, setTyped] = useState('');
  const text = useDeferredValue(typed).trim();
  return (
    <Sheet visible title={title} scroll={false} padded={false} onClose={onClose}>
      <Column padding="lg">
        <SearchField label={label} value={typed} onChange={setTyped} maxLength={LIMITS.nameLength} autoFocus />
      </Column>
      <ScrollView keyboardShouldPersistTaps="handled">{children(text)}</ScrollView>
    </Sheet>
  );
}

export function SheetNote({ children }: { children: string }): ReactNode {
  return (
    <Column padding="lg">
      <Text variant="small" color="muted">
        {children}
      </Text>
    </Column>
  );
}
