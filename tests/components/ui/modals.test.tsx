import { useRoute } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import { showMessageDialog } from '@/components/ui/dialog';
import { useIsModalOpen } from '@/components/ui/modal-stack';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ColorSchemeScope, useScopedColorScheme } from '@/theme/color-scheme';
import { renderComponent } from '@tests/support/render-component';
import { pressAndroidBack, pressButton, pressControl } from '@tests/support/user-actions';

function OpenSheet({ children }: { children?: ReactNode }) {
  const [isOpen, setIsOpen] = useState(true);

  return (
    <Sheet isOpen={isOpen} title="Note" onClose={() => setIsOpen(false)}>
      {children}
    </Sheet>
  );
}

function ModalStatus() {
  return <Text>{useIsModalOpen() ? 'Modal open' : 'No modal'}</Text>;
}

function ContextValues() {
  return <Text>{`${useRoute().name}, ${useScopedColorScheme()}`}</Text>;
}

describe('Sheet', () => {
  it('closes on Android Back', async () => {
    renderComponent(<OpenSheet />);
    await screen.findByRole('heading', { name: 'Note' });

    await pressAndroidBack();

    expect(screen.queryByRole('heading', { name: 'Note' })).toBeNull();
  });

  it('stays open when Android Back closes a dialog above it', async () => {
    renderComponent(<OpenSheet />);
    act(() => void showMessageDialog({ title: 'Failure', message: 'Try again.' }));

    await pressAndroidBack();

    expect(screen.queryByText('Failure')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Note' })).toBeOnTheScreen();
  });

  it('keeps the route and colour scheme of the screen that opened it', () => {
    renderComponent(
      <ColorSchemeScope colorScheme="dark">
        <OpenSheet>
          <ContextValues />
        </OpenSheet>
      </ColorSchemeScope>
    );

    expect(screen.getByText('Projects, dark')).toBeOnTheScreen();
  });

  it('counts as an open modal until it closes', async () => {
    renderComponent(
      <>
        <ModalStatus />
        <OpenSheet />
      </>
    );
    expect(screen.getByText('Modal open', { hidden: true })).toBeOnTheScreen();

    await pressButton('Close');

    expect(screen.getByText('No modal')).toBeOnTheScreen();
  });
});

describe('ActionMenu', () => {
  function renderMenu() {
    const onSelect = jest.fn();
    renderComponent(
      <>
        <ModalStatus />
        <ActionMenu label="Options" actions={[{ label: 'Rename', icon: Pencil, onSelect }]} />
      </>
    );
    return onSelect;
  }

  it('counts as an open modal', async () => {
    renderMenu();

    await pressButton('Options');

    expect(screen.getByText('Modal open', { hidden: true })).toBeOnTheScreen();
  });

  it('runs the selected action and closes', async () => {
    const onSelect = renderMenu();

    await pressButton('Options');
    await pressControl('menuitem', 'Rename');

    expect(onSelect).toHaveBeenCalledTimes(1);
    expect(screen.getByText('No modal')).toBeOnTheScreen();
  });
});
