import {
  CHECK_KINDS,
  type Check,
  isAboard,
  type Manifest,
  type Passenger,
  readinessOf,
} from '@scuba-social/core/departures';
import CheckGlyph from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import {
  Badge,
  Column,
  Icon,
  ListGroup,
  makeStyles,
  Row,
  Text,
  Touchable,
  toast,
  useIsWide,
} from '../../../ui/index.ts';
import { useRecord } from '../queries.ts';
import { CHECK_HEADINGS, describeLog } from '../wording.ts';
import { CHECK_TONES, CheckBadge, CheckIcon } from './check-look.tsx';
import { useCheckIn } from './use-check-in.ts';

const TICK_SIZE = 64;

/** Large enough for a wet thumb. */
export function Tick({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Column style={[styles.tick, isOn && styles.ticked]}>
      {isOn && <Icon icon={CheckGlyph} size={24} color="onAccent" />}
    </Column>
  );
}

function Name({ passenger }: { passenger: Passenger }): ReactNode {
  const { name, leadName, attendance, log } = passenger;
  const notes = [leadName !== name && `With ${leadName}`, log && describeLog(log)].filter(Boolean).join(' · ');
  return (
    <Column>
      <Row gap="sm" wrap>
        <Text variant="strong">{name}</Text>
        {attendance === 'no_show' && <Badge label="No-show" />}
      </Row>
      {notes !== '' && (
        <Text variant="caption" color="muted">
          {notes}
        </Text>
      )}
    </Column>
  );
}

/** What is in order is a row of green marks, and only what is not is spelled out. */
function Glance({ checks: all }: { checks: Check[] }): ReactNode {
  // The waiver's form asks for the medical answers and the contact too, so one badge stands for the three.
  const lacksWaiver = all.some(({ kind, status }) => kind === 'waiver' && status === 'open');
  const checks = all.filter(
    ({ kind, status }) => !(lacksWaiver && status === 'open' && (kind === 'medical' || kind === 'contact')),
  );
  return (
    <Row gap="sm" wrap>
      {checks.map(
        (check) =>
          check.status === 'done' && <CheckIcon key={check.kind} check={check} size={18} label={check.label} />,
      )}
      {checks.map((check) => check.status !== 'done' && <CheckBadge key={check.kind} check={check} />)}
    </Row>
  );
}

function Cell({ check }: { check: Check | undefined }): ReactNode {
  return (
    <Row grow gap="xs" align="flex-start">
      {check && <CheckIcon check={check} size={16} />}
      <Text variant="caption" color={!check || check.status === 'done' ? 'muted' : CHECK_TONES[check.status]}>
        {check?.label ?? '–'}
      </Text>
    </Row>
  );
}

export function kindsOn({ passengers }: Manifest): Check['kind'][] {
  const used = new Set(passengers.flatMap(readinessOf).map(({ kind }) => kind));
  return CHECK_KINDS.filter((kind) => used.has(kind));
}

export function PassengerList({ manifest, onOpen }: { manifest: Manifest; onOpen: (id: string) => void }): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const record = useRecord(manifest.departure);
  const checkIn = useCheckIn(manifest);
  const kinds = kindsOn(manifest);

  async function toggle(passenger: Passenger): Promise<void> {
    const set = (attendance: Passenger['attendance']): Promise<boolean> =>
      record({ type: 'attendance', participantId: passenger.id, attendance });
    if (isAboard(passenger)) {
      const action = { label: 'Undo', onPress: () => set('checked_in') };
      if (await set('expected')) toast(`${passenger.name} is no longer checked in.`, { action });
      return;
    }
    const result = await checkIn(passenger);
    if ('refusal' in result) onOpen(passenger.id);
  }

  function renderPassenger(passenger: Passenger): ReactNode {
    const checks = readinessOf(passenger);
    return (
      <Row key={passenger.id} align="stretch">
        <Touchable
          role="checkbox"
          aria-checked={isAboard(passenger)}
          aria-label={`Check in ${passenger.name}`}
          style={styles.target}
          onPress={() => toggle(passenger)}
        >
          <Tick isOn={isAboard(passenger)} />
        </Touchable>
        <Touchable style={[styles.details, wide && styles.cells]} onPress={() => onOpen(passenger.id)}>
          <Column style={wide && styles.nameCell}>
            <Name passenger={passenger} />
          </Column>
          {wide ? (
            kinds.map((kind) => <Cell key={kind} check={checks.find((check) => check.kind === kind)} />)
          ) : (
            <Glance checks={checks} />
          )}
        </Touchable>
      </Row>
    );
  }

  return (
    <ListGroup>
      {wide && (
        <Row aria-hidden style={[styles.cells, styles.headings]}>
          <Text variant="overline" color="muted" style={styles.nameCell}>
            Name
          </Text>
          {kinds.map((kind) => (
            <Text key={kind} variant="overline" color="muted" style={styles.heading}>
              {CHECK_HEADINGS[kind]}
            </Text>
          ))}
        </Row>
      )}
      {manifest.passengers.map(renderPassenger)}
    </ListGroup>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  target: { width: TICK_SIZE, minHeight: TICK_SIZE, alignItems: 'center', justifyContent: 'center' },
  tick: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  ticked: { borderColor: colors.teal, backgroundColor: colors.teal },
  details: { flex: 1, gap: space.xs, justifyContent: 'center', paddingVertical: space.md, paddingRight: space.md },
  cells: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  headings: { paddingLeft: TICK_SIZE, paddingRight: space.md, paddingVertical: space.sm },
  heading: { flex: 1 },
  nameCell: { flex: 1.6 },
}));
