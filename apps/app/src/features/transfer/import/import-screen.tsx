import { stageOf, type Watch } from '@scuba-social/dive-io/pacing';
import type { DateOrder, SheetChoices } from '@scuba-social/dive-io/spreadsheet';
import { type ReactNode, useState } from 'react';
import { useLeaveGuard } from '../../../navigation/index.ts';
import { pickFiles } from '../../../platform/file-picker/index.ts';
import { updateMe } from '../../../session/index.ts';
import { Screen } from '../../../ui/index.ts';
import { ProgressCard } from '../progress-card.tsx';
import { reportFailure } from '../report-failure.ts';
import { useDevice } from '../use-device.ts';
import { useTask } from '../use-task.ts';
import { ChooseStep } from './choose-step.tsx';
import { DateOrderStep } from './date-order-step.tsx';
import { DoneStep } from './done-step.tsx';
import { MappingStep } from './mapping-step.tsx';
import { type ImportPlan, planFiles } from './plan.ts';
import { PreviewStep } from './preview-step.tsx';
import { asksOnlyDateOrder, type FileResult, hasSheet, readAgain, readFiles, type SheetResult } from './read-files.ts';
import { type ImportDecisions, type ImportOutcome, saveImport } from './save-import.ts';

/** The files that have been read, and what the diver has settled about each, by its place among them. */
interface Reading {
  results: FileResult[];
  choices: Record<number, SheetChoices>;
}

type Step =
  | { name: 'choose' }
  | { name: 'mapping'; reading: Reading; sheet: SheetResult }
  | { name: 'preview'; reading: Reading; plan: ImportPlan }
  | { name: 'done'; outcome: ImportOutcome };

const READING_SHARE = 0.7;

export function ImportScreen(): ReactNode {
  const device = useDevice();
  const task = useTask();
  const [step, setStep] = useState<Step>({ name: 'choose' });
  const startAgain = (): void => setStep({ name: 'choose' });
  useLeaveGuard(task.progress !== null || step.name === 'mapping' || step.name === 'preview');

  /** On to the next sheet that has a question, or else the preview. */
  async function proceed(reading: Reading, watch: Watch): Promise<void> {
    const sheet = reading.results.find((result) => result.status === 'question');
    if (sheet) setStep({ name: 'mapping', reading, sheet });
    else setStep({ name: 'preview', reading, plan: await planFiles(reading.results, device, watch) });
  }

  async function choose(): Promise<void> {
    const files = await pickFiles().catch(reportFailure);
    if (!files?.length) return;
    await task.run('Reading your logbook', async (watch) => {
      const reading = { results: await readFiles(files, stageOf(watch, 0, READING_SHARE)), choices: {} };
      const [first, ...others] = reading.results;
      if (first && hasSheet(first) && others.length === 0) setStep({ name: 'mapping', reading, sheet: first });
      else await proceed(reading, stageOf(watch, READING_SHARE, 1));
    });
  }

  function save(plan: ImportPlan, decisions: ImportDecisions): void {
    void task.run('Saving your dives', async (watch) => {
      setStep({ name: 'done', outcome: await saveImport(plan, decisions, device, watch) });
      // With no signal this waits for nothing, but on a poor one it must not hold the screen.
      const count = decisions.divesBeforeLog?.after;
      if (count) updateMe({ divesBeforeLog: count }).catch(reportFailure);
    });
  }

  if (step.name === 'done') return <DoneStep outcome={step.outcome} onStartAgain={startAgain} />;
  if (step.name === 'preview') {
    const { reading, plan } = step;
    return (
      <PreviewStep
        results={reading.results}
        plan={plan}
        task={task}
        onMap={(sheet) => setStep({ name: 'mapping', reading, sheet })}
        onSave={(decisions) => save(plan, decisions)}
        onCancel={startAgain}
      />
    );
  }
  if (task.progress) {
    return (
      <Screen title="Import">
        <ProgressCard progress={task.progress} onCancel={task.cancel} />
      </Screen>
    );
  }
  if (step.name === 'choose') return <ChooseStep failure={task.failure} onChoose={choose} />;

  const { reading, sheet } = step;
  const undated = reading.results.filter(asksOnlyDateOrder);
  if (undated.includes(sheet)) {
    const answer = (dateOrder: DateOrder): void =>
      void task.run('Reading your logbook', async (watch) => {
        const again = await readAgain(undated, { dateOrder }, stageOf(watch, 0, READING_SHARE));
        const results = reading.results.map((result) => (asksOnlyDateOrder(result) && again.shift()) || result);
        await proceed({ ...reading, results }, stageOf(watch, READING_SHARE, 1));
      });
    return <DateOrderStep files={undated} onAnswer={answer} onCancel={startAgain} />;
  }

  const index = reading.results.indexOf(sheet);
  function settle(result: FileResult, choices: SheetChoices): void {
    const results = reading.results.map((other) => (other === sheet ? result : other));
    void task.run('Comparing with your log', (watch) =>
      proceed({ results, choices: { ...reading.choices, [index]: choices } }, watch),
    );
  }
  return (
    <MappingStep
      key={index}
      initial={sheet}
      initialChoices={reading.choices[index] ?? {}}
      onContinue={settle}
      onSkip={
        reading.results.length > 1
          ? () => settle({ status: 'failed', name: sheet.name, cause: 'You left this file out.' }, {})
          : undefined
      }
      onCancel={startAgain}
    />
  );
}
