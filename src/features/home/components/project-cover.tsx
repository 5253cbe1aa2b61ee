import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { ProjectDirection } from '@/db/schema/enums';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { DIRECTION_ICONS } from '@/features/projects/direction-icons';
import { mergeClassNames } from '@/theme/merge-class-names';

interface ProjectCoverProps {
  /** Null for a project without photos, which shows the icon of its direction. */
  thumbnailPath: string | null;
  direction: ProjectDirection;
  className: string;
}

export function ProjectCover({
  thumbnailPath,
  direction,
  className
}: ProjectCoverProps): ReactElement {
  if (thumbnailPath !== null) {
    return <PhotoThumbnail thumbnailPath={thumbnailPath} className={className} />;
  }

  return (
    <View className={mergeClassNames('bg-accent-surface items-center justify-center', className)}>
      <Icon icon={DIRECTION_ICONS[direction]} tone="accent" size={28} />
    </View>
  );
}
