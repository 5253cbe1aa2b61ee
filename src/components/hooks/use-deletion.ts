import { useErrorReporter } from '@/components/hooks/use-error-reporter';
import { useAppServices } from '@/db/app-services';
import { commitDeletion } from '@/db/file-transactions';
import type { TransactionCallback } from '@/db/transaction';

type DeletionRunner = <TResult>(
  deleteRows: TransactionCallback<TResult>,
  onDeleted: (result: TResult) => void
) => void;

/** Like `useTransaction`, for a deletion, which must also work on full storage. */
export function useDeletion(): DeletionRunner {
  const services = useAppServices();
  const reportError = useErrorReporter();

  return (deleteRows, onDeleted) => {
    commitDeletion(services, deleteRows).then(onDeleted, reportError);
  };
}
