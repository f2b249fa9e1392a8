import type { Watch } from '@scuba-social/dive-io/pacing';
import { useEffect, useRef, useState } from 'react';
import { errorMessage } from '../../ui/index.ts';

export interface TaskProgress {
  label: string;
  done: number;
}

export interface Task {
  /** Null while nothing runs. */
  progress: TaskProgress | null;
  /** Why the last run failed. A cancelled one has not. */
  failure: string | null;
  /** Cancels any earlier run. */
  run(label: string, work: (watch: Watch) => Promise<void>): Promise<void>;
  cancel(): void;
}

/** Long work with progress. It is cancelled when its screen closes. */
export function useTask(): Task {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const current = useRef<AbortController>(null);
  useEffect(() => () => current.current?.abort(), []);

  async function run(label: string, work: (watch: Watch) => Promise<void>): Promise<void> {
    current.current?.abort();
    const controller = new AbortController();
    current.current = controller;
    setFailure(null);
    setProgress({ label, done: 0 });
    try {
      await work({ signal: controller.signal, onProgress: (done) => setProgress((last) => last && { label, done }) });
    } catch (error) {
      if (!(error instanceof Error && error.name === 'AbortError')) setFailure(errorMessage(error));
    } finally {
      if (current.current === controller) setProgress(null);
    }
  }

  return { progress, failure, run, cancel: () => current.current?.abort() };
}
