import { takePendingShot, type ShotDestination } from '@/features/capture/shot-file.service';
import { findPhoto } from '@/features/photos/photo.repository';
import type { TestAppServices } from '@tests/support/create-test-app-services';
import { createProjectFixture, getStoredStates } from '@tests/support/project-fixture';
import { createTestJpeg } from '@tests/support/test-images';

/**
 * The project has two states whose photos are 48 px wide. By default, shots go between them.
 * Needs fake timers.
 */
export function createShotFixture() {
  const fixture = createProjectFixture(2);
  const { services, projectId } = fixture;

  function takeShot(
    width = 10,
    destination: ShotDestination = { projectId, followingStateCount: 1 }
  ) {
    jest.advanceTimersByTime(1000);
    services.camera.queuedPictures.push(createTestJpeg({ width }));

    return takePendingShot(services, services.camera, destination);
  }

  return { ...fixture, takeShot };
}

export function listPhotoWidths(services: TestAppServices) {
  return getStoredStates(services).map(
    state => findPhoto(services.store.database, state.primaryPhotoId)?.width
  );
}
