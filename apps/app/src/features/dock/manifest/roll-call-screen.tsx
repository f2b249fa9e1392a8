import { isAboard, MAX_BOAT_DIVES, type Manifest, nextRollCall, rollCallLabel } from '@scuba-social/core/departures';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { Button, confirm, EmptyState, Figure, ListGroup, ListRow, Screen, Select } from '../../../ui/index.ts';
import { ManifestGate } from '../manifest-gate.tsx';
import { pathOf, useRecord } from '../queries.ts';
import { people } from '../wording.ts';
import { Tick } from './passenger-list.tsx';

/** There is no "tick all": each person is counted by being seen. */
function RollCall({ manifest }: { manifest: Manifest }): ReactNode {
  const { departure, passengers, rollCalls } = manifest;
  const navigator = useNavigator();
  const record = useRecord(departure);
  const next = Math.min(nextRollCall(rollCalls), MAX_BOAT_DIVES);
  const [afterDive, setAfterDive] = useState(next);
  const [countedIds, setCountedIds] = useState<string[]>([]);
  const [isSaving, setSaving] = useState(false);

  // Whoever left with the boat must come back, even if their booking has since been changed ashore.
  const last = afterDive > 0 ? rollCalls.at(-1) : undefined;
  const expected = [...passengers.filter(isAboard), ...(last?.present ?? []), ...(last?.missing ?? [])];
  const aboard = [...new Map(expected.map(({ id, name }) => [id, { id, name }])).values()];
  const present = aboard.filter(({ id }) => countedIds.includes(id));
  const missing = aboard.filter(({ id }) => !countedIds.includes(id));
  const occasions = Array.from({ length: Math.min(next + 2, MAX_BOAT_DIVES + 1) }, (_, dive) => ({
    value: String(dive),
    label: rollCallLabel(dive),
  }));

  async function save(): Promise<void> {
    const question = {
      title: `${people(missing.length)} not counted`,
      message: missing.map(({ name }) => name).join(', '),
      confirmLabel: 'Record as missing',
      cancelLabel: 'Keep counting',
      destructive: true,
    };
    if (missing.length > 0 && !(await confirm(question))) return;
    setSaving(true);
    if (await record({ type: 'roll_call', afterDive, present, missing }))
      navigator.popTo('Manifest', pathOf(departure));
    else setSaving(false);
  }

  if (aboard.length === 0) {
    return (
      <Screen title="Roll call">
        <EmptyState
          icon={Users}
          title="Nobody is checked in"
          message="A roll call counts those who are. Check them in on the manifest first."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Roll call"
      subtitle={departure.boat?.name ?? departure.title}
      hero={<Figure size="large" label="Counted" value={present.length} unit={`of ${aboard.length}`} />}
      footer={<Button label="Record roll call" variant="primary" loading={isSaving} onPress={save} />}
    >
      <Select
        label="When"
        options={occasions}
        value={String(afterDive)}
        onChange={(dive) => setAfterDive(Number(dive))}
      />
      <ListGroup>
        {aboard.map(({ id, name }) => {
          const isCounted = countedIds.includes(id);
          return (
            <ListRow
              key={id}
              role="checkbox"
              aria-checked={isCounted}
              title={name}
              leading={<Tick isOn={isCounted} />}
              trailing={null}
              style={{ minHeight: 64 }}
              onPress={() => setCountedIds((ids) => (isCounted ? ids.filter((other) => other !== id) : [...ids, id]))}
            />
          );
        })}
      </ListGroup>
    </Screen>
  );
}

export function RollCallScreen(): ReactNode {
  return (
    <ManifestGate {...useParams('RollCall')} title="Roll call">
      {({ manifest }) => <RollCall manifest={manifest} />}
    </ManifestGate>
  );
}
