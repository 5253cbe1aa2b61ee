import { fireEvent, screen } from '@testing-library/react-native';

import { getProjectSummaries } from '@/features/home/project-list.repository';
import { findProject } from '@/features/projects/project.repository';
import { createGuide, type GuideOptions } from '@tests/features/guide/guide-fixture';
import { renderApp } from '@tests/support/render-app';
import { listMediaPaths } from '@tests/support/storage-consistency';
import {
  advanceTime,
  pressButton,
  pressControl,
  selectMenuItem,
  typeText
} from '@tests/support/user-actions';

async function renderProjectsList(options?: GuideOptions) {
  const { services, projectId, states } = createGuide(options);
  return { app: await renderApp(services), projectId, states };
}

describe('New project sheet', () => {
  async function openSheet() {
    const app = await renderApp();
    await pressButton('New project');
    return app;
  }

  it('saves the project and opens it', async () => {
    await openSheet();

    typeText('Title', 'Macro keypad');
    await pressControl('radio', 'Build');
    typeText('Description (optional)', 'Twelve keys');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Macro keypad' })).toBeOnTheScreen();
    expect(screen.getByText('Twelve keys')).toBeOnTheScreen();
    expect(screen.getByText('Build · 0 states · 0 B used')).toBeOnTheScreen();
  });

  it('requires a title', async () => {
    const app = await openSheet();

    await pressButton('Save');

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
    expect(getProjectSummaries(app.services.store.database)).toEqual([]);
  });

  it('creates one project for a double tap on Save', async () => {
    const app = await openSheet();
    typeText('Title', 'Kettle');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(getProjectSummaries(app.services.store.database)).toHaveLength(1);
  });

  it('asks before discarding typed text', async () => {
    await openSheet();
    typeText('Title', 'Kettle');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kettle');
  });

  it('keeps typed text when storage is full', async () => {
    const app = await openSheet();
    typeText('Title', 'Kettle');
    app.services.storage.setFreeSpace(0);

    await pressButton('Save');
    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    await pressButton('OK');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kettle');
  });
});

describe('project card', () => {
  it('shows the direction, step count, last-opened date and progress', async () => {
    await renderProjectsList({ completedCount: 2 });

    expect(screen.getByText('Teardown · 3 steps · Opened today')).toBeOnTheScreen();
    expect(screen.getByText('66%')).toBeOnTheScreen();
  });

  it('continues a guide that is under way', async () => {
    const { app, projectId } = await renderProjectsList({ completedCount: 1 });

    await pressButton('Continue');

    expect(app.getRoute()).toMatchObject({ name: 'Guide', params: { projectId } });
  });

  it('opens its project when storage is full', async () => {
    const { app } = await renderProjectsList();
    app.services.storage.setFreeSpace(0);

    await pressButton('Desk radio');

    expect(screen.getByRole('button', { name: 'Follow guide' })).toBeOnTheScreen();
  });

  it('renames its project and keeps the other details', async () => {
    const details = { direction: 'build', description: 'Kit 4' } as const;
    const { app, projectId } = await renderProjectsList(details);

    await selectMenuItem('Options for Desk radio', 'Rename');
    typeText('Title', 'Kitchen radio');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Kitchen radio' })).toBeOnTheScreen();
    expect(findProject(app.services.store.database, projectId)).toMatchObject(details);
  });

  it('deletes its project and files after confirmation', async () => {
    const { app } = await renderProjectsList();

    await selectMenuItem('Options for Desk radio', 'Delete');
    await pressButton('Delete project');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(listMediaPaths(app.services)).toEqual([]);
  });

  it('keeps its project when the deletion is cancelled', async () => {
    await renderProjectsList();

    await selectMenuItem('Options for Desk radio', 'Delete');
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Desk radio' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  async function enterQuery(query: string) {
    typeText('Search projects, notes and parts', query);
    await advanceTime(200);
  }

  it('opens a matching project', async () => {
    const { app, projectId } = await renderProjectsList();

    await enterQuery('RADIO');
    await pressButton('Project · Teardown');

    expect(app.getRoute()).toMatchObject({ name: 'Project', params: { projectId } });
  });

  it('opens the state of a matching part', async () => {
    const { app, states } = await renderProjectsList();

    await enterQuery('batt');
    await pressButton('1 × Battery');

    expect(app.getRoute()).toMatchObject({
      name: 'StateEditor',
      params: { stateId: states[1].id }
    });
  });

  it('says when nothing matches', async () => {
    await renderProjectsList();

    await enterQuery('gasket');

    expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();
  });
});
