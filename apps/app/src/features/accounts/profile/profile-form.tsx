import { zodResolver } from '@hookform/resolvers/zod';
import {
  DIVING_STYLES,
  EXPERIENCE_LABELS,
  EXPERIENCE_LEVELS,
  type Profile,
  profileSchema,
  STYLE_LABELS,
} from '@scuba-social/core/accounts';
import type { ReactNode } from 'react';
import { type UseFormReturn, useForm, useWatch } from 'react-hook-form';
import { useMe } from '../../../session/index.ts';
import { FormChipGroup, FormSegmentedControl, FormTextField } from '../../../ui/index.ts';
import { AvatarEditor } from './avatar-editor.tsx';
import { type Home, HomeTownField } from './home-town-field.tsx';

const LEVEL_OPTIONS = EXPERIENCE_LEVELS.map((value) => ({ value, label: EXPERIENCE_LABELS[value] }));
const STYLE_OPTIONS = DIVING_STYLES.map((value) => ({ value, label: STYLE_LABELS[value] }));

export function useProfileForm(): UseFormReturn<Profile> {
  const { displayName, region, lat, lng, experienceLevel, style } = useMe();
  return useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName, region, lat, lng, experienceLevel, style },
  });
}

export function ProfileFields({ form: { control, setValue } }: { form: UseFormReturn<Profile> }): ReactNode {
  const [displayName, region] = useWatch({ control, name: ['displayName', 'region'] });

  function setHome(home: Home): void {
    for (const field of ['region', 'lat', 'lng'] as const) setValue(field, home[field], { shouldDirty: true });
  }

  return (
    <>
      <AvatarEditor name={displayName} />
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <HomeTownField region={region} onChange={setHome} />
      <FormSegmentedControl control={control} name="experienceLevel" label="Experience" options={LEVEL_OPTIONS} />
      <FormChipGroup control={control} name="style" label="Diving style" options={STYLE_OPTIONS} />
    </>
  );
}
