import { useErrorReporter } from '@/components/hooks/use-error-reporter';
import { useAppServices } from '@/db/app-services';
import type { TransactionCallback } from '@/db/transaction';

type TransactionOutcome<TResult> =
  { isSaved: true; result: TResult } | { isSaved: false; result?: undefined };

type TransactionRunner = <TResult>(
  writeRows: TransactionCallback<TResult>
) => TransactionOutcome<TResult>;

/** Returns a function that commits a transaction and shows its failure instead of throwing it. */
export function useTransaction(): TransactionRunner {
  const { store } = useAppServices();
  const reportError = useErrorReporter();

  return writeRows => {
    try {
      return { isSaved: true, result: store.runTransaction(writeRows) };
    } catch (error) {
      reportError(error);
      return { isSaved: false };
    }
  };
}
