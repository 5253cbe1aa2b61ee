import { act, screen } from '@testing-library/react-native';

import { guideRuns } from '@/db/schema/guide-tables';
import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { createProject } from '@tests/support/factories';
import { renderApp } from '@tests/support/render-app';
import { advanceTime, pressButton, pressControl } from '@tests/support/user-actions';

import {
  pickProjectFile,
  pressAndWait,
  suspendNextTask,
  TASK_DURATION_MS
} from '../project-file-actions';
import {
  createProjectFile,
  editManifest,
  expectEmptyStorage,
  listProjectTitles
} from '../project-file-fixtures';

const TEXT_FILE_BYTES = Buffer.from('Notes');

let fileBytes: Uint8Array;
let services: TestAppServices;

beforeAll(async () => {
  fileBytes = await createProjectFile();
});

beforeEach(() => {
  services = createTestAppServices();
});

async function openImport(bytes = fileBytes) {
  const app = await renderApp(services);
  await pickProjectFile(services, bytes);

  return app;
}

function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('a picked file', () => {
  it('is summarised before anything is added', async () => {
    await openImport();

    expectHeading('Desk radio');
    expect(screen.getByText(/Teardown · 2 steps · 5 photos/)).toBeOnTheScreen();
    expect(listProjectTitles(services)).toEqual([]);
  });

  it('keeps its progress by default', async () => {
    await openImport();

    await pressAndWait('Confirm');

    expect(services.store.database.select().from(guideRuns).all()).toHaveLength(1);
  });

  it('has no progress when Keep progress is off', async () => {
    await openImport();

    await pressControl('switch', 'Keep progress');
    await pressAndWait('Confirm');

    expect(listProjectTitles(services)).toEqual(['Desk radio']);
    expect(services.store.database.select().from(guideRuns).all()).toEqual([]);
  });

  it('offers no Keep progress switch when it has no progress', async () => {
    await openImport(editManifest(fileBytes, manifest => delete manifest.guideRun));

    expectHeading('Desk radio');
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('leaves nothing when its validation is cancelled', async () => {
    const resumeTask = suspendNextTask(services);
    const app = await openImport();

    await pressButton('Cancel');
    await resumeTask();

    expect(app.getRoute().name).toBe('Projects');
    expectEmptyStorage(services);
  });

  it('leaves nothing when the screen is closed after Confirm', async () => {
    await openImport();
    const resumeTask = suspendNextTask(services);
    await pressAndWait('Confirm');

    await pressButton('Close');
    await resumeTask();

    expectEmptyStorage(services);
  });

  it('can be confirmed again after storage was full', async () => {
    await openImport();
    services.storage.setFreeSpace(0);
    await pressAndWait('Confirm');
    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    await pressButton('OK');

    services.storage.setFreeSpace(1_000_000_000);
    await pressAndWait('Confirm');

    expect(listProjectTitles(services)).toEqual(['Desk radio']);
  });

  it('can be replaced by another after a rejection', async () => {
    await openImport(TEXT_FILE_BYTES);
    expectHeading('This is not a project file');

    await pickProjectFile(services, fileBytes, 'Choose another file');

    expectHeading('Desk radio');
  });
});

describe('a file from another app', () => {
  function createIncomingFile() {
    const bytes = editManifest(fileBytes, manifest => (manifest.project.title = 'Kettle'));

    return services.filePicker.createExternalFile({ name: 'Kettle.putback', bytes });
  }

  async function receiveFile() {
    act(() => services.incomingFiles.openFile(createIncomingFile()));
    await advanceTime(TASK_DURATION_MS);
  }

  it('opens on a cold start', async () => {
    services.incomingFiles.launchFile = createIncomingFile();

    await renderApp(services);
    await advanceTime(TASK_DURATION_MS);

    expectHeading('Kettle');
  });

  it('opens after the safety notice on a first launch', async () => {
    services.incomingFiles.launchFile = createIncomingFile();
    await renderApp(services, { isFirstLaunch: true });

    await pressAndWait('I understand');

    expectHeading('Kettle');
  });

  it('opens on a warm start', async () => {
    await renderApp(services);

    await receiveFile();

    expectHeading('Kettle');
  });

  it('replaces a rejected file', async () => {
    await openImport(TEXT_FILE_BYTES);

    await receiveFile();

    expectHeading('Kettle');
  });

  it('opens after the import that is under way', async () => {
    await openImport();
    const resumeTask = suspendNextTask(services);
    await pressAndWait('Confirm');

    await receiveFile();
    expectHeading('Desk radio');
    await resumeTask();

    expect(listProjectTitles(services)).toEqual(['Desk radio']);
    expectHeading('Kettle');
  });

  it('does not interrupt a recording', async () => {
    const project = createProject(services);
    const app = await renderApp(services);
    await app.openScreen('RecordSession', { projectId: project.id });
    await pressAndWait('Record');

    await receiveFile();

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    expect(screen.getByText('The file will open when you finish here.')).toBeOnTheScreen();
  });
});
