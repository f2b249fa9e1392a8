import type { BookingFilters } from '@scuba-social/core/bookings';
import Ticket from 'lucide-react-native/icons/ticket';
import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    /** `selected` is the booking shown beside the list on a desk. */
    Bookings: { view?: string; selected?: string } | undefined;
    Book: { offeringId: string; slotId: string };
    JoinGroup: { code?: string } | undefined;
    Booking: { id: string };
    Pay: { id: string };
    BookingConfirmation: { id: string };
    Receipt: { id: string };
    BookingManager: { operatorId: string } & Partial<Record<keyof BookingFilters, string>>;
    ManagedBooking: { operatorId: string; bookingId: string };
  }
}

export const bookingRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Bookings: { path: 'bookings', access: 'anyone', tab: { label: 'Bookings', icon: Ticket } },
    Book: { path: 'offerings/:offeringId/book', parent: 'Bookings' },
    JoinGroup: { path: 'join', parent: 'Bookings' },
    Booking: { path: 'bookings/:id', parent: 'Bookings' },
    Pay: { path: 'bookings/:id/pay', parent: 'Bookings' },
    // A hosted checkout returns here, and on a phone it does so in a browser that is not signed in.
    BookingConfirmation: { path: 'bookings/:id/confirmation', parent: 'Bookings', access: 'anyone' },
    Receipt: { path: 'bookings/:id/receipt', parent: 'Bookings' },
    BookingManager: { path: 'business/:operatorId/bookings', parent: 'Business' },
    ManagedBooking: { path: 'business/:operatorId/bookings/:bookingId', parent: 'BookingManager' },
  },
});
