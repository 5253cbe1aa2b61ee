import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { showSnackbar } from '@/components/ui/snackbar';
import { RootStack } from '@/navigation/root-stack';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { renderComponent } from '@tests/support/render-component';
import { advanceTime, pressButton } from '@tests/support/user-actions';

const MARGIN_PX = 8;

function FooterScreen({ isSheetOpen = false }) {
  const navigation = useAppNavigation();

  return (
    <Screen footer={<Button label="About" onPress={() => navigation.navigate('About')} />}>
      <Sheet isOpen={isSheetOpen} title="Note">
        <SheetFooter>
          <Button label="Done" />
        </SheetFooter>
      </Sheet>
    </Screen>
  );
}

function setFooterHeight(buttonLabel: string, height: number) {
  const button = screen.getByText(buttonLabel, { hidden: true });
  fireEvent(button, 'layout', { nativeEvent: { layout: { height } } });
}

it('runs its action and disappears', async () => {
  const onPress = jest.fn();
  renderComponent(<View />);
  act(() => showSnackbar('Part deleted', { label: 'Undo', onPress }));

  await pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Part deleted')).toBeNull();
});

it('disappears without running its action when its message is tapped', async () => {
  const onPress = jest.fn();
  renderComponent(<View />);
  act(() => showSnackbar('Part deleted', { label: 'Undo', onPress }));
  await advanceTime(1000);

  await pressButton('Part deleted');

  expect(screen.queryByText('Part deleted')).toBeNull();
  expect(onPress).not.toHaveBeenCalled();
});

it.each(['Part deleted', 'Undo'])('ignores the second tap of a double tap on %s', text => {
  renderComponent(<View />);
  act(() => showSnackbar('Part deleted', { label: 'Undo', onPress: jest.fn() }));

  fireEvent.press(screen.getByText(text));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('disappears after a timeout', async () => {
  renderComponent(<View />);
  act(() => showSnackbar('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await advanceTime(4000);

  expect(screen.queryByText('Saved')).toBeNull();
});

it("appears above the screen's measured footer", () => {
  renderComponent(<FooterScreen />);
  setFooterHeight('About', 150);

  act(() => showSnackbar('Saved'));

  expect(screen.getByTestId('snackbar')).toHaveStyle({ bottom: 150 + MARGIN_PX });
});

it("appears above an open sheet's footer instead of the screen's", () => {
  renderComponent(<FooterScreen isSheetOpen />);
  setFooterHeight('Done', 76);
  setFooterHeight('About', 150);

  act(() => showSnackbar('Saved'));

  expect(screen.getByTestId('snackbar')).toHaveStyle({ bottom: 76 + MARGIN_PX });
});

it("returns to the screen's footer when the sheet closes", () => {
  renderComponent(<FooterScreen isSheetOpen />);
  setFooterHeight('About', 150);
  act(() => showSnackbar('Saved'));

  screen.rerender(<FooterScreen />);

  expect(screen.getByTestId('snackbar')).toHaveStyle({ bottom: 150 + MARGIN_PX });
});

it('moves to the bottom when a screen without a footer gains focus', async () => {
  renderComponent(
    <RootStack.Navigator>
      <RootStack.Screen name="Settings" component={FooterScreen} />
      <RootStack.Screen name="About">{() => null}</RootStack.Screen>
    </RootStack.Navigator>
  );
  act(() => showSnackbar('Saved'));

  await pressButton('About');

  expect(screen.getByTestId('snackbar')).toHaveStyle({ bottom: MARGIN_PX });
});
