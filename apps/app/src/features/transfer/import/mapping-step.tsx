import { FIELDS, type SheetChoices } from '@scuba-social/dive-io/spreadsheet';
import { type ReactNode, useState } from 'react';
import { useUnits } from '../../../session/index.ts';
import { Banner, Button, counted, ListGroup, ListRow, Row, Screen, Section } from '../../../ui/index.ts';
import { siteLabel } from '../../logbook/index.ts';
import { useTask } from '../use-task.ts';
import { summaryOf } from '../wording.ts';
import { ColumnList } from './column-list.tsx';
import { hasSheet, readAgain, type SheetResult } from './read-files.ts';
import { SheetQuestions } from './sheet-questions.tsx';

const SAMPLE_DIVES = 3;

interface MappingStepProps {
  initial: SheetResult;
  initialChoices: SheetChoices;
  onContinue: (result: SheetResult, choices: SheetChoices) => void;
  /** Given where there are other files to go on with. */
  onSkip: (() => void) | undefined;
  onCancel: () => void;
}

/** Shows how a spreadsheet was understood, and reads it again after each correction. */
export function MappingStep({ initial, initialChoices, onContinue, onSkip, onCancel }: MappingStepProps): ReactNode {
  const units = useUnits();
  const task = useTask();
  const [choices, setChoices] = useState(initialChoices);
  const [result, setResult] = useState(initial);
  const [failure, setFailure] = useState<string | null>(null);
  const dives = result.status === 'read' ? result.dives : [];

  function choose(next: SheetChoices): void {
    setChoices(next);
    void task.run('Reading', async (watch) => {
      const [again] = await readAgain([initial], next, watch);
      setFailure(again?.status === 'failed' ? again.cause : null);
      if (again && hasSheet(again)) setResult(again);
    });
  }

  const footer = (
    <Row gap="sm" justify="flex-end">
      <Button label={onSkip ? 'Skip this file' : 'Cancel'} variant="ghost" onPress={onSkip ?? onCancel} />
      <Button
        label="Continue"
        variant="primary"
        disabled={result.status === 'question' || failure !== null}
        loading={task.progress !== null}
        onPress={() => onContinue(result, choices)}
      />
    </Row>
  );
  return (
    <Screen title="Check the columns" subtitle={initial.name} onBack={onCancel} footer={footer}>
      {failure && <Banner tone="danger" message={failure} />}
      <SheetQuestions result={result} choices={choices} onChange={choose} />
      {dives.length > 0 && (
        <Section title={dives.length > SAMPLE_DIVES ? `The first of ${counted(dives.length, 'dive')}` : 'How it reads'}>
          <ListGroup>
            {dives.slice(0, SAMPLE_DIVES).map((dive, row) => (
              <ListRow
                key={row}
                title={siteLabel({ siteName: dive.siteName ?? '' })}
                subtitle={summaryOf(dive, units)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <ColumnList
        columns={result.sheet.mapping.columns}
        onChange={(index, change) => choose({ ...choices, columns: withColumn(choices.columns ?? {}, index, change) })}
      />
    </Screen>
  );
}

type ColumnChoices = NonNullable<SheetChoices['columns']>;

/** The newest choice of a field wins, so an earlier one of the same field is dropped. */
function withColumn(columns: ColumnChoices, index: number, change: ColumnChoices[number]): ColumnChoices {
  const isDisplaced = ({ field }: ColumnChoices[number]): boolean =>
    Boolean(field && field === change.field && !FIELDS[field].repeats && !FIELDS[field].perTank);
  const others = Object.entries(columns).filter(([, choice]) => !isDisplaced(choice));
  return { ...Object.fromEntries(others), [index]: { ...columns[index], ...change } };
}
