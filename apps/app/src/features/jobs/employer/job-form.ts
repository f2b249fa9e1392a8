import { zodResolver } from '@hookform/resolvers/zod';
import { type Job, type JobInput, jobInputSchema } from '@scuba-social/core/jobs';
import { parseTypedAmount, plainAmount } from '@scuba-social/core/money';
import type { Operator } from '@scuba-social/core/operators';
import { type DefaultValues, type UseFormReturn, useForm } from 'react-hook-form';
import * as z from 'zod';

export const NO_RATING = 'none';

type AsText = 'startsOn' | 'endsOn' | 'payMinMinor' | 'payMaxMinor' | 'minCertLevel';
type TypedJob = Omit<JobInput, AsText> & Record<AsText, string>;

export type JobForm = UseFormReturn<TypedJob, unknown, JobInput>;

function toTyped({ location, country }: Operator, job: Job | undefined): DefaultValues<TypedJob> {
  const amount = (minor: number | null | undefined): string =>
    job && typeof minor === 'number' ? plainAmount(minor, job.currency) : '';
  return {
    ...{
      title: '',
      description: '',
      location,
      country,
      payPeriod: 'month',
      payNote: '',
      housing: 'none',
      languages: [],
    },
    ...job,
    startsOn: job?.startsOn ?? '',
    endsOn: job?.endsOn ?? '',
    payMinMinor: amount(job?.payMinMinor),
    payMaxMinor: amount(job?.payMaxMinor),
    minCertLevel: String(job?.minCertLevel ?? NO_RATING),
  };
}

export function useJobForm(shop: Operator, job: Job | undefined): JobForm {
  const schema = z
    .custom<TypedJob>()
    .transform(
      (typed): z.input<typeof jobInputSchema> => ({
        ...typed,
        startsOn: typed.startsOn || null,
        endsOn: typed.endsOn || null,
        payMinMinor: parseTypedAmount(typed.payMinMinor, shop.currency),
        payMaxMinor: parseTypedAmount(typed.payMaxMinor, shop.currency),
        minCertLevel: typed.minCertLevel === NO_RATING ? null : Number(typed.minCertLevel),
      }),
    )
    .pipe(jobInputSchema);
  return useForm<TypedJob, unknown, JobInput>({ resolver: zodResolver(schema), defaultValues: toTyped(shop, job) });
}
