import { act, fireEvent, screen } from '@testing-library/react-native';

import { getMarks } from '@/features/markup/markup.repository';
import { openStateEditor } from '@tests/features/states/open-state-editor';
import { createMark } from '@tests/support/factories';
import { getStoredStates } from '@tests/support/project-fixture';
import { advanceTime, pressButton, typeText } from '@tests/support/user-actions';

describe('change note', () => {
  it('saves after a pause in typing', async () => {
    const { services } = await openStateEditor();

    typeText('Change note', 'Lid off');
    await advanceTime(500);

    expect(getStoredStates(services)[0].changeNote).toBe('Lid off');
  });

  it('keeps a trailing space in the field after a save', async () => {
    await openStateEditor();

    typeText('Change note', 'Lid ');
    await advanceTime(500);

    expect(screen.getByLabelText('Change note')).toHaveProp('value', 'Lid ');
  });

  it('saves text typed just before leaving the screen', async () => {
    const { app, services } = await openStateEditor();
    typeText('Change note', 'Lid off');

    await app.goBack();

    expect(getStoredStates(services)[0].changeNote).toBe('Lid off');
  });

  it('saves text typed just before the app goes to the background', async () => {
    const { app, services } = await openStateEditor();
    typeText('Change note', 'Lid off');

    await app.setAppState('background');

    expect(getStoredStates(services)[0].changeNote).toBe('Lid off');
  });

  it('saves text to the state that it was typed in', async () => {
    const { services } = await openStateEditor(2);
    typeText('Change note', 'Lid off');

    await pressButton('Previous state');

    expect(getStoredStates(services).map(state => state.changeNote)).toEqual([null, 'Lid off']);
  });

  it('saves text again after full storage refused it', async () => {
    const { app, services } = await openStateEditor();
    services.storage.setFreeSpace(0);
    typeText('Change note', 'Lid off');
    await pressButton('OK');
    services.storage.setFreeSpace(1e9);

    await app.goBack();

    expect(getStoredStates(services)[0].changeNote).toBe('Lid off');
  });
});

describe('container label', () => {
  it('takes the next unused label with one tap', async () => {
    await openStateEditor([{ containerLabel: 'Bag A' }, {}]);

    await pressButton('Add bag label');

    expect(screen.getByRole('button', { name: 'Edit label Bag B' })).toBeOnTheScreen();
  });

  it('saves an edited label', async () => {
    const { services } = await openStateEditor([{ containerLabel: 'Bag A' }]);
    await pressButton('Edit label Bag A');

    typeText('Bag label', 'Egg box 3');
    fireEvent(screen.getByLabelText('Bag label'), 'blur');

    expect(getStoredStates(services)[0].containerLabel).toBe('Egg box 3');
  });
});

describe('parts', () => {
  it('saves the name, note and quantity of a new part', async () => {
    const { services } = await openStateEditor();
    await pressButton('Add part');

    typeText('Part name', 'M2 screw');
    typeText('Part note', 'Short');
    await pressButton('Increase quantity');
    await pressButton('Done with part');

    expect(getStoredStates(services)[0].parts).toMatchObject([
      { name: 'M2 screw', note: 'Short', quantity: 2 }
    ]);
  });

  it('adds the next row on Return', async () => {
    await openStateEditor();
    await pressButton('Add part');
    typeText('Part name', 'Lid');

    fireEvent(screen.getByLabelText('Part name'), 'submitEditing');

    expect(screen.getByRole('button', { name: 'Edit 1 × Lid' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Part name')).toHaveDisplayValue('');
  });

  it('stores no part for a row that is left empty', async () => {
    const { app, services } = await openStateEditor();
    await pressButton('Add part');
    typeText('Part name', 'L');
    await advanceTime(500);

    typeText('Part name', '');
    await app.goBack();

    expect(getStoredStates(services)[0].parts).toEqual([]);
  });

  it('keeps the pin links of a new part while its name is retyped', async () => {
    const { services, state } = await openStateEditor();
    await pressButton('Add part');
    typeText('Part name', 'Lid');
    await advanceTime(500);
    const pin = { pinNumber: 1, partId: getStoredStates(services)[0].parts[0].id };
    act(() => void createMark(services, state.primaryPhotoId, pin));

    typeText('Part name', '');
    await advanceTime(500);

    expect(getMarks(services.store.database, state.primaryPhotoId)).toMatchObject([pin]);
  });

  it('keeps the name of a part whose name field is cleared', async () => {
    const { services } = await openStateEditor([{ parts: [{ name: 'Lid' }] }]);
    await pressButton('Edit 1 × Lid');

    typeText('Part name', '');
    await pressButton('Done with part');

    expect(getStoredStates(services)[0].parts).toMatchObject([{ name: 'Lid' }]);
  });

  it('completes a name from earlier parts, ignoring case and accents', async () => {
    await openStateEditor([{ parts: [{ name: 'Écrou M3' }] }, {}]);
    await pressButton('Add part');
    typeText('Part name', 'ecr');

    await pressButton('Use name Écrou M3');

    expect(screen.getByLabelText('Part name')).toHaveDisplayValue('Écrou M3');
  });

  async function deleteLinkedPart() {
    const { services, state } = await openStateEditor([{ parts: [{ name: 'Lid' }] }]);
    const pin = { pinNumber: 1, partId: state.parts[0].id };
    act(() => void createMark(services, state.primaryPhotoId, pin));
    await pressButton('Edit 1 × Lid');
    await pressButton('Delete part');

    return { pin, getPins: () => getMarks(services.store.database, state.primaryPhotoId) };
  }

  it('keeps the pins of a deleted part', async () => {
    const { getPins } = await deleteLinkedPart();

    expect(getPins()).toMatchObject([{ pinNumber: 1, partId: null }]);
  });

  it('restores a deleted part with its pin links on Undo', async () => {
    const { pin, getPins } = await deleteLinkedPart();

    await pressButton('Undo');

    expect(getPins()).toMatchObject([pin]);
  });
});
