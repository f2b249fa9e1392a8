import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_REVIEW_PHOTOS, type ReviewInput, reviewInputSchema } from '@scuba-social/core/reviews';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useAccount } from '../../account/index.ts';
import { api } from '../../api/index.ts';
import {
  Button,
  confirm,
  confirmDiscard,
  errorMessage,
  FormTextField,
  Sheet,
  toast,
  useSubmit,
} from '../../ui/index.ts';
import { PhotosField } from '../photos/index.ts';
import { StarsField } from './stars.tsx';
import type { Review, ReviewTarget } from './types.ts';

const PATH = '/api/reviews/{targetType}/{targetId}/mine';

interface ReviewSheetProps {
  target: ReviewTarget;
  review: Review | null;
  onChanged: () => Promise<unknown>;
  onClose: () => void;
}

export function ReviewSheet({ target, review, onChanged, onClose }: ReviewSheetProps): ReactNode {
  const params = { path: target };
  const { photos } = useAccount();
  const form = useForm<ReviewInput>({
    resolver: zodResolver(reviewInputSchema),
    defaultValues: { rating: review?.rating ?? 0, text: review?.text ?? '', photoIds: review?.photoIds ?? [] },
  });
  const {
    control,
    formState: { isDirty },
  } = form;
  const finish = (): Promise<void> => onChanged().then(onClose);
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await photos.uploadHeld(body.photoIds);
    await api.PUT(PATH, { params, body });
    await finish();
  });
  const deletion = useMutation({
    mutationFn: () => api.DELETE(PATH, { params }).then(finish),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });

  async function close(): Promise<void> {
    if (isDirty && !(await confirmDiscard())) return;
    onClose();
    await photos.release(form.getValues('photoIds'));
  }

  async function remove(): Promise<void> {
    if (await confirm({ title: 'Delete your review?', confirmLabel: 'Delete', destructive: true })) deletion.mutate();
  }

  const footer = (
    <>
      {failure}
      <Button label="Post review" variant="primary" loading={busy} onPress={submit} />
      {review && <Button label="Delete review" variant="dangerGhost" loading={deletion.isPending} onPress={remove} />}
    </>
  );
  return (
    <Sheet visible title="Your review" onClose={close} footer={footer}>
      <Controller
        control={control}
        name="rating"
        render={({ field, fieldState }) => (
          <StarsField label="Rating" value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <FormTextField
        control={control}
        name="text"
        label="How was it?"
        hint="Anyone who is signed in can read this."
        multiline
      />
      <Controller
        control={control}
        name="photoIds"
        render={({ field }) => <PhotosField limit={MAX_REVIEW_PHOTOS} value={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}
