import { screen } from '@testing-library/react-native';

import { createGuide } from '@tests/features/guide/guide-fixture';
import { renderApp } from '@tests/support/render-app';
import { expectConsistentStorage, listMediaPaths } from '@tests/support/storage-consistency';
import { pressButton } from '@tests/support/user-actions';

async function openGuideFromProjectsList() {
  await pressButton('Desk radio');
  await pressButton('Follow guide');
}

it('check 6: a teardown with states A, B, C shows its steps as C, B, A', async () => {
  const states = ['A', 'B', 'C'].map(changeNote => ({ changeNote }));
  await renderApp(createGuide({ direction: 'teardown', states }).services);
  const shownNotes = [];

  await openGuideFromProjectsList();
  await pressButton('Start');
  while (shownNotes.length < states.length) {
    shownNotes.push(screen.getByText(/^[ABC]$/).props.children);
    await pressButton('Done, next');
  }

  expect(shownNotes).toEqual(['C', 'B', 'A']);
});

it('check 7: after 2 of 3 steps and a kill, the guide resumes at step 3 with progress at 66%', async () => {
  const app = await renderApp(createGuide().services);
  await openGuideFromProjectsList();
  await pressButton('Start');
  await pressButton('Done, next');
  await pressButton('Done, next');

  const relaunchedApp = await app.relaunch();
  await openGuideFromProjectsList();

  expect(relaunchedApp.getHeaderTitle()).toBe('Step 3 of 3');
  expect(screen.getByText('Reverse · 66%')).toBeOnTheScreen();
});

it('check 8: after Reset of a finished guide, progress is 0%, runCount goes up by 1 and the photos remain', async () => {
  const { services, getProgress } = createGuide({ completedCount: 3 });
  const { runCount } = getProgress();
  const mediaPaths = listMediaPaths(services);
  await renderApp(services);
  await openGuideFromProjectsList();

  await pressButton('Reset guide');

  expect(screen.getByText('Run 2 · 0% done')).toBeOnTheScreen();
  expect(getProgress()).toMatchObject({ percent: 0, runCount: runCount + 1 });
  expect(listMediaPaths(services)).toEqual(mediaPaths);
  expectConsistentStorage(services);
});
