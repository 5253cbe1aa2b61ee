import type { ReactElement } from 'react';

import type { ProjectDirection } from '@/db/schema/enums';
import { useQuery } from '@/db/use-query';
import { LatestStateButton } from '@/features/capture/components/latest-state-button';
import { NoteButton } from '@/features/capture/components/note-button';
import { PhotoCamera } from '@/features/capture/components/photo-camera';
import { SlotPicker } from '@/features/capture/components/slot-picker';
import { useCamera } from '@/features/capture/hooks/use-camera';
import { useCaptureSession } from '@/features/capture/hooks/use-capture-session';
import { useShotQueue } from '@/features/capture/hooks/use-shot-queue';
import { findProject } from '@/features/projects/project.repository';
import type { ScreenProps } from '@/navigation/root-stack';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';

const HINTS: Record<ProjectDirection, string> = {
  teardown: 'Shoot before you remove a part',
  build: 'Shoot after you fit a part'
};

export function PhotoCaptureScreen({ route }: ScreenProps<'PhotoCapture'>): ReactElement {
  const { projectId, insertPosition } = route.params;
  const project = useQuery(findProject, projectId);
  const camera = useCamera();
  const session = useCaptureSession(projectId, insertPosition);
  const { takeShot, pictureCount, isSaving } = useShotQueue(camera, session);
  const { latestState, shot } = session;
  useRemoveScreenWhen(project === undefined);

  return (
    <PhotoCamera
      camera={camera}
      title="Photo capture"
      hint={project && HINTS[project.direction]}
      pictureCount={pictureCount}
      onShutter={takeShot}
      leadingButton={
        latestState && (
          <LatestStateButton
            state={latestState}
            slot={shot?.slot ?? 'primary'}
            disabled={isSaving}
          />
        )
      }
      trailingButton={<NoteButton state={latestState} disabled={isSaving} />}
    >
      <SlotPicker session={session} isSaving={isSaving} />
    </PhotoCamera>
  );
}
