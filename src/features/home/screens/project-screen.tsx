import Play from 'lucide-react-native/icons/play';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StatusMessage } from '@/components/ui/status-view';
import { useAppServices } from '@/db/app-services';
import type { ProjectDirection } from '@/db/schema/enums';
import { useQuery } from '@/db/use-query';
import { UnsavedShotCard } from '@/features/capture/components/unsaved-shot-card';
import { CaptureOptions } from '@/features/home/components/capture-options';
import { FirstStateButton } from '@/features/home/components/first-state-button';
import { PhotoStackIllustration } from '@/features/home/components/photo-stack-illustration';
import { ProjectHeader } from '@/features/home/components/project-header';
import { ProjectOverview } from '@/features/home/components/project-overview';
import { StateList } from '@/features/home/components/state-list';
import { StateListHeading } from '@/features/home/components/state-list-heading';
import { recordOpenedDate } from '@/features/home/opened-date.service';
import { findProject } from '@/features/projects/project.repository';
import { VideoDraftCards } from '@/features/recording/components/video-draft-cards';
import { countStates } from '@/features/states/state-order.repository';
import type { ScreenProps } from '@/navigation/root-stack';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';

const EMPTY_MESSAGES: Record<ProjectDirection, string> = {
  teardown:
    'Take a photo before each part comes off, record the whole job, or import a video that you already have.',
  build:
    'Take a photo after each part goes on, record the whole job, or import a video that you already have.'
};

export function ProjectScreen({ navigation, route }: ScreenProps<'Project'>): ReactElement | null {
  const { projectId } = route.params;
  const { store } = useAppServices();
  const project = useQuery(findProject, projectId);
  const stateCount = useQuery(countStates, projectId);
  useRemoveScreenWhen(project === undefined);
  useEffect(() => recordOpenedDate(store, projectId), [store, projectId]);

  if (project === undefined) {
    return null;
  }

  const hasStates = stateCount > 0;

  return (
    <Screen
      footer={
        hasStates ? (
          <Button
            label="Follow guide"
            icon={Play}
            onPress={() => navigation.navigate('Guide', { projectId })}
          />
        ) : (
          <FirstStateButton projectId={projectId} />
        )
      }
    >
      <ProjectHeader project={project} stateCount={stateCount} />
      <StateList
        projectId={projectId}
        stateCount={stateCount}
        header={
          <View>
            <View className="gap-3">
              <ProjectOverview project={project} stateCount={stateCount} />
              <CaptureOptions projectId={projectId} />
              <UnsavedShotCard projectId={projectId} />
              <VideoDraftCards projectId={projectId} />
            </View>
            {hasStates && <StateListHeading projectId={projectId} />}
          </View>
        }
        emptyView={
          <StatusMessage
            illustration={<PhotoStackIllustration />}
            title="No states yet"
            message={EMPTY_MESSAGES[project.direction]}
          />
        }
      />
    </Screen>
  );
}
