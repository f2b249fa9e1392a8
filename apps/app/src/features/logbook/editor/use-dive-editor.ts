import type { Dive } from '@scuba-social/core/logbook';
import { dequal } from 'dequal';
import { useEffect, useRef } from 'react';
import { type FieldErrors, set, type UseFormReturn, useForm } from 'react-hook-form';
import { useAccount } from '../../../account/index.ts';
import { useLeaveGuard, useNavigator } from '../../../navigation/index.ts';
import { errorMessage, toast } from '../../../ui/index.ts';
import { useLogbook } from '../queries.ts';
import { type DiveForm, findFormProblems, fromDiveForm, toDiveForm } from './dive-form.ts';
import { withDeviceOffset } from './new-dive.ts';
import type { EditorState, UnsavedInput } from './unsaved-input.ts';

export interface EditorStart extends EditorState {
  isNew: boolean;
  unsaved: UnsavedInput;
}

export type DiveFormApi = UseFormReturn<DiveForm, unknown, Dive>;

export function useDiveEditor({ base, form: typed, units, isNew, unsaved }: EditorStart): {
  form: DiveFormApi;
  save: () => void;
} {
  const account = useAccount();
  const logbook = useLogbook();
  const navigator = useNavigator();

  const finished = useRef(false);

  const form = useForm<DiveForm, unknown, Dive>({
    defaultValues: typed,
    resolver(values) {
      const now = account.now();
      const edited = fromDiveForm(values, base, units);
      const dive = isNew ? withDeviceOffset(edited, now) : edited;
      const problems = findFormProblems(dive, { now, units });
      if (problems.length === 0) return { values: dive, errors: {} };
      const errors: FieldErrors<DiveForm> = {};
      for (const { field, message } of problems) set(errors, field, { type: 'rule', message });
      return { values: {}, errors };
    },
  });

  useEffect(() => {
    let kept = structuredClone(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (finished.current || dequal(values, kept)) return;
        kept = structuredClone(values);
        unsaved.keep({ base, units, form: kept });
        // One field's error can be mended in another, as with the two depths.
        if (form.formState.isSubmitted) void form.trigger();
      },
    });
  }, [form, base, units, unsaved]);

  const recovered = !dequal(typed, toDiveForm(base, units));
  const release = useLeaveGuard(form.formState.isDirty || recovered, () => {
    finished.current = true;
    void account.store.transaction((tx) => unsaved.forget(tx));
    void account.photos.release(form.getValues('photos'));
  });

  const submit = form.handleSubmit(async (dive) => {
    try {
      await logbook.write(isNew ? { add: [dive] } : { edit: [{ before: base, after: dive }] }, (tx) =>
        unsaved.forget(tx),
      );
    } catch (error) {
      return toast(errorMessage(error), { tone: 'danger' });
    }
    finished.current = true;
    release();
    if (isNew) navigator.popTo('Log');
    else navigator.goBack();
  });
  return { form, save: () => void submit() };
}
