import { CAMPAIGN_TERMS, type Campaign, type CampaignKind, type CampaignStatus } from '@scuba-social/core/marketing';
import Mail from 'lucide-react-native/icons/mail';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { formatWallClock, type IconGlyph, type Tone } from '../../ui/index.ts';

export const KIND_LOOKS: Record<CampaignKind, { icon: IconGlyph; pitch: string }> = {
  payg: { icon: MousePointerClick, pitch: 'Promote an offering in Explore and in the search.' },
  featured: { icon: Sparkles, pitch: 'Stand at the top of the search and on your showcased sites.' },
  email: { icon: Mail, pitch: 'Write to the customers who asked for your news.' },
};

export const STATUS_BADGES: Record<CampaignStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  active: { label: 'Active', tone: 'success' },
  paused: { label: 'Paused', tone: 'warning' },
  ended: { label: 'Ended', tone: 'neutral' },
};

/** "$0.25 a click". */
export function describeRate(kind: CampaignKind, price: string): string {
  return `${price} a ${CAMPAIGN_TERMS[kind].unit}`;
}

export function describeDates({ startAt, endAt }: Pick<Campaign, 'startAt' | 'endAt'>): string {
  return endAt ? `${formatWallClock(startAt)} to ${formatWallClock(endAt)}` : `From ${formatWallClock(startAt)}`;
}
