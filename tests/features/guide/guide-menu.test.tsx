import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, selectMenuItem } from '@tests/support/user-actions';

import { createGuide } from './guide-fixture';
import { renderGuide } from './render-guide';

it.each(['Reset guide', 'Change order'])('keeps the progress when %s is cancelled', async label => {
  const guide = createGuide({ completedCount: 1 });
  await renderGuide(guide);
  await selectMenuItem('Guide options', label);

  await pressButton('Cancel');

  expect(guide.getProgress()).toMatchObject({ order: 'reverse', completedCount: 1 });
});

it('resets an unfinished run after confirmation', async () => {
  await renderGuide(createGuide({ completedCount: 1 }));
  await selectMenuItem('Guide options', 'Reset guide');

  await pressButton('Reset');

  expect(screen.getByText('Run 2 · 0% done')).toBeOnTheScreen();
});

it('starts again in the other order after confirmation', async () => {
  await renderGuide(createGuide({ completedCount: 1 }));
  await selectMenuItem('Guide options', 'Change order');

  await pressButton('Change order');

  expect(screen.getByText('Forward · 0%')).toBeOnTheScreen();
});

it('edits the viewed state', async () => {
  const guide = createGuide({ completedCount: 1 });
  const stateId = guide.states[0].id;
  const app = await renderGuide(guide, stateId);

  await selectMenuItem('Guide options', 'Edit state');

  expect(app.getRoute()).toMatchObject({ name: 'StateEditor', params: { stateId } });
});

it('opens the state editor on the visible photo', async () => {
  const app = await renderGuide(createGuide({ states: [{ slots: ['tray'] }], completedCount: 0 }));
  await pressControl('tab', 'Tray');

  await selectMenuItem('Guide options', 'Edit state');

  expect(app.getRoute().params).toMatchObject({ slot: 'tray' });
});
