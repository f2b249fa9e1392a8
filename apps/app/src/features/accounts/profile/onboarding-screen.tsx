import { type ReactNode, useState } from 'react';
import { wantScreen } from '../../../navigation/index.ts';
import { endSession, updateMe } from '../../../session/index.ts';
import { Button, Screen, SwitchRow, useSubmit } from '../../../ui/index.ts';
import { UnitsSetting } from '../settings/units-setting.tsx';
import { ProfileFields, useProfileForm } from './profile-form.tsx';

export function OnboardingScreen(): ReactNode {
  const form = useProfileForm();
  const [isOperator, setIsOperator] = useState(false);
  const { submit, busy, failure } = useSubmit(form, (profile) => {
    if (isOperator) wantScreen({ name: 'OperatorSetup' });
    return updateMe({ ...profile, onboarded: true });
  });
  return (
    <Screen
      title="Welcome aboard"
      subtitle="Tell us how you dive."
      width="narrow"
      actions={<Button label="Sign out" variant="ghost" compact onPress={endSession} />}
      footer={
        <>
          {failure}
          <Button
            label={isOperator ? 'Set up my shop' : 'Start my log'}
            variant="primary"
            loading={busy}
            onPress={submit}
          />
        </>
      }
    >
      <ProfileFields form={form} />
      <UnitsSetting />
      <SwitchRow
        label="I run a dive shop"
        hint="You keep your own log too."
        value={isOperator}
        onChange={setIsOperator}
      />
    </Screen>
  );
}
