import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Project } from '@/db/schema/project-tables';
import { useQuery } from '@/db/use-query';
import { ProjectDescription } from '@/features/home/components/project-description';
import { DIRECTION_LABELS } from '@/features/projects/direction-labels';
import { getStorageUsage } from '@/features/settings/storage-usage.repository';
import { formatRelativeDay } from '@/lib/relative-day';
import { formatCount } from '@/lib/text';
import { useDetailSeparator } from '@/theme/font-scale';

/** The share sheet does not confirm that a file was saved, so the text says only that it was made. */
function formatExportStatus({ lastExportedAt }: Project): string {
  return lastExportedAt === null
    ? 'Not exported yet'
    : `Last export file made ${formatRelativeDay(lastExportedAt)}`;
}

interface ProjectOverviewProps {
  project: Project;
  stateCount: number;
}

export function ProjectOverview({ project, stateCount }: ProjectOverviewProps): ReactElement {
  const { totalBytes } = useQuery(getStorageUsage, project.id);
  const separator = useDetailSeparator();
  const details = [
    `${DIRECTION_LABELS[project.direction]} · ${formatCount(stateCount, 'state')}`,
    `${prettyBytes(totalBytes)} used`
  ];

  return (
    <View className="gap-1.5">
      <Text role="heading" variant="title">
        {project.title}
      </Text>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small" tone="muted">
          {details.join(separator)}
        </Text>
        {stateCount > 0 && (
          <Text variant="small" tone="muted">
            {formatExportStatus(project)}
          </Text>
        )}
      </View>
      {project.description !== null && <ProjectDescription description={project.description} />}
    </View>
  );
}
