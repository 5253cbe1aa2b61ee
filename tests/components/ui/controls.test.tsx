import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Stepper } from '@/components/ui/stepper';
import { Touchable } from '@/components/ui/touchable';
import { renderComponent } from '@tests/support/render-component';
import { advanceTime, typeText } from '@tests/support/user-actions';

describe('Touchable', () => {
  it.each([
    ['radio', ['selection']],
    ['button', []]
  ] as const)('with the role %s plays the haptics %j', (role, expectedEvents) => {
    const { haptics } = renderComponent(<Touchable role={role} aria-label="Build" />);

    fireEvent.press(screen.getByRole(role, { name: 'Build' }));

    expect(haptics.events).toEqual(expectedEvents);
  });
});

describe('Button', () => {
  it('ignores a press while it is busy', () => {
    renderComponent(<Button label="Save" isBusy />);

    expect(screen.getByRole('button', { name: 'Save', busy: true })).toBeDisabled();
  });
});

describe('SegmentedControl', () => {
  it('does not select a disabled option', () => {
    const onChange = jest.fn();
    const options = [
      { value: 'primary', label: 'Primary' },
      { value: 'tray', label: 'Tray', disabled: true }
    ];
    renderComponent(
      <SegmentedControl label="Photo" options={options} value="primary" onChange={onChange} />
    );

    fireEvent.press(screen.getByRole('radio', { name: 'Tray' }));

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('SearchField', () => {
  it('searches once for a burst of keystrokes', async () => {
    const onSearch = jest.fn();
    renderComponent(<SearchField label="Search" onSearch={onSearch} />);

    for (const text of ['b', 'ba', 'bag']) {
      typeText('Search', text);
    }
    await advanceTime(200);

    expect(onSearch.mock.calls).toEqual([['bag']]);
  });
});

describe('Stepper', () => {
  function renderStepper(value: number) {
    const onChange = jest.fn();
    renderComponent(
      <Stepper label="Quantity" value={value} min={1} max={999} onChange={onChange} />
    );
    return onChange;
  }

  it('cannot step below its minimum', () => {
    renderStepper(1);

    expect(screen.getByRole('button', { name: 'Decrease quantity' })).toBeDisabled();
  });

  it('limits a typed value to its maximum', () => {
    const onChange = renderStepper(1);

    typeText('Quantity', '1200');

    expect(onChange).toHaveBeenCalledWith(999);
  });

  it('restores its value when the input is left empty', () => {
    renderStepper(4);

    typeText('Quantity', '');
    fireEvent(screen.getByLabelText('Quantity'), 'blur');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('4');
  });
});
