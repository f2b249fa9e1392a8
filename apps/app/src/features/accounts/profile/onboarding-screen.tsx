import type { ReactNode } from 'react';
import { endSession, updateMe } from '../../../session/index.ts';
import { Button, Screen, useSubmit } from '../../../ui/index.ts';
import { UnitsSetting } from '../settings/units-setting.tsx';
import { ProfileFields, useProfileForm } from './profile-form.tsx';

export function OnboardingScreen(): ReactNode {
  const form = useProfileForm();
  const { submit, busy, failure } = useSubmit(form, (profile) => updateMe({ ...profile, onboarded: true }));
  return (
    <Screen
      title="Welcome aboard"
      subtitle="Tell us how you dive."
      width="narrow"
      actions={<Button label="Sign out" variant="ghost" compact onPress={endSession} />}
      footer={
        <>
          {failure}
          <Button label="Start my log" variant="primary" loading={busy} onPress={submit} />
        </>
      }
    >
      <ProfileFields form={form} />
      <UnitsSetting />
    </Screen>
  );
}
