import { describeRentalSizes, type RentalSizes } from '@scuba-social/core/bookings';
import type { Check } from '@scuba-social/core/departures';
import type { GearState } from '@scuba-social/core/rentals';
import type { WaiverState } from '@scuba-social/core/waivers';

type Standing = Omit<Check, 'kind'>;

/** A missing signature only warns, since it may be on paper. A "yes" without a doctor's clearance stops the check-in. */
const WAIVER: Record<WaiverState['waiver'], Standing | null> = {
  not_needed: null,
  missing: { status: 'open', label: 'Waiver missing' },
  signed: { status: 'done', label: 'Waiver signed' },
};

const MEDICAL: Record<WaiverState['medical'], Standing | null> = {
  not_needed: null,
  unanswered: { status: 'open', label: 'Medical unanswered' },
  needs_clearance: { status: 'blocking', label: 'Needs a doctor’s clearance' },
  clear: { status: 'done', label: 'Medical in order' },
  cleared: { status: 'done', label: 'Medical in order' },
};

const GEAR: Record<GearState, Standing | null> = {
  none: null,
  to_hand_out: { status: 'open', label: 'to hand out' },
  out: { status: 'done', label: 'handed out' },
  returned: { status: 'done', label: 'returned' },
};

/** What the waivers and the rentals say of one person's readiness. */
export function checksOf(
  paperwork: WaiverState | undefined,
  gearState: GearState | undefined,
  sizes: RentalSizes,
): Check[] {
  const waiver = paperwork && WAIVER[paperwork.waiver];
  const medical = paperwork && MEDICAL[paperwork.medical];
  const gear = gearState && GEAR[gearState];
  const checks: Check[] = [];
  if (waiver) checks.push({ kind: 'waiver', ...waiver });
  if (medical) checks.push({ kind: 'medical', ...medical });
  if (gear) checks.push({ kind: 'rental', ...gear, label: `${describeRentalSizes(sizes) || 'Gear'} ${gear.label}` });
  return checks;
}
