import { type JobInput, jobInputSchema } from '@scuba-social/core/jobs';
import type { TestClient } from '../../../testing/index.ts';
import type { TestShop } from '../../operators/testing/index.ts';

export function jobInput(values: Partial<JobInput> = {}): JobInput {
  return jobInputSchema.parse({
    title: 'Summer dive guide',
    category: 'guide',
    type: 'seasonal',
    location: 'Key Largo',
    country: 'US',
    description: 'Two reef trips a day, and tank fills.',
    ...values,
  });
}

export function postJob(shop: TestShop, values: Partial<JobInput> = {}): Promise<{ id: string }> {
  return shop.owner.post(`${shop.path}/jobs`, jobInput(values));
}

export async function applyFor(
  seeker: TestClient,
  job: { id: string },
  text = 'I am free all summer.',
): Promise<{ id: string; conversationId: string }> {
  const { digest } = await seeker.get('/api/me/job-profile/preview');
  return seeker.post(`/api/jobs/${job.id}/applications`, { text, digest });
}
