import { create } from 'zustand';

import type { ButtonVariant } from '@/components/ui/button';

interface DialogText {
  title: string;
  message: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

interface DialogChoice<TValue> {
  value: TValue;
  label: string;
  variant?: ButtonVariant;
}

export interface DialogRequest extends DialogText {
  buttons: { label: string; variant?: ButtonVariant; onPress: () => void }[];
  onCancel: () => void;
}

export const useDialogStore = create<{ request: DialogRequest | null }>(() => ({ request: null }));

export function clearDialog(): void {
  useDialogStore.setState({ request: null });
}

/** Resolves with the chosen value, or with null on Cancel or when another dialog replaces it. */
export function showChoiceDialog<const TValue>({
  choices,
  ...text
}: DialogText & { choices: readonly DialogChoice<TValue>[] }): Promise<TValue | null> {
  useDialogStore.getState().request?.onCancel();

  return new Promise(resolve => {
    function closeDialog(value: TValue | null): void {
      clearDialog();
      resolve(value);
    }

    const buttons = choices.map(({ value, ...button }) => ({
      ...button,
      onPress: () => closeDialog(value)
    }));
    useDialogStore.setState({ request: { ...text, buttons, onCancel: () => closeDialog(null) } });
  });
}

export async function showConfirmDialog({
  confirmLabel,
  isDestructive = false,
  ...text
}: DialogText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const choice = await showChoiceDialog({
    ...text,
    choices: [{ value: true, label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' }]
  });
  return choice === true;
}

/** Asks before a form with unsaved text closes. */
export function showDiscardDialog(): Promise<boolean> {
  return showConfirmDialog({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true
  });
}

export async function showMessageDialog(text: DialogText): Promise<void> {
  await showChoiceDialog({ cancelLabel: 'OK', ...text, choices: [] });
}
