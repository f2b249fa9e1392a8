import { MAX_POSITIONS } from '@scuba-social/core/jobs';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button, Card, FormNumberField, FormTextField, Row, Section } from '../../../ui/index.ts';
import type { ProfileForm } from './profile-form.ts';

export function ExperienceFields({ form: { control } }: { form: ProfileForm }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'experience' });
  return (
    <Section title="Experience">
      {fields.map(({ id }, index) => (
        <Card key={id} gap="md">
          <FormTextField control={control} name={`experience.${index}.role`} label="Role" />
          <FormTextField
            control={control}
            name={`experience.${index}.employer`}
            label="Employer"
            autoCapitalize="words"
          />
          <Row gap="md" align="flex-start">
            <FormNumberField control={control} name={`experience.${index}.fromYear`} label="From year" integer grow />
            <FormNumberField
              control={control}
              name={`experience.${index}.toYear`}
              label="To year"
              placeholder="Now"
              integer
              grow
            />
          </Row>
          <Button
            label="Remove"
            accessibilityLabel={`Remove position ${index + 1}`}
            variant="dangerGhost"
            compact
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_POSITIONS && (
        <Button
          label="Add a position"
          icon={Plus}
          onPress={() => append({ role: '', employer: '', fromYear: '', toYear: '' })}
        />
      )}
    </Section>
  );
}
