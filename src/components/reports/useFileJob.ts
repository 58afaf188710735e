import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../services';
import {useSession} from '../../session/hooks';
import type {JobContext} from '../../sync/reports/jobs';

export interface FileJob {
  /** From 0 to 1 while a task runs, and otherwise null. */
  progress: number | null;
  isRunning: boolean;
  error: unknown;
  /** Does nothing while another task runs. */
  runTask<Result>(
    task: (context: JobContext) => Promise<Result>,
    onSuccess: (result: Result) => void,
  ): void;
  /** Aborts the running task and clears the error. */
  resetJob(): void;
}

/** Runs one task at a time that waits for a generated file. Unmounting aborts it. */
export function useFileJob(companyId: string): FileJob {
  const session = useSession();
  const {files} = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function endTask(taskError: unknown): void {
    abortController.current?.abort();
    abortController.current = null;
    setProgress(null);
    setError(taskError);
  }

  return {
    progress,
    isRunning: progress !== null,
    error,
    resetJob: () => endTask(null),
    runTask: (task, onSuccess) => {
      if (abortController.current) {
        return;
      }
      abortController.current = new AbortController();
      const {signal} = abortController.current;
      setProgress(0);
      setError(null);
      task({session, files, companyId, signal, onProgress: setProgress}).then(
        result => {
          if (!signal.aborted) {
            endTask(null);
            onSuccess(result);
          }
        },
        (taskError: unknown) => {
          if (!signal.aborted) {
            endTask(taskError);
          }
        },
      );
    },
  };
}
