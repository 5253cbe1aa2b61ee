import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTransaction } from '@/components/hooks/use-transaction';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useAppServices } from '@/db/app-services';
import { GUIDE_ORDERS } from '@/db/schema/enums';
import type { Photo } from '@/db/schema/project-tables';
import { useQuery } from '@/db/use-query';
import { GuidePartList } from '@/features/guide/components/guide-part-list';
import { getDefaultOrder, getGuideWording, ORDER_LABELS } from '@/features/guide/guide-order';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import { startGuideRun } from '@/features/guide/guide-run.repository';
import { countGuideParts } from '@/features/guide/guide-step.repository';
import { useStepPhoto } from '@/features/guide/hooks/use-step-photo';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { findProject } from '@/features/projects/project.repository';
import { formatCount } from '@/lib/text';

// A photo's caption has half of the row.
const MAX_FONT_SCALE = 1.4;

interface GuideStartViewProps {
  progress: GuideProgress;
  isFooterLocked: boolean;
}

export function GuideStartView({ progress, isFooterLocked }: GuideStartViewProps): ReactElement {
  const { projectId, stepCount, runCount } = progress;
  const { crypto } = useAppServices();
  const runTransaction = useTransaction();
  const [order, setOrder] = useState(getDefaultOrder(progress.direction));
  const guide = { projectId, order, stepCount };
  const project = useQuery(findProject, projectId);
  const { partCount, totalQuantity } = useQuery(countGuideParts, projectId);
  const firstPhoto = useStepPhoto(guide, 0);
  const lastPhoto = useStepPhoto(guide, stepCount - 1);

  function startRun(): void {
    runTransaction(transaction =>
      startGuideRun(transaction, { id: crypto.createUuid(), projectId, order })
    );
  }

  const header = (
    <View>
      <Text role="heading" variant="title">
        {project?.title}
      </Text>
      {runCount > 1 && <Text tone="muted">{`Run ${runCount} · ${progress.percent}% done`}</Text>}
      <SegmentedControl
        label="Order"
        options={GUIDE_ORDERS.map(value => ({ value, label: ORDER_LABELS[value] }))}
        value={order}
        onChange={setOrder}
        className="mt-4"
      />
      <Text aria-live="polite" tone="muted" className="mt-2 mb-3 text-center">
        {getGuideWording(progress.direction, order).orderCaption}
      </Text>
      <View className="flex-row gap-3">
        <EndpointPhoto photo={firstPhoto} caption="Start" />
        <View className="justify-center pb-6">
          <Icon icon={ArrowRight} tone="muted" size={24} />
        </View>
        <EndpointPhoto photo={lastPhoto} caption={`After ${formatCount(stepCount, 'step')}`} />
      </View>
      {partCount > 0 ? (
        <SectionHeader title={`Parts you will need (${totalQuantity})`} />
      ) : (
        <Text tone="muted" className="mt-6 text-center">
          No parts are listed. Match each photo in turn.
        </Text>
      )}
    </View>
  );

  return (
    <Screen
      footer={<Button label="Start" size="large" isLocked={isFooterLocked} onPress={startRun} />}
    >
      <ScreenHeader title="Follow guide" />
      <GuidePartList guide={guide} uncheckedCount={partCount} header={header} />
    </Screen>
  );
}

function EndpointPhoto({ photo, caption }: { photo?: Photo; caption: string }): ReactElement {
  return (
    <View className="flex-1 gap-1.5">
      {photo && (
        <PhotoThumbnail
          thumbnailPath={photo.thumbnailPath}
          className="border-border aspect-4/3 w-full rounded-md border"
        />
      )}
      <Text
        variant="small"
        tone="muted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-center"
      >
        {caption}
      </Text>
    </View>
  );
}
