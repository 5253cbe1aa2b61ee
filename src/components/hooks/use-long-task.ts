import { useEffect, useRef, useState } from 'react';

import {
  useAsyncAction,
  type AsyncAction,
  type AsyncActionOptions
} from '@/components/hooks/use-async-action';
import { useAppServices } from '@/db/app-services';
import type { TaskOptions, TaskProgress } from '@/lib/long-task';

export interface LongTask<TArgs extends unknown[]> extends AsyncAction<TArgs> {
  /** Null until the running task reports its first progress. */
  progress: TaskProgress | null;
  cancel: () => void;
}

/** An async action with progress that keeps the screen awake and is aborted on unmount. */
export function useLongTask<TArgs extends unknown[]>(
  task: (options: Required<TaskOptions>, ...args: TArgs) => Promise<unknown>,
  options?: AsyncActionOptions
): LongTask<TArgs> {
  const { keepAwake } = useAppServices();
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  const { run, isRunning } = useAsyncAction((...args: TArgs) => {
    abortControllerRef.current = new AbortController();
    setProgress(null);
    return task({ signal: abortControllerRef.current.signal, onProgress: setProgress }, ...args);
  }, options);

  useEffect(() => (isRunning ? keepAwake.acquireWakeLock() : undefined), [isRunning, keepAwake]);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    run,
    isRunning,
    progress: isRunning ? progress : null,
    cancel: () => abortControllerRef.current?.abort()
  };
}
