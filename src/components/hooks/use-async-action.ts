import { useRef, useState } from 'react';

import { useErrorReporter } from '@/components/hooks/use-error-reporter';
import { AbortError } from '@/lib/long-task';

export interface AsyncAction<TArgs extends unknown[]> {
  /** Never rejects. Resolves with false after a failure, a cancellation or an ignored call. */
  run: (...args: TArgs) => Promise<boolean>;
  isRunning: boolean;
}

export interface AsyncActionOptions {
  /** Replaces the default error dialog. It is not called for an `AbortError`. */
  onError?: (error: unknown) => void;
}

/** Runs `action` at most once at a time, so that a second tap does nothing. */
export function useAsyncAction<TArgs extends unknown[]>(
  action: (...args: TArgs) => Promise<unknown>,
  { onError }: AsyncActionOptions = {}
): AsyncAction<TArgs> {
  const reportError = useErrorReporter();
  const handleError = onError ?? reportError;
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the render that shows `isRunning`.
  const isRunningRef = useRef(false);

  async function run(...args: TArgs): Promise<boolean> {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setIsRunning(true);

    let hasSucceeded = false;
    try {
      await action(...args);
      hasSucceeded = true;
    } catch (error) {
      if (!(error instanceof AbortError)) {
        handleError(error);
      }
    }

    isRunningRef.current = false;
    setIsRunning(false);
    return hasSucceeded;
  }

  return { run, isRunning };
}
