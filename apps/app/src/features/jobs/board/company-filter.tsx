import { keepPreviousData } from '@tanstack/react-query';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';
import { $api } from '../../../api/index.ts';
import { Chip, ListRow, QueryView } from '../../../ui/index.ts';
import { SearchSheet, SheetNote } from '../../sites/index.ts';

function Employers({ q, onChoose }: { q: string; onChoose: (id: string) => void }): ReactNode {
  const query = $api.useQuery(
    'get',
    '/api/employers',
    { params: { query: { q } } },
    { placeholderData: keepPreviousData },
  );
  return (
    <QueryView query={query}>
      {(employers) =>
        employers.length === 0 ? (
          <SheetNote>No company of that name is hiring.</SheetNote>
        ) : (
          employers.map(({ id, name, place }) => (
            <ListRow key={id} title={name} subtitle={place} onPress={() => onChoose(id)} />
          ))
        )
      }
    </QueryView>
  );
}

function ChosenCompany({ id, onRemove }: { id: string; onRemove: () => void }): ReactNode {
  const shop = $api.useQuery('get', '/api/shops/{id}', { params: { path: { id } } });
  return <Chip label={shop.data?.name ?? 'One company'} icon={Store} onRemove={onRemove} />;
}

export function CompanyFilter({
  value,
  onChange,
}: {
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}): ReactNode {
  const [open, setOpen] = useState(false);
  if (value) return <ChosenCompany id={value} onRemove={() => onChange(undefined)} />;

  function choose(id: string): void {
    setOpen(false);
    onChange(id);
  }

  return (
    <>
      <Chip label="Company" icon={Store} onPress={() => setOpen(true)} />
      {open && (
        <SearchSheet title="Company" label="Search companies" onClose={() => setOpen(false)}>
          {(q) => <Employers q={q} onChoose={choose} />}
        </SearchSheet>
      )}
    </>
  );
}
