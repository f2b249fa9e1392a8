import { type ReactNode, useState } from 'react';
import { Banner, Button, errorMessage, Sheet } from '../../../ui/index.ts';

interface ChangeSheetProps {
  title: string;
  actionLabel: string;
  /** Null while there is nothing to apply. */
  onApply: (() => Promise<void>) | null;
  onClose: () => void;
  children: ReactNode;
}

/** A form that closes once its change is saved, and otherwise says why it was not. */
export function ChangeSheet({ title, actionLabel, onApply, onClose, children }: ChangeSheetProps): ReactNode {
  const [saving, setSaving] = useState(false);
  // Kept with the form that it was about, so that it goes once the form changes.
  const [failure, setFailure] = useState<{ message: string; form: ReactNode } | null>(null);

  async function apply(): Promise<void> {
    setSaving(true);
    try {
      await onApply?.();
      onClose();
    } catch (error) {
      setFailure({ message: errorMessage(error), form: children });
      setSaving(false);
    }
  }

  const footer = <Button label={actionLabel} variant="primary" disabled={!onApply} loading={saving} onPress={apply} />;
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      {children}
      {failure && failure.form === children && (
        <Banner tone="danger" title="Nothing was changed" message={failure.message} />
      )}
    </Sheet>
  );
}
