import type { Units } from '@scuba-social/core/units';
import type { DateOrder, SheetChoices } from '@scuba-social/dive-io/spreadsheet';
import type { ReactNode } from 'react';
import { Banner, Column, type Option, SegmentedControl } from '../../../ui/index.ts';
import type { SheetResult } from './read-files.ts';

const ORDER_OPTIONS: Option<DateOrder>[] = [
  { value: 'dmy', label: 'Day first' },
  { value: 'mdy', label: 'Month first' },
  { value: 'ymd', label: 'Year first' },
];
const UNIT_OPTIONS: Option<Units>[] = [
  { value: 'metric', label: 'Metres' },
  { value: 'imperial', label: 'Feet' },
];

interface SheetQuestionsProps {
  result: SheetResult;
  choices: SheetChoices;
  onChange: (choices: SheetChoices) => void;
}

/** What the sheet leaves open, each above the control that settles it. A control stays, so an answer can be changed. */
export function SheetQuestions({ result, choices, onChange }: SheetQuestionsProps): ReactNode {
  const questions = result.status === 'question' ? result.questions : [];
  const ask = (option: string): ReactNode => {
    const message = questions.find((question) => question.option === option)?.message;
    return message ? <Banner tone="warning" message={message} /> : null;
  };
  const [aboutDates, aboutUnits] = [ask('dateOrder'), ask('units')];
  const dateOrder = choices.dateOrder ?? result.sheet.mapping.dateOrder;
  return (
    <>
      {ask('columns')}
      {(aboutDates || dateOrder) && (
        <Column gap="md">
          {aboutDates}
          <SegmentedControl
            label="Dates are written"
            options={ORDER_OPTIONS}
            value={dateOrder}
            onChange={(order) => onChange({ ...choices, dateOrder: order })}
          />
        </Column>
      )}
      {(aboutUnits || choices.units) && (
        <Column gap="md">
          {aboutUnits}
          <SegmentedControl
            label="Depths are in"
            options={UNIT_OPTIONS}
            value={choices.units}
            onChange={(units) => onChange({ ...choices, units })}
          />
        </Column>
      )}
      {result.status === 'read' && result.warnings.length > 0 && <Banner message={result.warnings.join('\n')} />}
    </>
  );
}
