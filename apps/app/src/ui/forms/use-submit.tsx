import { AppError } from '@scuba-social/core/errors';
import { type ReactNode, useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Banner } from '../states/banner.tsx';
import { errorMessage } from '../states/error-state.tsx';

export interface Submission {
  submit(): void;
  busy: boolean;
  /** A banner for a failure that belongs to no field, with Retry where that may help. */
  failure: ReactNode;
}

/** Validates and sends a form, once at a time. The server's complaints land beside their fields; the input stays. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
): Submission {
  const [error, setError] = useState<unknown>(null);
  const running = useRef(false);

  function show(failure: unknown): void {
    const fields = Object.entries(failure instanceof AppError ? (failure.fields ?? {}) : {}) as [
      FieldPath<Values>,
      string,
    ][];
    const own = fields.filter(([name]) => form.getValues(name) !== undefined);
    for (const [name, message] of own) form.setError(name, { message }, { shouldFocus: true });
    if (own.length === 0) setError(failure);
  }

  async function submit(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setError(null);
    await form.handleSubmit(send)().catch(show);
    running.current = false;
  }

  const retry =
    error instanceof AppError && error.code === 'unavailable' ? { label: 'Retry', onPress: submit } : undefined;
  return {
    submit,
    busy: form.formState.isSubmitting,
    failure: error !== null && <Banner tone="danger" message={errorMessage(error)} action={retry} />,
  };
}
