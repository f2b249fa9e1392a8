import type { JobProfile } from '@scuba-social/core/jobs';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { api, dataOf } from '../../../api/index.ts';
import { useLeaveGuard, useNavigator } from '../../../navigation/index.ts';
import {
  Button,
  Column,
  FormChipGroup,
  FormDateField,
  FormSwitchRow,
  FormTextField,
  ListGroup,
  QueryView,
  Screen,
  Section,
  toast,
  useSubmit,
} from '../../../ui/index.ts';
import { WalletLink } from '../../certifications/index.ts';
import { LanguagesField } from '../languages-field.tsx';
import { jobsQuery, useRefreshJobs } from '../queries.ts';
import { TYPE_OPTIONS } from '../wording.ts';
import { ExperienceFields } from './experience-fields.tsx';
import { useProfileForm } from './profile-form.ts';

const HEADER = { title: 'Job profile', subtitle: 'Seen only by those you apply to' };

function ProfileEditor({ profile }: { profile: JobProfile }): ReactNode {
  const navigator = useNavigator();
  const refresh = useRefreshJobs();
  const form = useProfileForm(profile);
  const { control } = form;
  const languages = useController({ control, name: 'languages' }).field;
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await api.PUT('/api/me/job-profile', { body });
    await refresh();
    toast('Job profile saved');
    allowLeaving();
    navigator.goBack();
  });

  return (
    <Screen
      {...HEADER}
      footer={
        <>
          {failure}
          <Button label="Save" variant="primary" loading={busy} onPress={submit} />
        </>
      }
    >
      <Column gap="lg">
        <FormTextField
          control={control}
          name="summary"
          label="Summary"
          placeholder="What you do well, and what you are looking for"
          multiline
        />
        <LanguagesField value={languages.value} onChange={languages.onChange} />
        <FormDateField control={control} name="availableFrom" label="Available from" />
        <FormChipGroup control={control} name="availableFor" label="Looking for" options={TYPE_OPTIONS} />
      </Column>
      <ExperienceFields form={form} />
      <Section title="From your wallet and log">
        <ListGroup>
          <WalletLink />
          <FormSwitchRow
            control={control}
            name="showDiveTotals"
            label="Include my dive totals"
            hint="The number of dives and the bottom time, and no dive itself"
            inset
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}

export function JobProfileScreen(): ReactNode {
  // Never from the cache, since the form starts from the first answer.
  const query = useQuery({ ...jobsQuery('profile'), queryFn: () => dataOf(api.GET('/api/me/job-profile')), gcTime: 0 });
  if (query.data) return <ProfileEditor profile={query.data} />;
  return (
    <Screen {...HEADER}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
