import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Banner } from '../../../ui/index.ts';
import { useMemberships } from '../queries.ts';

export function InvitationNotices(): ReactNode {
  const { navigate } = useNavigator();
  return useMemberships().data?.invitations.map(({ id, operatorName }) => (
    <Banner
      key={id}
      icon={Store}
      message={`${operatorName} has invited you to join its staff.`}
      action={{ label: 'Answer', onPress: () => navigate('StaffInvitation', { id }) }}
    />
  ));
}
