import { fireEvent, screen } from '@testing-library/react-native';

import * as queryHook from '@/db/use-query';
import { renderApp } from '@tests/support/render-app';
import { advanceTime, pressButton, typeText } from '@tests/support/user-actions';

import { createDataset } from './dataset';

const AUTOSAVE_TIMEOUT_MS = 500;

async function launchApp() {
  const { services, projectId, states } = createDataset({ projectCount: 1, stateCount: 2 });

  return { app: await renderApp(services), projectId, stateId: states[0].id };
}

/** Every screen calls `useQuery` as it renders, so a whole-screen render adds its query's name. */
async function listRenderedQueries(enterInput: () => unknown) {
  await advanceTime(1000);
  const { mock } = jest.spyOn(queryHook, 'useQuery').mockClear();
  await enterInput();

  return [...new Set(mock.calls.map(([query]) => query.name))];
}

function dragSlider(label: string) {
  for (const value of [0.2, 0.3, 0.4]) {
    fireEvent(screen.getByLabelText(label), 'valueChange', value);
  }
}

it('renders only the note field while a note is typed and saved', async () => {
  const { app, stateId } = await launchApp();
  await app.openScreen('StateEditor', { stateId });

  const queryNames = await listRenderedQueries(async () => {
    typeText('Change note', 'Lid');
    await advanceTime(AUTOSAVE_TIMEOUT_MS);
  });

  expect(queryNames).toEqual(['findStateText']);
});

it('renders only the part editor for a keystroke in a part name', async () => {
  const { app, stateId } = await launchApp();
  await app.openScreen('StateEditor', { stateId });
  await pressButton('Add part');

  const queryNames = await listRenderedQueries(() => typeText('Part name', 'S'));

  expect(queryNames).toEqual(['getPartNameSuggestions']);
});

it('does not render the projects list for a keystroke in its search field', async () => {
  await launchApp();

  const queryNames = await listRenderedQueries(() =>
    typeText('Search projects, notes and parts', 'S')
  );

  expect(queryNames).toEqual([]);
});

it('does not render the projects list for a keystroke in a new title', async () => {
  await launchApp();
  await pressButton('New project');

  expect(await listRenderedQueries(() => typeText('Title', 'R'))).toEqual([]);
});

it('does not render the camera screen while the zoom is dragged', async () => {
  const { app, projectId } = await launchApp();
  await app.openScreen('PhotoCapture', { projectId });

  expect(await listRenderedQueries(() => dragSlider('Zoom'))).toEqual([]);
  expect(app.services.camera.viewProps?.zoom).toBe(0.4);
});

it('does not render the overlay screen while the opacity is dragged', async () => {
  const { app, stateId } = await launchApp();
  await app.openScreen('OverlayCamera', { stateId, slot: 'primary', stepNumber: 1 });

  expect(await listRenderedQueries(() => dragSlider('Photo opacity'))).toEqual([]);
  expect(screen.getByText('40%', { includeHiddenElements: true })).toBeOnTheScreen();
});
