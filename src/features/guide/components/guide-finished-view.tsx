import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ActionMenu } from '@/components/ui/action-menu';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useQuery } from '@/db/use-query';
import { GuidePartList } from '@/features/guide/components/guide-part-list';
import { RunSummary } from '@/features/guide/components/run-summary';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import { countGuideParts } from '@/features/guide/guide-step.repository';
import { useGuideActions } from '@/features/guide/hooks/use-guide-actions';
import { useAppNavigation } from '@/navigation/use-app-navigation';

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
  const { projectId } = progress;
  const navigation = useAppNavigation();
  const { undoAction, resetAction } = useGuideActions(progress);
  const { partCount, checkedCount } = useQuery(countGuideParts, projectId);
  const isChecklistIncomplete = checkedCount > 0 && checkedCount < partCount;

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
      {isChecklistIncomplete ? (
        <GuidePartList
          guide={progress}
          uncheckedCount={partCount - checkedCount}
          header={
            <>
              <RunSummary progress={progress} maxPhotoHeightFraction={0.28} />
              <SectionHeader title="Not ticked off" />
            </>
          }
          onViewState={onViewState}
        />
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="grow justify-center gap-3 px-4 pb-4"
        >
          <RunSummary progress={progress} maxPhotoHeightFraction={0.4} />
          <Text variant="small" tone="muted" className="text-center">
            Reset the guide to follow it again. Your photos stay.
          </Text>
        </ScrollView>
      )}
    </Screen>
  );
}
