import { zodResolver } from '@hookform/resolvers/zod';
import { type JobProfile, jobProfileSchema } from '@scuba-social/core/jobs';
import { parseTypedNumber } from '@scuba-social/core/units';
import { type UseFormReturn, useForm } from 'react-hook-form';
import * as z from 'zod';

export interface TypedProfile extends Omit<JobProfile, 'experience' | 'availableFrom'> {
  experience: Record<keyof JobProfile['experience'][number], string>[];
  availableFrom: string;
}

export type ProfileForm = UseFormReturn<TypedProfile, unknown, JobProfile>;

const schema = z
  .custom<TypedProfile>()
  .transform(
    (typed): JobProfile => ({
      ...typed,
      availableFrom: typed.availableFrom || null,
      experience: typed.experience.map((work) => ({
        ...work,
        fromYear: parseTypedNumber(work.fromYear) ?? Number.NaN,
        toYear: parseTypedNumber(work.toYear),
      })),
    }),
  )
  .pipe(jobProfileSchema);

export function useProfileForm(profile: JobProfile): ProfileForm {
  const defaultValues: TypedProfile = {
    ...profile,
    availableFrom: profile.availableFrom ?? '',
    experience: profile.experience.map((work) => ({
      ...work,
      fromYear: String(work.fromYear),
      toYear: String(work.toYear ?? ''),
    })),
  };
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
