import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Column, TextField } from '../../../ui/index.ts';
import { Suggestions } from './suggestions.tsx';
import type { DiveFormApi } from './use-dive-editor.ts';

export function SiteField({ form }: { form: DiveFormApi }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'site' });
  const site = field.value;
  // Renaming keeps a position that a computer recorded, but not a link to another site.
  const rename = (siteName: string): void =>
    field.onChange({ siteName, siteId: null, position: site.siteId ? null : site.position });
  return (
    <Column gap="xs">
      <TextField
        label="Site"
        icon={MapPin}
        placeholder="Where did you dive?"
        autoCapitalize="words"
        value={site.siteName}
        onChange={rename}
        error={fieldState.error?.message}
      />
      {site.siteId === null && (
        <Suggestions
          itemsOf={({ siteId, siteName, position }) => [{ siteId, siteName, position }]}
          nameOf={({ siteName }) => siteName}
          typed={site.siteName}
          onPick={field.onChange}
        />
      )}
    </Column>
  );
}
