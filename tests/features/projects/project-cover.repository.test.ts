import { findCoverPhoto } from '@/features/projects/project-cover.repository';
import { setProjectCover } from '@/features/projects/project.repository';
import { deleteState } from '@/features/states/state.repository';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createProject } from '@tests/support/factories';

function createProjectWithChosenCover() {
  const services = createTestAppServices();
  const project = createProject(services, { states: 3 });
  services.store.runTransaction(transaction =>
    setProjectCover(transaction, project.id, project.states[1].primaryPhotoId)
  );
  return { store: services.store, project };
}

it.each([
  ['teardown', 0],
  ['build', 2]
] as const)(
  'defaults the cover of a %s to the state at position %i of three',
  (direction, position) => {
    const services = createTestAppServices();
    const project = createProject(services, { direction, states: 3 });

    const cover = findCoverPhoto(services.store.database, project.id);

    expect(cover?.id).toBe(project.states[position].primaryPhotoId);
  }
);

it('prefers the chosen cover', () => {
  const { store, project } = createProjectWithChosenCover();

  expect(findCoverPhoto(store.database, project.id)?.id).toBe(project.states[1].primaryPhotoId);
});

it('returns to the default when the chosen photo is deleted', () => {
  const { store, project } = createProjectWithChosenCover();

  store.runTransaction(transaction => deleteState(transaction, project.states[1].id));

  expect(findCoverPhoto(store.database, project.id)?.id).toBe(project.states[0].primaryPhotoId);
});
