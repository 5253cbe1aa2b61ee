import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useQuery } from '@/db/use-query';
import { UnsavedShotSheet } from '@/features/capture/components/unsaved-shot-sheet';
import type { PendingShot } from '@/features/capture/shot-file.service';
import { moveUnsavedShotToEnd, useUnsavedShots } from '@/features/capture/unsaved-shots';
import { findProject } from '@/features/projects/project.repository';
import { formatRelativeDay } from '@/lib/relative-day';
import { formatCount } from '@/lib/text';
import { useDetailSeparator, useIsLargeText } from '@/theme/font-scale';

interface UnsavedShotCardProps {
  /** Defaults to every project. */
  projectId?: string;
  className?: string;
}

/** Counts the unsaved shots and opens the first. Renders nothing when there are none. */
export function UnsavedShotCard({
  projectId,
  className
}: UnsavedShotCardProps): ReactElement | null {
  const shots = useUnsavedShots(projectId);

  return shots.length === 0 ? null : (
    <Card className={className}>
      <UnsavedShotRow
        key={shots[0].path}
        shot={shots[0]}
        shotCount={shots.length}
        hasProjectTitle={projectId === undefined}
      />
    </Card>
  );
}

interface UnsavedShotRowProps {
  shot: PendingShot;
  shotCount: number;
  hasProjectTitle: boolean;
}

function UnsavedShotRow({ shot, shotCount, hasProjectTitle }: UnsavedShotRowProps): ReactElement {
  const project = useQuery(findProject, shot.projectId);
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const separator = useDetailSeparator();
  const dateText = `Taken ${formatRelativeDay(shot.takenAt)}`;
  const details = hasProjectTitle && project ? [dateText, project.title] : [dateText];

  function closeSheet(): void {
    setIsOpen(false);
    // A shot that cannot be saved must not block access to the others.
    moveUnsavedShotToEnd(shot);
  }

  return (
    <>
      <ListRow
        title={formatCount(shotCount, 'unsaved photo')}
        subtitle={details.join(separator)}
        numberOfLines={2}
        className="py-0.5"
        leading={
          !isLargeText && (
            <View className="bg-muted h-12 w-12 items-center justify-center rounded-sm">
              <Icon icon={ImageIcon} tone="warning" />
            </View>
          )
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <UnsavedShotSheet shot={shot} onClose={closeSheet} />}
    </>
  );
}
