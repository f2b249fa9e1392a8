import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useEffect } from 'react';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { Button, EmptyState, ErrorState, SkeletonRows } from '../../../ui/index.ts';
import { confirmEmail } from './requests.ts';
import { WelcomeFrame } from './welcome-frame.tsx';

export function ConfirmEmailScreen(): ReactNode {
  const { token } = useParams('ConfirmEmail');
  const navigator = useNavigator();
  const { mutate, error, isSuccess } = useMutation({ mutationFn: confirmEmail, networkMode: 'always' });
  useEffect(() => mutate(token), [mutate, token]);

  return (
    <WelcomeFrame title="Confirm your address">
      {isSuccess && (
        <EmptyState icon={MailCheck} title="Address confirmed" message="Thank you. We can now reach you there.">
          <Button label="Continue" variant="primary" onPress={() => navigator.openPath('/')} />
        </EmptyState>
      )}
      {error && <ErrorState title="Not confirmed" error={error} onRetry={() => mutate(token)} />}
      {!isSuccess && !error && <SkeletonRows />}
    </WelcomeFrame>
  );
}
