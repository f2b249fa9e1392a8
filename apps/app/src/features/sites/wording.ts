import type { Current, Difficulty, Site, SiteEntry, SiteStatus } from '@scuba-social/core/sites';
import { displayValue, formatQuantity, type Units, unitOf } from '@scuba-social/core/units';
import type { Tone } from '../../ui/index.ts';

export const DIFFICULTY_LABELS: Record<Difficulty, string> = { easy: 'Easy', moderate: 'Moderate', hard: 'Hard' };
export const DIFFICULTY_TONES: Record<Difficulty, Tone> = { easy: 'success', moderate: 'warning', hard: 'danger' };
export const ENTRY_LABELS: Record<SiteEntry, string> = { shore: 'Shore entry', boat: 'By boat' };
export const CURRENT_LABELS: Record<Current, string> = {
  none: 'None',
  light: 'Light',
  moderate: 'Moderate',
  strong: 'Strong',
};
export const STATUS_LABELS: Record<SiteStatus, string | null> = {
  private: 'Private',
  pending: 'Awaiting approval',
  rejected: 'Not listed',
  listed: null,
};

export const capitalise = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

/** "10–30", "to 30", "from 10" or "about 18", with the unit apart. Null where no depth is known. */
export function describeDepth(site: Site, units: Units): { value: string; unit: string } | null {
  const [least, most, typical] = [site.minDepthM, site.maxDepthM, site.typicalDepthM].map((metres) =>
    metres === null ? null : Math.round(displayValue('depth', metres, units)),
  );
  const unit = unitOf('depth', units).symbol;
  if (least !== null && most !== null) return { value: least === most ? `${most}` : `${least}–${most}`, unit };
  if (most !== null) return { value: `to ${most}`, unit };
  if (least !== null) return { value: `from ${least}`, unit };
  return typical === null ? null : { value: `about ${typical}`, unit };
}

export function describeDistance(km: number, units: Units): string {
  return displayValue('distance', km, units) < 1
    ? `under 1 ${unitOf('distance', units).symbol}`
    : formatQuantity('distance', km, units);
}
