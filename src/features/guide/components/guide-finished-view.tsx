import { compact } from 'es-toolkit/array';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ActionMenu } from '@/components/ui/action-menu';
import { useAnnouncement } from '@/components/ui/announcement';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useQuery } from '@/db/use-query';
import { GuidePartList } from '@/features/guide/components/guide-part-list';
import { getGuideWording, getStepIndex } from '@/features/guide/guide-order';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import { countGuideParts, type GuidePart } from '@/features/guide/guide-step.repository';
import { useGuideActions } from '@/features/guide/hooks/use-guide-actions';
import { useStepPhoto } from '@/features/guide/hooks/use-step-photo';
import { PhotoView } from '@/features/markup/components/photo-view';
import { ReplacePhotoButton } from '@/features/markup/components/replace-photo-button';
import { formatPartLabel } from '@/features/parts/part-label';
import { fitInside } from '@/lib/image-size';
import { formatRelativeDay } from '@/lib/relative-day';
import { formatCount } from '@/lib/text';
import { useAppNavigation } from '@/navigation/use-app-navigation';

const GUTTERS_PX = 32;
const MAX_PHOTO_WIDTH_PX = 560;
const PHOTO_HEIGHT_FRACTIONS = { withParts: 0.28, withoutParts: 0.4 };

function formatRunSummary({ stepCount, runCount, finishedAt }: GuideProgress): string {
  return compact([
    runCount > 1 && `Run ${runCount}`,
    `${stepCount} of ${formatCount(stepCount, 'step')}`,
    '100%',
    finishedAt && `Finished ${formatRelativeDay(finishedAt)}`
  ]).join(' · ');
}

function formatPartLocation(progress: GuideProgress, part: GuidePart): string {
  const stepNumber = getStepIndex(progress, part.position) + 1;
  return compact([`Step ${stepNumber}`, part.containerLabel]).join(' · ');
}

interface GuideFinishedViewProps {
  progress: GuideProgress;
  isFooterLocked: boolean;
  onViewState: (stateId: string) => void;
}

export function GuideFinishedView({
  progress,
  isFooterLocked,
  onViewState
}: GuideFinishedViewProps): ReactElement {
  const { projectId, direction, order, stepCount } = progress;
  const navigation = useAppNavigation();
  const { width, height } = useWindowDimensions();
  const { undoAction, resetAction } = useGuideActions(progress);
  const photo = useStepPhoto(progress, stepCount - 1);
  const { partCount, checkedCount } = useQuery(countGuideParts, projectId);
  const isChecklistUsed = checkedCount > 0;
  const uncheckedCount = isChecklistUsed ? partCount - checkedCount : 0;
  const maxPhotoSize = {
    width: Math.min(width - GUTTERS_PX, MAX_PHOTO_WIDTH_PX),
    height: height * PHOTO_HEIGHT_FRACTIONS[uncheckedCount > 0 ? 'withParts' : 'withoutParts']
  };
  const { finishedHeading } = getGuideWording(direction, order);
  useAnnouncement(finishedHeading);

  const header = (
    <View>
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
          {formatRunSummary(progress)}
        </Text>
        {uncheckedCount === 0 && (
          <Text variant="small" tone="muted" className="mt-3 text-center">
            Reset the guide to follow it again. Your photos stay.
          </Text>
        )}
      </View>
      {uncheckedCount > 0 && <SectionHeader title="Not ticked off" />}
    </View>
  );

  return (
    <Screen
      footer={
        <>
          <Button
            label="Back to project"
            isLocked={isFooterLocked}
            onPress={() => navigation.popTo('Project', { projectId })}
          />
          <Button
            label={resetAction.label}
            icon={resetAction.icon}
            variant="secondary"
            isLocked={isFooterLocked}
            onPress={resetAction.onSelect}
          />
        </>
      }
    >
      <ScreenHeader title="Follow guide" hasCloseButton>
        <ActionMenu label="Guide options" actions={[undoAction]} />
      </ScreenHeader>
      <GuidePartList
        projectId={projectId}
        order={order}
        partCount={uncheckedCount}
        header={header}
        renderRow={part => (
          <ListRow
            title={formatPartLabel(part)}
            subtitle={formatPartLocation(progress, part)}
            hasChevron
            onPress={() => onViewState(part.stateId)}
          />
        )}
      />
    </Screen>
  );
}
