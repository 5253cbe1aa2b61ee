import { FrameSource } from '@/features/video/frame-source';
import { getMarkers } from '@/features/video/marker.repository';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createProject } from '@tests/support/factories';
import { createVideoDraft, type VideoDraftOptions } from '@tests/support/video-factories';

/** Creates an empty project with one source and its open draft. */
export function createVideoFixture(options?: VideoDraftOptions) {
  const services = createTestAppServices();
  const projectId = createProject(services).id;
  const video = createVideoDraft(services, projectId, options);
  const listMarkers = () => getMarkers(services.store.database, video.draftId);

  return {
    ...video,
    services,
    store: services.store,
    projectId,
    frameSource: new FrameSource(services, video.timeline),
    listMarkers,
    listMarkerTimes: () => listMarkers().map(marker => marker.timeMs)
  };
}
