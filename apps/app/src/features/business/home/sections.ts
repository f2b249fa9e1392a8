import Banknote from 'lucide-react-native/icons/banknote';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ship from 'lucide-react-native/icons/ship';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { ScreenName, ScreenParams } from '../../../navigation/params.ts';
import type { IconGlyph } from '../../../ui/index.ts';

/** The screens that open with only an `operatorId`. */
type ShopScreenName = {
  [Name in ScreenName]: { operatorId: string } extends ScreenParams[Name] ? Name : never;
}[ScreenName];

export const SECTION_GROUPS = ['Day to day', 'Money and growth', 'Your shop'] as const;

export interface BusinessSection {
  group: (typeof SECTION_GROUPS)[number];
  screen: ShopScreenName;
  icon: IconGlyph;
  title: string;
  subtitle: string;
  ownerOnly?: true;
}

/** The links on the Business tab. Hiding one from staff is a courtesy: its routes' access rules do the refusing. */
// biome-ignore format: one line for each, so that additions merge
export const SECTIONS: BusinessSection[] = [
  { group: 'Day to day', screen: 'ShopCalendar', icon: CalendarDays, title: 'Calendar', subtitle: 'Departures, manifests and walk-ins' },
  { group: 'Day to day', screen: 'CheckIn', icon: ScanLine, title: 'Check in', subtitle: 'Scan a diver’s certification card' },
  { group: 'Day to day', screen: 'BookingManager', icon: Ticket, title: 'Booking manager', subtitle: 'Find a booking, check in, cancel' },
  { group: 'Day to day', screen: 'ShopMessages', icon: MessageCircle, title: 'Customer messages', subtitle: 'One inbox for the whole team' },
  { group: 'Day to day', screen: 'ShopOfferings', icon: CalendarRange, title: 'Offerings', subtitle: 'Trips, courses, rentals and their dates' },
  { group: 'Day to day', screen: 'Inventory', icon: Package, title: 'Inventory', subtitle: 'Rental gear: what is free, out or overdue' },
  { group: 'Money and growth', screen: 'Dashboard', icon: ChartColumn, title: 'Dashboard', subtitle: 'Revenue, bookings, occupancy and payments', ownerOnly: true },
  { group: 'Money and growth', screen: 'DayClose', icon: Calculator, title: 'Day close', subtitle: 'Count the drawer, export for the accountant', ownerOnly: true },
  { group: 'Money and growth', screen: 'Payouts', icon: Banknote, title: 'Payouts', subtitle: 'Your balance, and what has gone to the bank', ownerOnly: true },
  { group: 'Money and growth', screen: 'Marketing', icon: Megaphone, title: 'Marketing', subtitle: 'Your wallet and campaigns', ownerOnly: true },
  { group: 'Money and growth', screen: 'PayoutAccount', icon: Landmark, title: 'Payout account', subtitle: 'Where your takings go', ownerOnly: true },
  { group: 'Your shop', screen: 'ShowcasedSites', icon: MapPin, title: 'Showcased sites', subtitle: 'Where you dive, and today’s conditions' },
  { group: 'Your shop', screen: 'Boats', icon: Ship, title: 'Boats', subtitle: 'Their names and seats' },
  { group: 'Your shop', screen: 'ShopWaiver', icon: FilePen, title: 'Waiver', subtitle: 'What divers sign, and the medical questions' },
  { group: 'Your shop', screen: 'Staff', icon: Users, title: 'Staff', subtitle: 'Who works here' },
  { group: 'Your shop', screen: 'ShopJobs', icon: Briefcase, title: 'Job posts', subtitle: 'Vacancies and applicants', ownerOnly: true },
  { group: 'Your shop', screen: 'BusinessProfile', icon: Store, title: 'Business profile', subtitle: 'Name, photos, contact and currency', ownerOnly: true },
];
