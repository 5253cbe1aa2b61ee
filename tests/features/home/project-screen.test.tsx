import { act, fireEvent, screen } from '@testing-library/react-native';

import { findCoverPhoto } from '@/features/projects/project-cover.repository';
import { markProjectExported } from '@/features/projects/project.repository';
import { createGuide, type GuideOptions } from '@tests/features/guide/guide-fixture';
import { renderApp } from '@tests/support/render-app';
import { expectConsistentStorage } from '@tests/support/storage-consistency';
import { pressButton, pressControl, selectMenuItem, typeText } from '@tests/support/user-actions';

const THREE_STATES = [{ changeNote: 'Lid' }, { changeNote: 'Battery' }, { changeNote: 'Board' }];

async function openProject(options?: GuideOptions) {
  const { services, projectId, states } = createGuide({ states: THREE_STATES, ...options });
  const app = await renderApp(services);
  await pressButton('Desk radio');
  return { app, projectId, states };
}

function getRowLabels() {
  return screen
    .getAllByRole('button', { name: /^(\d+\.|State) / })
    .map(row => row.props.accessibilityLabel);
}

it('titles a row with its note, else its first part, else its number', async () => {
  await openProject({
    states: [{ changeNote: 'Lid off\nTwo clips' }, { parts: [{ name: 'Fuse' }] }, {}]
  });

  expect(getRowLabels()).toEqual(['1. Lid off', '2. Fuse', 'State 3']);
});

it('points an empty project to the three capture options', async () => {
  await openProject({ states: 0 });

  expect(screen.getByText('No states yet')).toBeOnTheScreen();
  for (const name of ['Photo capture', 'Record session', 'Import video']) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
});

it('expands a long description with Show more', async () => {
  const description = 'Crackles above half volume. '.repeat(20).trim();
  await openProject({ description });

  await pressButton('Show more');

  expect(screen.getByText(description).props.numberOfLines).toBeUndefined();
});

it('shows when the last export file was made', async () => {
  const { app, projectId } = await openProject();

  act(() =>
    app.services.store.runTransaction(transaction => markProjectExported(transaction, projectId))
  );

  expect(screen.getByText('Last export file made today')).toBeOnTheScreen();
});

it('sets the cover to the chosen photo', async () => {
  const { app, projectId, states } = await openProject();

  await selectMenuItem('Project options', 'Choose cover');
  await pressControl('radio', 'State 2');

  expect(findCoverPhoto(app.services.store.database, projectId)?.id).toBe(states[1].primaryPhotoId);
});

it('restores the default cover after one was chosen', async () => {
  const { app, projectId, states } = await openProject();
  await selectMenuItem('Project options', 'Choose cover');
  await pressControl('radio', 'State 2');

  await selectMenuItem('Project options', 'Choose cover');
  await pressButton('Use default cover');

  expect(findCoverPhoto(app.services.store.database, projectId)?.id).toBe(states[0].primaryPhotoId);
});

it('deletes a state with its files after confirmation', async () => {
  const { app } = await openProject();

  await selectMenuItem('Options for state 2', 'Delete');
  await pressButton('Delete state');

  expect(getRowLabels()).toEqual(['1. Lid', '2. Board']);
  expectConsistentStorage(app.services);
});

it('returns to the projects list when the project is deleted', async () => {
  await openProject();

  await selectMenuItem('Project options', 'Delete project');
  await pressButton('Delete project');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

describe('reordering', () => {
  async function moveFirstState(positionText: string) {
    await selectMenuItem('Options for state 1', 'Move to position');
    typeText('New position', positionText);
    await pressButton('Move');
  }

  it('moves a state to a typed position', async () => {
    await openProject();

    await moveFirstState('3');

    expect(getRowLabels()).toEqual(['1. Battery', '2. Board', '3. Lid']);
  });

  it('rejects a position past the end', async () => {
    await openProject();

    await moveFirstState('4');

    expect(screen.getByText('Enter a number from 1 to 3')).toBeOnTheScreen();
  });

  it('undoes a move', async () => {
    await openProject();
    await moveFirstState('3');

    await pressButton('Undo');

    expect(getRowLabels()).toEqual(['1. Lid', '2. Battery', '3. Board']);
  });

  it('moves a state with a screen reader action', async () => {
    await openProject();

    fireEvent(screen.getByRole('button', { name: '2. Battery' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' }
    });

    expect(getRowLabels()).toEqual(['1. Battery', '2. Lid', '3. Board']);
  });
});

describe('Photo capture', () => {
  it('inserts after the state whose menu opened it', async () => {
    const { app, projectId } = await openProject();

    await selectMenuItem('Options for state 1', 'Insert photo after');

    expect(app.getRoute().params).toEqual({ projectId, insertPosition: 1 });
  });

  it('opens without a question during a forward run', async () => {
    const { app } = await openProject({ order: 'forward', completedCount: 1 });

    await pressButton('Photo capture');

    expect(app.getRoute().name).toBe('PhotoCapture');
  });

  it.each([
    ['At the current step', 2],
    ['At the end', undefined]
  ])('follows the answer "%s" during a reverse run', async (answer, insertPosition) => {
    const { app } = await openProject({ completedCount: 1 });

    await pressButton('Photo capture');
    await pressButton(answer);

    expect(app.getRoute()).toMatchObject({ name: 'PhotoCapture', params: { insertPosition } });
  });

  it('asks only once per run', async () => {
    const { app } = await openProject({ completedCount: 1 });
    await pressButton('Photo capture');
    await pressButton('At the current step');
    await app.goBack();

    await pressButton('Photo capture');

    expect(app.getRoute()).toMatchObject({ name: 'PhotoCapture', params: { insertPosition: 2 } });
  });
});
