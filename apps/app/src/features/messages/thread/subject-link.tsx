import type { Conversation, Subject } from '@scuba-social/core/messages';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Compass from 'lucide-react-native/icons/compass';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Divider, type IconGlyph, ListRow } from '../../../ui/index.ts';
import { isForShop, SUBJECT_LABELS } from '../wording.ts';

const ICONS: Record<Subject['type'], IconGlyph> = { offering: Compass, booking: Ticket, job: Briefcase };

/** Leads to what a thread with a shop is about. */
export function SubjectLink({ conversation }: { conversation: Conversation }): ReactNode {
  const { openPath } = useNavigator();
  const { subject, shop } = conversation;
  if (!subject || !shop) return null;
  const { type, id, title } = subject;
  const paths = {
    offering: `/offerings/${id}`,
    booking: isForShop(conversation) ? `/business/${shop.id}/bookings/${id}` : `/bookings/${id}`,
    job: `/jobs/${id}`,
  };
  return (
    <>
      <Divider />
      <ListRow
        icon={ICONS[type]}
        title={title}
        subtitle={SUBJECT_LABELS[type]}
        href={paths[type]}
        onPress={() => openPath(paths[type])}
      />
      <Divider />
    </>
  );
}
