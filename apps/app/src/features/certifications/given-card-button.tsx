import IdCard from 'lucide-react-native/icons/id-card';
import { type ReactNode, useState } from 'react';
import { $api } from '../../api/index.ts';
import { Button, QueryView, Sheet } from '../../ui/index.ts';
import { ShownCardView } from './shown-card.tsx';

interface GivenCardProps {
  operatorId: string;
  id: string;
}

function GivenCard({ operatorId, id }: GivenCardProps): ReactNode {
  const params = { path: { operatorId, id } };
  const query = $api.useQuery('get', '/api/operators/{operatorId}/certifications/{id}', { params }, { gcTime: 0 });
  return <QueryView query={query}>{(card) => <ShownCardView card={card} />}</QueryView>;
}

/** For staff: opens the card that a diver linked to their seat, with its photo. */
export function GivenCardButton({ name, ...card }: GivenCardProps & { name: string }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label="View card"
        accessibilityLabel={`View card of ${name}`}
        icon={IdCard}
        variant="ghost"
        compact
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={`${name}’s card`} onClose={() => setOpen(false)}>
        {open && <GivenCard {...card} />}
      </Sheet>
    </>
  );
}
