import type { Job, JobInput } from '@scuba-social/core/jobs';
import type { Operator } from '@scuba-social/core/operators';
import type { ReactNode } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { useLeaveGuard, useNavigator, useParams } from '../../../navigation/index.ts';
import { Button, Screen, useSubmit } from '../../../ui/index.ts';
import { ShopGate } from '../../business/index.ts';
import { useRefreshJobs } from '../queries.ts';
import { JobFields } from './job-fields.tsx';
import { useJobForm } from './job-form.ts';
import { PostedJobGate } from './posted-job-gate.tsx';

async function save(operatorId: string, id: string | undefined, body: JobInput): Promise<string> {
  if (!id)
    return (await dataOf(api.POST('/api/operators/{operatorId}/jobs', { params: { path: { operatorId } }, body }))).id;
  await api.PUT('/api/operators/{operatorId}/jobs/{id}', { params: { path: { operatorId, id } }, body });
  return id;
}

function JobEditor({ shop, job }: { shop: Operator; job?: Job }): ReactNode {
  const navigator = useNavigator();
  const refresh = useRefreshJobs();
  const form = useJobForm(shop, job);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    const id = await save(shop.id, job?.id, body);
    await refresh();
    allowLeaving();
    navigator.popTo('PostedJob', { operatorId: shop.id, id });
  });
  return (
    <Screen
      title={job ? 'Edit job' : 'Post a job'}
      footer={
        <>
          {failure}
          <Button label={job ? 'Save' : 'Post job'} variant="primary" loading={busy} onPress={submit} />
        </>
      }
    >
      <JobFields form={form} currency={shop.currency} />
    </Screen>
  );
}

export function JobEditorScreen(): ReactNode {
  const { operatorId, id } = useParams('JobEditor');
  return (
    <ShopGate operatorId={operatorId} title="Job" ownerOnly>
      {(shop) =>
        id ? (
          <PostedJobGate operatorId={operatorId} id={id}>
            {(job) => <JobEditor shop={shop} job={job} />}
          </PostedJobGate>
        ) : (
          <JobEditor shop={shop} />
        )
      }
    </ShopGate>
  );
}
