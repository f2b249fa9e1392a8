import { type ReactNode, useState } from 'react';
import { useDeviceQuery } from '../../../account/index.ts';
import { Button, counted, formatInstant, ListGroup, ListRow, Section } from '../../../ui/index.ts';
import { LOGBOOK_TOPIC } from '../../logbook/index.ts';
import { useDevice } from '../use-device.ts';
import { listPastImports, type PastImport } from './past-imports.ts';
import { useUndoImport } from './use-undo-import.ts';

const SHOWN_AT_FIRST = 5;

function titleOf({ sources }: PastImport): string {
  return sources.length > 1 ? counted(sources.length, 'file') : (sources[0] ?? 'Import on another device');
}

function subtitleOf({ at, addedCount, mergedCount }: PastImport): string {
  return [addedCount > 0 && counted(addedCount, 'dive'), mergedCount > 0 && `${mergedCount} merged`, formatInstant(at)]
    .filter(Boolean)
    .join(' · ');
}

export function PastImportList(): ReactNode {
  const device = useDevice();
  const undo = useUndoImport();
  const [showsAll, setShowsAll] = useState(false);
  const { data: imports = [] } = useDeviceQuery([LOGBOOK_TOPIC], ['past-imports'], () => listPastImports(device));
  if (imports.length === 0) return null;
  const more = !showsAll && imports.length > SHOWN_AT_FIRST;
  return (
    <Section
      title="Past imports"
      action={more && <Button label="Show all" variant="ghost" compact onPress={() => setShowsAll(true)} />}
    >
      <ListGroup>
        {imports.slice(0, more ? SHOWN_AT_FIRST : undefined).map((past) => (
          <ListRow
            key={past.id}
            title={titleOf(past)}
            subtitle={subtitleOf(past)}
            trailing={
              <Button label="Undo" accessibilityLabel={`Undo ${titleOf(past)}`} compact onPress={() => undo(past)} />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
