import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_MEDICAL_QUESTIONS, type WaiverForm, waiverFormInputSchema } from '@scuba-social/core/waivers';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import * as z from 'zod';
import { api } from '../../../api/index.ts';
import { useLeaveGuard, useNavigator, useParams } from '../../../navigation/index.ts';
import {
  Button,
  Column,
  FormTextField,
  IconButton,
  QueryView,
  Screen,
  Section,
  Text,
  useSubmit,
} from '../../../ui/index.ts';
import { ShopGate, useRefreshShop } from '../../business/index.ts';
import { useShopWaiver } from '../queries.ts';

// A field array needs an object for each row.
const typedSchema = waiverFormInputSchema.extend({
  questions: z.array(z.object({ text: waiverFormInputSchema.shape.questions.element })),
});

function Editor({ operatorId, latest }: { operatorId: string; latest: WaiverForm | undefined }): ReactNode {
  const navigator = useNavigator();
  const refresh = useRefreshShop();
  const form = useForm({
    resolver: zodResolver(typedSchema),
    defaultValues: {
      title: latest?.title ?? '',
      text: latest?.text ?? '',
      questions: latest?.questions.map((text) => ({ text })) ?? [],
    },
  });
  const { control } = form;
  const questions = useFieldArray({ control, name: 'questions' });
  const release = useLeaveGuard(form.formState.isDirty);
  const { submit, busy, failure } = useSubmit(form, async (typed) => {
    const body = { ...typed, questions: typed.questions.map(({ text }) => text) };
    await api.POST('/api/operators/{operatorId}/waiver-forms', { params: { path: { operatorId } }, body });
    await refresh();
    release();
    navigator.popTo('ShopWaiver', { operatorId });
  });
  return (
    <Screen title="Edit waiver" footer={<Button label="Publish" variant="primary" loading={busy} onPress={submit} />}>
      <FormTextField control={control} name="title" label="Title" />
      <FormTextField
        control={control}
        name="text"
        label="Waiver text"
        hint="Use the wording that your insurer or agency requires. Those who have signed keep their version."
        multiline
        numberOfLines={12}
      />
      <Section title="Medical questions">
        <Column gap="lg">
          <Text color="muted">Word each so that “yes” is the answer that needs a doctor’s clearance.</Text>
          {questions.fields.map(({ id }, index) => (
            <FormTextField
              key={id}
              control={control}
              name={`questions.${index}.text`}
              label={`Question ${index + 1}`}
              multiline
              trailing={
                <IconButton
                  icon={Trash}
                  label={`Remove question ${index + 1}`}
                  onPress={() => questions.remove(index)}
                />
              }
            />
          ))}
          {questions.fields.length < MAX_MEDICAL_QUESTIONS && (
            <Button label="Add a question" icon={Plus} onPress={() => questions.append({ text: '' })} />
          )}
        </Column>
      </Section>
      {failure}
    </Screen>
  );
}

export function WaiverEditorScreen(): ReactNode {
  const { operatorId } = useParams('WaiverEditor');
  const query = useShopWaiver(operatorId);
  const waiting = (
    <Screen title="Edit waiver">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
  return (
    <ShopGate operatorId={operatorId} title="Edit waiver" ownerOnly>
      {() => (query.data ? <Editor operatorId={operatorId} latest={query.data.versions[0]} /> : waiting)}
    </ShopGate>
  );
}
