import type { Report, ReportType, Severity } from '@scuba-social/core/reports';
import { formatQuantity, type Units } from '@scuba-social/core/units';
import Fish from 'lucide-react-native/icons/fish';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconGlyph, Tone } from '../../ui/index.ts';
import { CURRENT_LABELS } from '../sites/index.ts';

export const TYPES: Record<ReportType, { label: string; icon: IconGlyph; prompt: string }> = {
  marine_life: { label: 'Marine life', icon: Fish, prompt: 'What, how many, and how deep?' },
  conditions: { label: 'Conditions', icon: Waves, prompt: 'Swell, surge, or a thermocline?' },
  safety: { label: 'Safety', icon: LifeBuoy, prompt: 'Where exactly, and what should others do?' },
  equipment: { label: 'Equipment', icon: Wrench, prompt: 'What failed, and how?' },
};

export const SEVERITY_LOOKS: Record<Severity, { label: string; tone: Tone }> = {
  info: { label: 'Info', tone: 'info' },
  warning: { label: 'Warning', tone: 'warning' },
  danger: { label: 'Danger', tone: 'danger' },
};

/** "24 °C · 15 m visibility · Light current", or '' with no readings. */
export function describeReadings({ waterTempC, visibilityM, current }: Report, units: Units): string {
  return [
    waterTempC !== null && formatQuantity('temperature', waterTempC, units),
    visibilityM !== null && `${formatQuantity('depth', visibilityM, units)} visibility`,
    current !== null && `${current === 'none' ? 'No' : CURRENT_LABELS[current]} current`,
  ]
    .filter(Boolean)
    .join(' · ');
}
