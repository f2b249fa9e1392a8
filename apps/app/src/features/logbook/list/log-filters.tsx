import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plane from 'lucide-react-native/icons/plane';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, Chip, Column, DateField, formatWallClock, Row, SearchField, Sheet } from '../../../ui/index.ts';
import type { LogFilter } from '../store/dive-queries.ts';
import type { LogFilterState } from './use-log-filter.ts';

function datesLabel({ from, to }: LogFilter): string {
  if (from && to) return `${formatWallClock(from)} – ${formatWallClock(to)}`;
  if (from) return `From ${formatWallClock(from)}`;
  return to ? `Until ${formatWallClock(to)}` : 'Dates';
}

export function LogFilters({ filter, set, setText }: LogFilterState): ReactNode {
  const navigator = useNavigator();
  const [choosingDates, setChoosingDates] = useState(false);
  const close = (): void => setChoosingDates(false);
  const { from, to, trip, tag } = filter;
  return (
    <Column gap="xs">
      <SearchField
        label="Search dives"
        placeholder="Site, buddy, species or notes"
        value={filter.text ?? ''}
        onChange={setText}
      />
      <Row wrap style={{ columnGap: 8 }}>
        <Chip
          label="Favourites"
          icon={Star}
          selected={filter.favourites}
          onPress={() => set({ favourites: !filter.favourites })}
        />
        <Chip
          label={datesLabel(filter)}
          icon={CalendarDays}
          selected={Boolean(from || to)}
          onPress={() => setChoosingDates(true)}
        />
        {trip && <Chip label={trip} icon={Plane} onRemove={() => set({ trip: undefined })} />}
        {tag && <Chip label={tag} icon={Tag} onRemove={() => set({ tag: undefined })} />}
        {!trip && !tag && <Chip label="Trips & tags" icon={Plane} onPress={() => navigator.navigate('Trips')} />}
      </Row>
      <Sheet
        title="Dates"
        visible={choosingDates}
        onClose={close}
        footer={
          <>
            <Button label="Show dives" variant="primary" onPress={close} />
            <Button
              label="Any date"
              variant="ghost"
              onPress={() => {
                set({ from: undefined, to: undefined });
                close();
              }}
            />
          </>
        }
      >
        <Row gap="md" align="flex-start">
          <DateField
            grow
            label="From"
            value={from ?? ''}
            max={to}
            onChange={(date) => set({ from: date || undefined })}
          />
          <DateField grow label="To" value={to ?? ''} min={from} onChange={(date) => set({ to: date || undefined })} />
        </Row>
      </Sheet>
    </Column>
  );
}
