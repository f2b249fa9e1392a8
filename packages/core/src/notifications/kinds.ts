export const NOTIFICATION_GROUPS = ['Sites', 'People', 'Bookings', 'Jobs', 'Business', 'Account'] as const;
export type NotificationGroup = (typeof NOTIFICATION_GROUPS)[number];

export interface KindRules {
  /** Names its switch in Settings. */
  label: string;
  group: NotificationGroup;
  /** Has no switch: the user must hear of it. */
  required?: true;
  /** Drawn as a warning, and pushed on a channel of its own. */
  urgent?: true;
}

const kinds = {
  danger_report: { group: 'Sites', label: 'Dangers at your sites', urgent: true },
  report_verified: { group: 'Sites', label: 'Your report is verified' },

  friend_request: { group: 'People', label: 'Friend requests' },
  friend_accepted: { group: 'People', label: 'Accepted requests' },
  buddy_tag: { group: 'People', label: 'Being tagged as a buddy' },
  comment: { group: 'People', label: 'Comments' },
  message: { group: 'People', label: 'Messages' },

  booking: { group: 'Bookings', label: 'Your bookings' },
  departure_cancelled: { group: 'Bookings', label: 'Cancelled departures', required: true },
  payment: { group: 'Bookings', label: 'Payments and refunds' },

  shop_booking: { group: 'Business', label: 'Bookings and payments at your shop' },
  campaign: { group: 'Business', label: 'A campaign pauses or ends' },
  staff: { group: 'Business', label: 'Invitations and changes to a shop’s staff' },

  job_match: { group: 'Jobs', label: 'New jobs for your saved searches' },
  job_application: { group: 'Jobs', label: 'Changes to an application' },

  card_scanned: { group: 'Account', label: 'A shop scans your card' },
  moderation: { group: 'Account', label: 'Decisions by moderators', required: true },
} satisfies Record<string, KindRules>;

export type NotificationKind = keyof typeof kinds;
export const NOTIFICATION_KINDS: Record<NotificationKind, KindRules> = kinds;
export const KIND_NAMES = Object.keys(kinds) as NotificationKind[];

/** Android's notification channels. The app creates them and the server names one in each push. */
export const PUSH_CHANNELS = { urgent: 'safety', other: 'default' } as const;
