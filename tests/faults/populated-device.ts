import { runStartupTasks } from '@/app/use-startup-tasks';
import { insertSuggestions } from '@/features/video-review/suggestion.repository';
import { createFullProject } from '@tests/features/project-files/project-file-fixtures';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createTestServices } from '@tests/support/create-test-services';
import { createProject, createState } from '@tests/support/factories';
import { createVideoDraft } from '@tests/support/video-factories';

export type PopulatedDevice = Awaited<ReturnType<typeof createPopulatedDevice>>;

/** Opens the database and runs the app's startup tasks. */
export async function launchServices(platformServices = createTestServices()) {
  const services = createTestAppServices(platformServices);
  await runStartupTasks(services);

  return services;
}

/**
 * Creates a project with every kind of content, and a second project. The first of its three states
 * has all four photos; the others have one.
 */
export async function createPopulatedDevice() {
  const services = await launchServices();
  const { id: projectId, states } = createFullProject(services);
  const video = createVideoDraft(services, projectId, { markerTimesMs: [1000, 5000] });
  const extractedState = createState(services, projectId, {
    changeNote: "Façade: “don’t force it” 🔧\nIt's clipped in",
    parts: [{ name: 'Clip', quantity: 2 }],
    sourceVideoId: video.videoSourceId,
    sourceTimeMs: 3000
  });
  const suggestion = { timeMs: 20_000, intervals: [{ startMs: 19_000, endMs: 21_000 }] };
  services.store.runTransaction(transaction =>
    insertSuggestions(transaction, video.draftId, [suggestion])
  );
  createProject(services, { title: 'Keypad', direction: 'build', states: 1 });

  return { services, projectId, states: [...states, extractedState], video };
}
