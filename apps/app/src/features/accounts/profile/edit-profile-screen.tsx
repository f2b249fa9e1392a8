import type { ReactNode } from 'react';
import { useLeaveGuard, useNavigator } from '../../../navigation/index.ts';
import { updateMe } from '../../../session/index.ts';
import { Button, Screen, useSubmit } from '../../../ui/index.ts';
import { ProfileFields, useProfileForm } from './profile-form.tsx';

export function EditProfileScreen(): ReactNode {
  const navigator = useNavigator();
  const form = useProfileForm();
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const { submit, busy, failure } = useSubmit(form, async (profile) => {
    await updateMe(profile);
    allowLeaving();
    navigator.goBack();
  });
  return (
    <Screen
      title="Edit profile"
      width="narrow"
      footer={
        <>
          {failure}
          <Button label="Save" variant="primary" loading={busy} onPress={submit} />
        </>
      }
    >
      <ProfileFields form={form} />
    </Screen>
  );
}
