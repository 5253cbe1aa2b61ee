import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionMenu } from '@/components/ui/action-menu';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppServices } from '@/db/app-services';
import { ProjectCover } from '@/features/home/components/project-cover';
import { useProjectDeletion } from '@/features/home/hooks/use-project-deletion';
import { recordOpenedDate } from '@/features/home/opened-date.service';
import type { ProjectSummary } from '@/features/home/project-list.repository';
import { DIRECTION_LABELS } from '@/features/projects/direction-labels';
import { calculateProgressPercent } from '@/lib/progress-percent';
import { formatRelativeDay } from '@/lib/relative-day';
import { formatCount } from '@/lib/text';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useDetailSeparator, useIsLargeText } from '@/theme/font-scale';
import { mergeClassNames } from '@/theme/merge-class-names';

interface ProjectCardProps {
  project: ProjectSummary;
  onRename: (projectId: string) => void;
}

function formatDetails(project: ProjectSummary, separator: string): string {
  const summaryText = `${DIRECTION_LABELS[project.direction]} · ${formatCount(project.stepCount, 'step')}`;
  return `${summaryText}${separator}Opened ${formatRelativeDay(project.lastOpenedAt)}`;
}

function ProjectMenu({ project, onRename }: ProjectCardProps): ReactElement {
  const requestDeletion = useProjectDeletion();

  return (
    <ActionMenu
      label={`Options for ${project.title}`}
      tone="muted"
      actions={[
        { label: 'Rename', icon: Pencil, onSelect: () => onRename(project.id) },
        {
          label: 'Delete',
          icon: Trash2,
          isDestructive: true,
          onSelect: () => requestDeletion(project)
        }
      ]}
    />
  );
}

function ProjectProgress({ percent }: { percent: number }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <ProgressBar label="Progress" percent={percent} className="flex-1" />
      <Text variant="small" tone="muted">
        {percent}%
      </Text>
    </View>
  );
}

export function ProjectCard({ project, onRename }: ProjectCardProps): ReactElement {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const percent = calculateProgressPercent(project.completedCount, project.stepCount);

  return (
    <Card className="mb-3">
      <Touchable
        aria-label={project.title}
        aria-valuetext={`${formatDetails(project, ', ')}, ${percent}% done`}
        className={mergeClassNames('gap-3 p-3', !isLargeText && 'flex-row items-center')}
        onPress={() => navigation.navigate('Project', { projectId: project.id })}
      >
        <ProjectCover
          thumbnailPath={project.coverThumbnailPath}
          direction={project.direction}
          className="border-border h-21 w-21 rounded-md border"
        />
        <View className={mergeClassNames('gap-1', !isLargeText && 'flex-1')}>
          <Text variant="bodyStrong" numberOfLines={2} className={isLargeText ? undefined : 'pr-9'}>
            {project.title}
          </Text>
          <Text variant="small" tone="muted">
            {formatDetails(project, '\n')}
          </Text>
          <ProjectProgress percent={percent} />
        </View>
      </Touchable>
      <View className="absolute top-0 right-0">
        <ProjectMenu project={project} onRename={onRename} />
      </View>
    </Card>
  );
}

/** The large card of a project whose guide is under way. */
export function InProgressCard({ project, onRename }: ProjectCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { store } = useAppServices();
  const isLargeText = useIsLargeText();
  const separator = useDetailSeparator();
  const percent = calculateProgressPercent(project.completedCount, project.stepCount);

  function openProject(): void {
    navigation.navigate('Project', { projectId: project.id });
  }

  function continueGuide(): void {
    navigation.navigate('Guide', { projectId: project.id });
    recordOpenedDate(store, project.id);
  }

  return (
    <Card className="mb-3">
      <Touchable
        aria-hidden
        tabIndex={-1}
        className={isLargeText ? 'aspect-4/1' : 'aspect-9/4'}
        onPress={openProject}
      >
        <ProjectCover
          thumbnailPath={project.coverThumbnailPath}
          direction={project.direction}
          className="h-full w-full rounded-none"
        />
      </Touchable>
      <View className="border-border flex-row items-start border-t">
        <Touchable
          aria-label={project.title}
          aria-valuetext={`${formatDetails(project, ', ')}, ${percent}% done`}
          className="flex-1 gap-1 py-3 pl-3"
          onPress={openProject}
        >
          <Text variant="heading" numberOfLines={2}>
            {project.title}
          </Text>
          <Text variant="small" tone="muted">
            {formatDetails(project, separator)}
          </Text>
        </Touchable>
        <ProjectMenu project={project} onRename={onRename} />
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-3 px-3 pb-3">
        <View className="min-w-26 grow">
          <ProjectProgress percent={percent} />
        </View>
        <Button
          label="Continue"
          accessibilityHint={`Opens the guide for ${project.title}`}
          variant="tonal"
          size="small"
          trailingIcon={ArrowRight}
          onPress={continueGuide}
        />
      </View>
    </Card>
  );
}
