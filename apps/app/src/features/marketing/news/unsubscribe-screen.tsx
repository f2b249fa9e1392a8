import { AppError } from '@scuba-social/core/errors';
import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { $api, api } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { Banner, Button, EmptyState, errorMessage, isMissing, QueryView, Screen } from '../../../ui/index.ts';

/** Opens from a message's link, signed in or not. */
export function UnsubscribeScreen(): ReactNode {
  const { token = '' } = useParams('Unsubscribe');
  const { link } = useNavigator();
  const request = { params: { path: { token } } };
  const query = $api.useQuery('get', '/api/shop-mails/{token}', request, { enabled: token !== '', staleTime: 0 });
  const leaving = useMutation({ mutationFn: () => api.POST('/api/shop-mails/{token}/unsubscribe', request) });
  const isGarbled = token === '' || (query.error instanceof AppError && query.error.code === 'invalid_input');
  const settings = <Button label="Manage e-mail from shops" {...link('ShopNews')} />;

  return (
    <Screen title="Unsubscribe">
      {leaving.error && <Banner tone="danger" message={errorMessage(leaving.error)} />}
      {isGarbled || isMissing(query.error) ? (
        <EmptyState
          icon={MailX}
          title="This link does not work"
          message="Open the whole link, or sign in to unsubscribe."
        >
          {settings}
        </EmptyState>
      ) : (
        <QueryView query={query}>
          {({ name, optedIn }) =>
            optedIn && !leaving.isSuccess ? (
              <EmptyState
                icon={MailX}
                title={`Stop e-mail from ${name}?`}
                message="You will still hear about your bookings."
              >
                <Button
                  label="Unsubscribe"
                  variant="primary"
                  loading={leaving.isPending}
                  onPress={() => leaving.mutate()}
                />
              </EmptyState>
            ) : (
              <EmptyState
                icon={MailCheck}
                title="You are unsubscribed"
                message={`${name} will send you no more news or offers.`}
              >
                {settings}
              </EmptyState>
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
