import { showMessageDialog } from '@/components/ui/dialog';
import { StorageFullError } from '@/lib/storage-full-error';

const STORAGE_FULL_TEXT = {
  title: 'Not enough storage',
  message:
    'That could not be saved. Everything you saved before is safe. Free up some space on this phone, then try again.'
};

const UNKNOWN_ERROR_TEXT = {
  title: 'Something went wrong',
  message: 'That could not be finished. Everything you saved before is safe. Please try again.'
};

/** Tells the user what happened, what is safe and what to do next. It stays until dismissed. */
export function showErrorMessage(error: unknown): void {
  void showMessageDialog(
    error instanceof StorageFullError ? STORAGE_FULL_TEXT : UNKNOWN_ERROR_TEXT
  );
}
