import { zodResolver } from '@hookform/resolvers/zod';
import { type CommentInput, type CommentParentRef, commentInputSchema } from '@scuba-social/core/comments';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../api/index.ts';
import { useLeaveGuard } from '../../navigation/index.ts';
import { Column, FormTextField, IconButton, useSubmit } from '../../ui/index.ts';
import { COMMENTS_PATH } from './use-comments.ts';

interface CommentFormProps {
  parent: CommentParentRef;
  onAdded: () => Promise<unknown>;
}

export function CommentForm({ parent, onAdded }: CommentFormProps): ReactNode {
  const form = useForm<CommentInput>({ resolver: zodResolver(commentInputSchema), defaultValues: { text: '' } });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await api.POST(COMMENTS_PATH, { params: { path: parent }, body });
    form.reset();
    void onAdded();
  });
  const hasText = form.watch('text').trim() !== '';
  useLeaveGuard(hasText);
  const send = (): void => {
    if (hasText) submit();
  };
  return (
    <Column gap="sm">
      {failure}
      <FormTextField
        control={form.control}
        name="text"
        label="Add a comment"
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={send}
        trailing={
          <IconButton
            icon={SendHorizontal}
            label="Send comment"
            color="teal"
            disabled={busy || !hasText}
            onPress={send}
          />
        }
      />
    </Column>
  );
}
