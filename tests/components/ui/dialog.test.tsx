import { act, screen } from '@testing-library/react-native';

import { showChoiceDialog, showConfirmDialog } from '@/components/ui/dialog';
import { showErrorMessage } from '@/components/ui/error-message';
import { Text } from '@/components/ui/text';
import { StorageFullError } from '@/lib/storage-full-error';
import { renderComponent } from '@tests/support/render-component';
import { pressButton } from '@tests/support/user-actions';

const CONFIRMATION = {
  title: 'Delete photo?',
  message: 'It is the only copy.',
  confirmLabel: 'Delete'
};

function openDialog(showDialog: () => Promise<unknown>) {
  const onResult = jest.fn();
  act(() => void showDialog().then(onResult));
  return onResult;
}

beforeEach(() => {
  renderComponent(<Text>Screen content</Text>);
});

it.each([
  ['Delete', true],
  ['Cancel', false]
])('resolves a confirmation after %s with %s', async (buttonLabel, expected) => {
  const onResult = openDialog(() => showConfirmDialog(CONFIRMATION));

  await pressButton(buttonLabel);

  expect(onResult).toHaveBeenCalledWith(expected);
});

it('disables a destructive button when it appears, so that a double tap cannot confirm it', () => {
  openDialog(() => showConfirmDialog({ ...CONFIRMATION, isDestructive: true }));

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('resolves a choice with the chosen value', async () => {
  const choices = [
    { value: 'detail', label: 'Detail' },
    { value: 'tray', label: 'Tray' }
  ];
  const onResult = openDialog(() =>
    showChoiceDialog({ title: 'Slot', message: 'Pick one.', choices })
  );

  await pressButton('Tray');

  expect(onResult).toHaveBeenCalledWith('tray');
});

it('cancels a dialog that another one replaces', async () => {
  const onFirstResult = openDialog(() => showConfirmDialog(CONFIRMATION));
  openDialog(() => showConfirmDialog(CONFIRMATION));

  await pressButton('Delete');

  expect(onFirstResult).toHaveBeenCalledWith(false);
});

it('hides the screen from screen readers while it is open', () => {
  openDialog(() => showConfirmDialog(CONFIRMATION));

  expect(screen.queryByText('Screen content')).toBeNull();
});

it('does not reappear after the app remounts', () => {
  openDialog(() => showConfirmDialog(CONFIRMATION));

  screen.unmount();
  renderComponent(<Text>Screen content</Text>);

  expect(screen.queryByText(CONFIRMATION.title)).toBeNull();
});

it('explains full storage and says what is safe', () => {
  act(() => showErrorMessage(new StorageFullError('SQLITE_FULL')));

  expect(screen.getByRole('heading', { name: 'Not enough storage' })).toBeOnTheScreen();
  expect(screen.getByText(/Everything you saved before is safe/)).toBeOnTheScreen();
});

it('keeps the technical message of an unknown error from the user', () => {
  act(() => showErrorMessage(new Error('ENOENT')));

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.queryByText(/ENOENT/)).toBeNull();
});
