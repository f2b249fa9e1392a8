import { LIMITS } from '@scuba-social/core/common';
import { JOB_CATEGORIES, type JobFilters } from '@scuba-social/core/jobs';
import Briefcase from 'lucide-react-native/icons/briefcase';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useEffect, useState } from 'react';
import { Chip, ChipBar, Column, Menu, Row, SearchField, space } from '../../../ui/index.ts';
import { CATEGORY_OPTIONS, TYPE_OPTIONS } from '../wording.ts';
import { CompanyFilter } from './company-filter.tsx';

interface FilterBarProps {
  filters: JobFilters;
  onChange: (changes: JobFilters) => void;
}

/** The address holds the trimmed words, a moment after they are typed. The field empties when they are cleared there. */
function useTypedWords(
  words: string | undefined,
  onWords: (words: string | undefined) => void,
): { value: string; onChange: (text: string) => void } {
  const [value, setValue] = useState(words ?? '');
  useEffect(() => {
    if (words === undefined) setValue('');
  }, [words]);
  return {
    value,
    onChange(text) {
      setValue(text);
      onWords(text.trim() || undefined);
    },
  };
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { type, category, operatorId } = filters;
  const keywords = useTypedWords(filters.q, (q) => onChange({ q }));
  const place = useTypedWords(filters.location, (location) => onChange({ location }));
  return (
    <Column gap="xs">
      <Row gap="sm" style={{ paddingHorizontal: space.lg, paddingTop: space.md }}>
        <SearchField label="Keywords" maxLength={LIMITS.nameLength} grow {...keywords} />
        <SearchField label="Location" icon={MapPin} maxLength={LIMITS.nameLength} grow {...place} />
      </Row>
      <ChipBar>
        <CompanyFilter value={operatorId} onChange={(id) => onChange({ operatorId: id })} />
        {TYPE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={type === value}
            onPress={() => onChange({ type: type === value ? undefined : value })}
          />
        ))}
        {category ? (
          <Chip label={JOB_CATEGORIES[category]} icon={Briefcase} onRemove={() => onChange({ category: undefined })} />
        ) : (
          <Menu
            label="Category"
            items={CATEGORY_OPTIONS.map(({ value, label }) => ({
              label,
              onPress: () => onChange({ category: value }),
            }))}
            trigger={(open) => <Chip label="Category" icon={Briefcase} onPress={open} />}
          />
        )}
      </ChipBar>
    </Column>
  );
}
