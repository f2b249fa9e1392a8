import type { DateOrder } from '@scuba-social/dive-io/spreadsheet';
import type { ReactNode } from 'react';
import { Banner, Button, counted, Screen, Text } from '../../../ui/index.ts';
import type { SheetResult } from './read-files.ts';

interface DateOrderStepProps {
  /** Written by one app on one computer, so one answer serves them all. */
  files: SheetResult[];
  onAnswer: (order: DateOrder) => void;
  onCancel: () => void;
}

export function DateOrderStep({ files: [first, ...others], onAnswer, onCancel }: DateOrderStepProps): ReactNode {
  const question = first?.status === 'question' ? first.questions[0] : undefined;
  return (
    <Screen title="Check the dates" subtitle={first?.name} onBack={onCancel}>
      {question && <Banner tone="warning" message={question.message} />}
      {others.length > 0 && (
        <Text color="muted">{`Your answer also settles ${counted(others.length, 'other file')}.`}</Text>
      )}
      <Button label="Day first" onPress={() => onAnswer('dmy')} />
      <Button label="Month first" onPress={() => onAnswer('mdy')} />
    </Screen>
  );
}
