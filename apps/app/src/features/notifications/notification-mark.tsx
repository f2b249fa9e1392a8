import { type InboxEntry, NOTIFICATION_KINDS, type NotificationGroup } from '@scuba-social/core/notifications';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleUser from 'lucide-react-native/icons/circle-user';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { IconDisc, type IconGlyph } from '../../ui/index.ts';
import { PersonAvatar } from '../people/index.ts';

const SIZE = 40;
const GROUP_ICONS: Partial<Record<NotificationGroup, IconGlyph>> = {
  Sites: MapPin,
  Bookings: CalendarCheck,
  Business: Store,
};

/** The person who caused a notification, or else a sign for what it concerns. */
export function NotificationMark({ entry: { kind, actor } }: { entry: InboxEntry }): ReactNode {
  // A newer server may send a kind that this build does not know.
  const { urgent, group } = NOTIFICATION_KINDS[kind] ?? { group: 'Account' };
  if (urgent) return <IconDisc icon={TriangleAlert} tone="danger" size={SIZE} />;
  if (actor) return <PersonAvatar person={actor} size={SIZE} />;
  return <IconDisc icon={GROUP_ICONS[group] ?? CircleUser} tone="info" size={SIZE} />;
}
