import Hammer from 'lucide-react-native/icons/hammer';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { ProjectDirection } from '@/db/schema/enums';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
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
      <Icon icon={direction === 'teardown' ? Wrench : Hammer} tone="accent" size={28} />
    </View>
  );
}
