import { zodResolver } from '@hookform/resolvers/zod';
import { tierLabel } from '@scuba-social/core/certifications';
import { type ApplicationPreview, coverNoteSchema, hasRating, type Job } from '@scuba-social/core/jobs';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api, dataOf } from '../../../api/index.ts';
import { useLeaveGuard, useNavigator, useParams } from '../../../navigation/index.ts';
import { Banner, Button, FormTextField, QueryView, Screen, Section, Text, useSubmit } from '../../../ui/index.ts';
import { AttachmentCard } from '../../messages/index.ts';
import { JobFallback } from '../job-fallback.tsx';
import { useApplicationFor, useApplicationPreview, useJob, useRefreshJobs } from '../queries.ts';

function Preview({ job, preview: { attachment, tier } }: { job: Job; preview: ApplicationPreview }): ReactNode {
  const { link } = useNavigator();
  return (
    <>
      {!hasRating(job.minCertLevel, tier) && (
        <Banner
          tone="warning"
          message={`This job asks for a ${tierLabel(job.minCertLevel ?? 0)} rating, which your wallet does not show. You can still apply.`}
          action={{ label: 'Add a card', ...link('CertificationEditor') }}
        />
      )}
      {attachment.sections.length === 0 ? (
        <Text color="muted">Only your name, so far. Fill in your job profile to tell the employer more.</Text>
      ) : (
        <AttachmentCard attachment={attachment} />
      )}
    </>
  );
}

function ApplicationForm({ job }: { job: Job }): ReactNode {
  const navigator = useNavigator();
  const preview = useApplicationPreview();
  const earlier = useApplicationFor(job.id).data;
  const refresh = useRefreshJobs();
  const form = useForm({ resolver: zodResolver(coverNoteSchema), defaultValues: { text: '' } });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  function openThread(id: string): void {
    allowLeaving();
    navigator.replace('Conversation', { id });
  }

  const { submit, busy, failure } = useSubmit(form, async ({ text }) => {
    const body = { text, digest: preview.data?.digest ?? '' };
    // After a refusal too: the profile may have changed, or an earlier try may have arrived after all.
    const sent = await dataOf(
      api.POST('/api/jobs/{id}/applications', { params: { path: { id: job.id } }, body }),
    ).finally(() => void refresh());
    openThread(sent.conversationId);
  });

  const footer =
    earlier && !busy ? (
      <>
        <Text align="center">You have applied for this job.</Text>
        <Button label="Open the conversation" variant="primary" onPress={() => openThread(earlier.conversationId)} />
      </>
    ) : (
      <>
        {failure}
        <Button
          label="Send application"
          variant="primary"
          loading={busy}
          disabled={!preview.data || !job.open}
          onPress={submit}
        />
      </>
    );

  return (
    <Screen title="Apply" subtitle={`${job.title} · ${job.operatorName}`} footer={footer}>
      {!job.open && <Banner tone="warning" message="This job is closed." />}
      <FormTextField
        control={form.control}
        name="text"
        label="Message to the employer"
        placeholder="Why this job, and why you"
        multiline
      />
      <Section
        title="What will be sent"
        action={<Button label="Edit job profile" variant="ghost" compact {...navigator.link('JobProfile')} />}
      >
        <QueryView query={preview}>{(data) => <Preview job={job} preview={data} />}</QueryView>
        <Text variant="small" color="muted">
          Only the owner of {job.operatorName} sees this and your conversation. Your cards’ photos and codes are not
          sent.
        </Text>
      </Section>
    </Screen>
  );
}

export function ApplyScreen(): ReactNode {
  const query = useJob(useParams('Apply').id);
  return query.data ? <ApplicationForm job={query.data} /> : <JobFallback query={query} />;
}
