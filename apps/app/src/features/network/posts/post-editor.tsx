import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_POST_PHOTOS, type PostInput, postInputSchema, STORY_HOURS } from '@scuba-social/core/posts';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type * as z from 'zod';
import { useAccount } from '../../../account/index.ts';
import { useLeaveGuard } from '../../../navigation/index.ts';
import { Button, FormSegmentedControl, FormSelect, FormTextField, Screen, useSubmit } from '../../../ui/index.ts';
import { VISIBILITY_OPTIONS } from '../../accounts/index.ts';
import { useLogbook } from '../../logbook/index.ts';
import { PhotosField } from '../../photos/index.ts';
import { SitePicker, useSiteIndex } from '../../sites/index.ts';
import { DiveField } from './dive-field.tsx';
import { askToWidenDive } from './widen-dive.ts';

const KINDS = [
  { value: 'water', label: 'In the water' },
  { value: 'social', label: 'Social' },
] as const;

interface PostEditorProps {
  title: string;
  /** Names the button that sends it. */
  action: string;
  initial: PostInput;
  send: (post: PostInput) => Promise<unknown>;
  onSent: () => void;
}

export function PostEditor({ title, action, initial, send, onSent }: PostEditorProps): ReactNode {
  const { photos } = useAccount();
  const logbook = useLogbook();
  const sites = useSiteIndex().data;
  const form = useForm<z.input<typeof postInputSchema>, unknown, PostInput>({
    resolver: zodResolver(postInputSchema),
    defaultValues: initial,
  });
  const { control } = form;
  const release = useLeaveGuard(form.formState.isDirty, () => void photos.release(form.getValues('photoIds') ?? []));
  const isStory = initial.kind === 'story';

  const { submit, busy, failure } = useSubmit(form, async (post) => {
    const widenDive = await askToWidenDive(logbook, post);
    if (!widenDive) return;
    await photos.uploadHeld(post.photoIds);
    await send(post);
    await widenDive();
    release();
    onSent();
  });

  const footer = (
    <>
      {failure}
      <Button variant="primary" label={action} loading={busy} onPress={submit} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <FormSelect control={control} name="visibility" label="Who can see it" options={VISIBILITY_OPTIONS} />
      {!isStory && <FormSegmentedControl control={control} name="kind" label="Type" options={KINDS} />}
      <FormTextField
        control={control}
        name="text"
        label="What's new?"
        hint={isStory ? `A story is gone after ${STORY_HOURS} hours.` : undefined}
        multiline
      />
      <Controller
        control={control}
        name="photoIds"
        render={({ field, fieldState }) => (
          <PhotosField
            limit={MAX_POST_PHOTOS}
            value={field.value ?? []}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="diveId"
        render={({ field }) => <DiveField value={field.value ?? null} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="siteId"
        render={({ field: { value = null, onChange } }) => (
          <SitePicker
            label="Site"
            value={{ siteId: value, siteName: (value && sites?.find(value)?.name) ?? '' }}
            onChange={({ siteId }) => onChange(siteId)}
          />
        )}
      />
    </Screen>
  );
}
