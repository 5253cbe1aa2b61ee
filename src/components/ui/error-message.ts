import { showMessageDialog } from '@/components/ui/dialog';
import { MAX_NOTE_LENGTH } from '@/db/schema/limits';
import { NoteLengthError } from '@/lib/note-length-error';
import { StorageFullError } from '@/lib/storage-full-error';

const STORAGE_FULL_TEXT = {
  title: 'Not enough storage',
  message:
    'That could not be saved. Everything you saved before is safe. Free up some space on this phone, then try again.'
};

const NOTE_LENGTH_TEXT = {
  title: 'These notes are too long to join',
  message: `A note holds up to ${MAX_NOTE_LENGTH.toLocaleString('en')} characters. Nothing was changed. Shorten one of the two notes, then try again.`
};

const UNKNOWN_ERROR_TEXT = {
  title: 'Something went wrong',
  message: 'That could not be finished. Everything you saved before is safe. Please try again.'
};

function getErrorText(error: unknown): { title: string; message: string } {
  if (error instanceof StorageFullError) {
    return STORAGE_FULL_TEXT;
  }
  return error instanceof NoteLengthError ? NOTE_LENGTH_TEXT : UNKNOWN_ERROR_TEXT;
}

/** Tells the user what happened, what is safe and what to do next. It stays until dismissed. */
export function showErrorMessage(error: unknown): void {
  void showMessageDialog(getErrorText(error));
}
