import { act, screen } from '@testing-library/react-native';

import { getMarks } from '@/features/markup/markup.repository';
import { openStateEditor } from '@tests/features/states/open-state-editor';
import { createMark } from '@tests/support/factories';
import { getStoredStates } from '@tests/support/project-fixture';
import { pressButton, selectMenuItem } from '@tests/support/user-actions';

const COVER = { changeNote: 'Cover', containerLabel: 'Bag A', parts: [{ name: 'Cover' }] };
const BATTERY = { changeNote: 'Battery', containerLabel: 'Bag B', parts: [{ name: 'Battery' }] };
const EMPTY = { changeNote: null, containerLabel: null, parts: [] };

it('shows the previous state', async () => {
  const { app } = await openStateEditor([COVER, BATTERY]);

  await pressButton('Previous state');

  expect(app.getHeaderTitle()).toBe('State 1 of 2');
  expect(screen.getByLabelText('Change note')).toHaveDisplayValue('Cover');
});

it('leaves the screen when its state is deleted', async () => {
  const { app } = await openStateEditor();

  await selectMenuItem('State options', 'Delete state');
  await pressButton('Delete state');

  expect(app.getRoute().name).toBe('Projects');
});

it('keeps the labels of later states when a state is deleted', async () => {
  const { services } = await openStateEditor([COVER, BATTERY]);
  await pressButton('Previous state');

  await selectMenuItem('State options', 'Delete state');
  await pressButton('Delete state');

  expect(getStoredStates(services)).toMatchObject([{ position: 0, containerLabel: 'Bag B' }]);
});

it('uses a state as the free detail of the previous state', async () => {
  const { services, state } = await openStateEditor([{ slots: ['detail1'] }, BATTERY]);

  await selectMenuItem('State options', 'Use as detail of previous state');

  expect(getStoredStates(services)).toMatchObject([
    { ...BATTERY, detail2PhotoId: state.primaryPhotoId }
  ]);
});

it('shows the moved photo in the previous state', async () => {
  const { app } = await openStateEditor(2);

  await selectMenuItem('State options', 'Use as tray of previous state');

  expect(app.getHeaderTitle()).toBe('State 1 of 1');
  expect(screen.getByRole('tab', { name: 'Tray' })).toBeSelected();
});

it('refuses to merge a state that has other photos', async () => {
  const { services } = await openStateEditor([{}, { slots: ['tray'] }]);

  await selectMenuItem('State options', 'Use as tray of previous state');

  expect(screen.getByText('This state has other photos')).toBeOnTheScreen();
  expect(getStoredStates(services)).toHaveLength(2);
});

describe('Move parts to previous state', () => {
  it('overwrites nothing in the previous state', async () => {
    const { services } = await openStateEditor([COVER, BATTERY]);

    await selectMenuItem('State options', 'Move parts to previous state');
    await pressButton('Move for this state');

    expect(getStoredStates(services)).toMatchObject([
      {
        changeNote: 'Cover\nBattery\nBag B',
        containerLabel: 'Bag A',
        parts: [{ name: 'Cover' }, { name: 'Battery' }]
      },
      EMPTY
    ]);
  });

  it('empties the note field on the screen', async () => {
    await openStateEditor([EMPTY, BATTERY]);

    await selectMenuItem('State options', 'Move parts to previous state');
    await pressButton('Move for this state');

    expect(screen.getByLabelText('Change note')).toHaveDisplayValue('');
  });

  it('moves the content of all states back by one', async () => {
    const { services } = await openStateEditor([EMPTY, COVER, BATTERY]);

    await selectMenuItem('State options', 'Move parts to previous state');
    await pressButton('Move for all states');

    expect(getStoredStates(services)).toMatchObject([COVER, BATTERY, EMPTY]);
  });

  it('keeps the pins and clears their links', async () => {
    const { services, state } = await openStateEditor([EMPTY, BATTERY]);
    const pin = { pinNumber: 1, partId: state.parts[0].id };
    act(() => void createMark(services, state.primaryPhotoId, pin));

    await selectMenuItem('State options', 'Move parts to previous state');
    await pressButton('Move for this state');

    expect(getMarks(services.store.database, state.primaryPhotoId)).toMatchObject([
      { pinNumber: 1, partId: null }
    ]);
  });
});
