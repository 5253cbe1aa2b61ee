import { screen } from '@testing-library/react-native';

import { states } from '@/db/schema/state-tables';
import { dragTimelineTo } from '@tests/features/video-review/render-review';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createProject } from '@tests/support/factories';
import { renderApp } from '@tests/support/render-app';
import { createTestVideo } from '@tests/support/test-videos';
import { pressButton } from '@tests/support/user-actions';

it('check 5: an imported 60-second video with 4 markers and sharpen on extracts 4 states, each within ±300 ms of its marker', async () => {
  const markerTimesMs = [6000, 18_000, 30_000, 48_000];
  const sharpTimesMs = [6300, 17_700, 30_067, 47_867];
  const services = createTestAppServices();
  const project = createProject(services);
  services.filePicker.queueSelection({
    name: 'teardown.mp4',
    bytes: createTestVideo({ durationMs: 60_000, width: 160, height: 90, sharpTimesMs })
  });
  const app = await renderApp(services);
  await app.openScreen('Project', { projectId: project.id });
  await pressButton('Import video');
  await screen.findByRole('switch', { name: 'Sharpen frames', checked: true });
  for (const timeMs of markerTimesMs) {
    await dragTimelineTo(timeMs / 60_000);
    await pressButton('Add marker');
  }

  await pressButton('Extract 4 states');

  expect(await screen.findByRole('button', { name: 'State 4' })).toBeOnTheScreen();
  const stateRows = app.services.store.database
    .select()
    .from(states)
    .orderBy(states.position)
    .all();
  const distancesMs = stateRows.map((state, index) =>
    Math.abs(state.sourceTimeMs! - markerTimesMs[index])
  );
  expect(stateRows).toHaveLength(4);
  expect(Math.max(...distancesMs)).toBeLessThanOrEqual(300);
});
