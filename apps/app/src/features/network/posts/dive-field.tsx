import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { ScrollView } from 'react-native';
import { Button, Column, EmptyState, PickerField, QueryView, SearchField, Sheet } from '../../../ui/index.ts';
import { DiveRow, useLogEntry, useLogPages } from '../../logbook/index.ts';
import { DiveCard } from '../dives/dive-card.tsx';

interface DiveFieldProps {
  value: string | null;
  onChange: (diveId: string | null) => void;
}

function DiveChoices({ onChange }: Pick<DiveFieldProps, 'onChange'>): ReactNode {
  const [text, setText] = useState('');
  const log = useLogPages({ text: useDeferredValue(text) });
  return (
    <>
      <Column padding="lg">
        <SearchField label="Search your dives" value={text} onChange={setText} />
      </Column>
      <ScrollView keyboardShouldPersistTaps="handled">
        <QueryView query={log}>
          {({ pages: [latest = []] }) =>
            latest.length === 0 ? (
              <EmptyState icon={BookOpen} title="No dives found" />
            ) : (
              latest.map(({ dive }) => <DiveRow key={dive.id} dive={dive} onPress={() => onChange(dive.id)} />)
            )
          }
        </QueryView>
      </ScrollView>
    </>
  );
}

/** One of the diver's own dives, drawn as others will see it. */
export function DiveField({ value, onChange }: DiveFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const dive = useLogEntry(value ?? '').data?.dive;
  function choose(diveId: string | null): void {
    setOpen(false);
    onChange(diveId);
  }
  return (
    <Column gap="xs">
      {dive && <DiveCard dive={{ ...dive, sparkline: dive.profile?.sparkline ?? null }} />}
      {value ? (
        <Button compact variant="ghost" label="Remove dive" onPress={() => onChange(null)} />
      ) : (
        <PickerField
          label="Dive"
          icon={BookOpen}
          text=""
          placeholder="Choose from your log"
          onPress={() => setOpen(true)}
        />
      )}
      <Sheet visible={open} title="Choose a dive" scroll={false} padded={false} onClose={() => setOpen(false)}>
        <DiveChoices onChange={choose} />
      </Sheet>
    </Column>
  );
}
