import type { PlannedDeparture } from '@scuba-social/core/departures';
import { useMutation, useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import {
  Banner,
  Button,
  Chip,
  counted,
  errorMessage,
  QueryView,
  Row,
  Select,
  Sheet,
  SwitchRow,
} from '../../../ui/index.ts';
import { NamesField, newNames } from '../../logbook/index.ts';
import { pathOf, useBoats, useRefreshDock } from '../queries.ts';

const NO_BOAT = { value: 'none', label: 'No boat' };

function useTeamNames(operatorId: string): string[] {
  const { data } = useQuery({
    queryKey: ['team-names', operatorId],
    queryFn: () => dataOf(api.GET('/api/operators/{operatorId}/members', { params: { path: { operatorId } } })),
  });
  return data?.map((member) => member.displayName) ?? [];
}

export function AssignmentSheet({
  departure,
  onClose,
}: {
  departure: PlannedDeparture;
  onClose: () => void;
}): ReactNode {
  const refresh = useRefreshDock();
  const [boatId, setBoatId] = useState(departure.boat?.id ?? NO_BOAT.value);
  const [crew, setCrew] = useState(departure.crew);
  const [typed, setTyped] = useState('');
  const [isForSeries, setForSeries] = useState(false);
  const team = useTeamNames(departure.operatorId).filter((name) => !crew.includes(name));
  const save = useMutation({
    mutationFn: () =>
      api.PUT('/api/operators/{operatorId}/departures/{slotId}/assignment', {
        params: { path: pathOf(departure) },
        body: {
          boatId: boatId === NO_BOAT.value ? null : boatId,
          crew: [...crew, ...newNames(typed, crew)],
          scope: isForSeries ? 'following' : 'one',
        },
      }),
    onSuccess: () => refresh().then(onClose),
  });
  return (
    <Sheet
      visible
      title="Boat and crew"
      onClose={onClose}
      footer={<Button label="Save" variant="primary" loading={save.isPending} onPress={() => save.mutate()} />}
    >
      <QueryView query={useBoats(departure.operatorId)}>
        {(boats) => (
          <Select
            label="Boat"
            hint={boats.length === 0 ? 'The owner adds boats under Boats on the Business tab.' : undefined}
            options={[
              ...boats.map(({ id, name, seats }) => ({ value: id, label: name, description: counted(seats, 'seat') })),
              NO_BOAT,
            ]}
            value={boatId}
            onChange={setBoatId}
          />
        )}
      </QueryView>
      <NamesField
        label="Crew"
        addLabel="Add to the crew"
        names={crew}
        text={typed}
        onText={setTyped}
        onAdd={(names) => setCrew([...crew, ...names])}
        onRemove={(name) => setCrew(crew.filter((other) => other !== name))}
      >
        <Row gap="sm" wrap>
          {[...new Set(team)].map((name) => (
            <Chip key={name} icon={Plus} label={name} onPress={() => setCrew([...crew, name])} />
          ))}
        </Row>
      </NamesField>
      {departure.seriesId && (
        <SwitchRow label="Also for the later dates of this series" value={isForSeries} onChange={setForSeries} />
      )}
      {save.error && <Banner tone="danger" message={errorMessage(save.error)} />}
    </Sheet>
  );
}
