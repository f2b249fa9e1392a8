import { isAboard, type Manifest } from '@scuba-social/core/departures';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ship from 'lucide-react-native/icons/ship';
import Stamp from 'lucide-react-native/icons/stamp';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { printHtml } from '../../../platform/print/index.ts';
import {
  Badge,
  Button,
  EmptyState,
  Figure,
  IconButton,
  Menu,
  type MenuItem,
  Row,
  Screen,
  Section,
  Text,
} from '../../../ui/index.ts';
import { showFailure } from '../../bookings/index.ts';
import { AssignmentSheet } from '../boats/assignment-sheet.tsx';
import { ManifestGate, type OpenManifest } from '../manifest-gate.tsx';
import { pathOf } from '../queries.ts';
import { describeBoatAndCrew, describeWhen } from '../wording.ts';
import { CancelDepartureSheet } from './cancel-sheet.tsx';
import { ManifestNotices } from './notices.tsx';
import { PassengerList } from './passenger-list.tsx';
import { PassengerSheet } from './passenger-sheet.tsx';
import { printoutOf } from './printout.ts';
import { RecordedDives, RollCalls } from './records.tsx';
import { ScanSheet } from './scan-sheet.tsx';

type OpenSheet = 'scan' | 'assignment' | 'cancel' | { passengerId: string } | null;

function Head({ manifest: { departure, passengers } }: { manifest: Manifest }): ReactNode {
  const facts = [describeBoatAndCrew(departure), departure.site?.name].filter(Boolean).join(' · ');
  return (
    <>
      <Row gap="xxl" wrap>
        <Figure
          size="large"
          label="Checked in"
          value={passengers.filter(isAboard).length}
          unit={`of ${passengers.length}`}
        />
        {departure.closedAt && <Badge label="Closed" icon={Stamp} />}
        {!departure.closedAt && !departure.cancelled && (
          <Figure size="large" label="Seats left" value={departure.seatsLeft} />
        )}
      </Row>
      {facts !== '' && <Text color="muted">{facts}</Text>}
    </>
  );
}

function ManifestPage({ others, ...stored }: OpenManifest): ReactNode {
  const { manifest } = stored;
  const { departure, passengers } = manifest;
  const { link } = useNavigator();
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const close = (): void => setSheet(null);
  const openPassenger = (passengerId: string): void => setSheet({ passengerId });
  const opened = passengers.find(({ id }) => typeof sheet === 'object' && id === sheet?.passengerId);
  const path = pathOf(departure);
  const isOpen = !departure.cancelled && !departure.closedAt;
  const now = new Date().toISOString();

  const items: MenuItem[] = [
    { label: 'Boat and crew', icon: Ship, disabled: !isOpen, onPress: () => setSheet('assignment') },
    { label: 'Packing list', icon: Package, ...link('PackingList', path) },
    { label: 'Message everyone', icon: MessageSquare, ...link('DepartureMessage', path) },
    { label: 'Bookings', icon: Ticket, ...link('BookingManager', path) },
    {
      label: 'Offering and dates',
      icon: CalendarRange,
      ...link('ManagedOffering', { operatorId: path.operatorId, offeringId: departure.offeringId }),
    },
    {
      label: 'Cancel departure',
      icon: CloudRainWind,
      destructive: true,
      disabled: !isOpen,
      onPress: () => setSheet('cancel'),
    },
  ];
  const footer = isOpen && passengers.length > 0 && (
    <Row gap="sm">
      <Button label="Roll call" icon={ListChecks} style={{ flex: 1 }} {...link('RollCall', path)} />
      <Button label="Scan" icon={ScanLine} variant="primary" style={{ flex: 1 }} onPress={() => setSheet('scan')} />
    </Row>
  );
  const walkIn = isOpen && now < departure.endAt && (
    <Button compact variant="ghost" label="Walk-in" icon={UserPlus} {...link('WalkIn', path)} />
  );
  return (
    <Screen
      title={departure.title}
      subtitle={describeWhen(departure)}
      width="wide"
      hero={<Head manifest={manifest} />}
      footer={footer}
      actions={
        <>
          <IconButton
            icon={Printer}
            label="Print manifest"
            onPress={() => printHtml(printoutOf(manifest, new Date())).catch(showFailure)}
          />
          <Menu label="Departure actions" items={items} />
        </>
      }
    >
      <ManifestNotices {...stored} />
      {!departure.cancelled && (
        <Section title="Manifest" action={walkIn}>
          {passengers.length > 0 ? (
            <PassengerList manifest={manifest} onOpen={openPassenger} />
          ) : (
            <EmptyState
              icon={Users}
              title="Nobody is booked"
              message="Bookings and walk-ins appear here as they come."
            />
          )}
        </Section>
      )}
      <RollCalls manifest={manifest} />
      <RecordedDives manifest={manifest} />
      {isOpen && departure.startAt <= now && (
        <Button label="Close departure" icon={Stamp} {...link('CloseDeparture', path)} />
      )}
      {opened && <PassengerSheet manifest={manifest} passenger={opened} onClose={close} />}
      {sheet === 'scan' && <ScanSheet manifest={manifest} others={others} onOpen={openPassenger} onClose={close} />}
      {sheet === 'assignment' && <AssignmentSheet departure={departure} onClose={close} />}
      {sheet === 'cancel' && <CancelDepartureSheet departure={departure} onClose={close} />}
    </Screen>
  );
}

export function ManifestScreen(): ReactNode {
  return (
    <ManifestGate {...useParams('Manifest')} title="Manifest">
      {(open) => <ManifestPage {...open} />}
    </ManifestGate>
  );
}
