import { compact } from 'es-toolkit/array';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcement';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getGuideWording } from '@/features/guide/guide-order';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import { useStepPhoto } from '@/features/guide/hooks/use-step-photo';
import { PhotoView } from '@/features/markup/components/photo-view';
import { ReplacePhotoButton } from '@/features/markup/components/replace-photo-button';
import { fitInside } from '@/lib/image-size';
import { formatRelativeDay } from '@/lib/relative-day';
import { formatCount } from '@/lib/text';
import { useDetailSeparator } from '@/theme/font-scale';

const GUTTER_WIDTH_PX = 16;
const MAX_PHOTO_WIDTH_PX = 560;

function formatRunDetails(progress: GuideProgress, separator: string): string {
  const { stepCount, runCount, finishedAt } = progress;
  return compact([
    runCount > 1 && `Run ${runCount}`,
    `${stepCount} of ${formatCount(stepCount, 'step')} · 100%`,
    finishedAt && `Finished ${formatRelativeDay(finishedAt)}`
  ]).join(separator);
}

interface RunSummaryProps {
  progress: GuideProgress;
  /** A fraction of the window's height. */
  maxPhotoHeightFraction: number;
}

/** The last photo and the outcome of a finished run. */
export function RunSummary({ progress, maxPhotoHeightFraction }: RunSummaryProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const separator = useDetailSeparator();
  const photo = useStepPhoto(progress, progress.stepCount - 1);
  const maxPhotoSize = {
    width: Math.min(width - 2 * GUTTER_WIDTH_PX, MAX_PHOTO_WIDTH_PX),
    height: height * maxPhotoHeightFraction
  };
  const { finishedHeading } = getGuideWording(progress.direction, progress.order);
  useAnnouncement(finishedHeading);

  return (
    <View className="items-center">
      {photo && (
        <Card style={fitInside(photo, maxPhotoSize)}>
          <PhotoView
            photo={photo}
            label="Photo of the last step"
            isMarkupVisible={false}
            className="flex-1"
            recoveryActions={<ReplacePhotoButton photoId={photo.id} />}
          />
        </Card>
      )}
      <View className="border-background bg-primary -mt-8 h-16 w-16 items-center justify-center rounded-full border-4">
        <Icon icon={Check} tone="white" size={28} />
      </View>
      <Text role="heading" variant="title" className="mt-1 mb-2 text-center">
        {finishedHeading}
      </Text>
      <Text tone="muted" className="text-center">
        {formatRunDetails(progress, separator)}
      </Text>
    </View>
  );
}
