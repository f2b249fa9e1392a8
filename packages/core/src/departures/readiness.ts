import { describeRentalSizes, findSeatRefusal } from '../bookings/index.ts';
import { formatMoney } from '../money/index.ts';
import { CHECK_KINDS, type Check, type Manifest, type Passenger } from './manifest.ts';

function paymentCheck({ state, balanceMinor, currency }: Passenger): Check {
  if (state === 'held') return { kind: 'payment', status: 'blocking', label: 'Not paid' };
  if (balanceMinor <= 0) return { kind: 'payment', status: 'done', label: 'Paid' };
  return { kind: 'payment', status: 'open', label: `${formatMoney(balanceMinor, currency)} due` };
}

function certificationChecks({ certStatus, card }: Passenger): Check[] {
  const kind = 'certification';
  if (certStatus === 'needs_confirmation') return [{ kind, status: 'blocking', label: 'Certification to confirm' }];
  if (certStatus === 'confirmed') return [{ kind, status: 'done', label: 'Certification confirmed' }];
  return card ? [{ kind, status: 'done', label: `${card.agency} ${card.level}` }] : [];
}

function ownChecks(passenger: Passenger): Check[] {
  const contact = passenger.emergencyContact;
  return [
    paymentCheck(passenger),
    ...certificationChecks(passenger),
    { kind: 'rental', status: 'done', label: describeRentalSizes(passenger.rentalSizes) || 'Own gear' },
    contact
      ? { kind: 'contact', status: 'done', label: `${contact.name}, ${contact.phone}` }
      : { kind: 'contact', status: 'open', label: 'No emergency contact' },
  ];
}

/** At most one check of each kind, always in the same order. */
export function readinessOf(passenger: Passenger): Check[] {
  const checks = [...passenger.checks, ...ownChecks(passenger)];
  return CHECK_KINDS.flatMap((kind) => checks.find((check) => check.kind === kind) ?? []);
}

export function outstandingChecks(passenger: Passenger): Check[] {
  return readinessOf(passenger).filter((check) => check.status !== 'done');
}

/** Why this person cannot be checked in. A device with no signal and the server both ask this. */
export function findBoardingRefusal({ departure }: Manifest, passenger: Passenger): string | null {
  if (departure.cancelled) return 'This departure is cancelled.';
  const blocking = passenger.checks.find((check) => check.status === 'blocking');
  return findSeatRefusal(passenger) ?? (blocking ? `${passenger.name}: ${blocking.label}.` : null);
}
