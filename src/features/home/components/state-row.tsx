import type { LucideIcon } from 'lucide-react-native';
import Bolt from 'lucide-react-native/icons/bolt';
import Film from 'lucide-react-native/icons/film';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Images from 'lucide-react-native/icons/images';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { CardSegment } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppServices } from '@/db/app-services';
import { StateMenu, type StateMenuProps } from '@/features/home/components/state-menu';
import type { StateMover } from '@/features/home/hooks/use-state-mover';
import type { StateSummary } from '@/features/home/state-list.repository';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { formatStateTitle } from '@/features/states/state-title';
import { formatDuration } from '@/features/video/time-format';
import { formatCount } from '@/lib/text';
import { useAppNavigation } from '@/navigation/use-app-navigation';

const ROW_DRAG_DELAY_MS = 400;
// `onPressIn` can run after a quick tap has ended, which leaves the list in its dragging state.
const HANDLE_DRAG_DELAY_MS = 20;

interface StateChip {
  icon: LucideIcon;
  label: string;
  accessibleLabel: string;
}

function getStateChips({
  totalQuantity,
  containerLabel,
  photoCount,
  sourceTimeMs
}: StateSummary): StateChip[] {
  const chips: StateChip[] = [];
  if (totalQuantity > 0) {
    const label = formatCount(totalQuantity, 'part');
    chips.push({ icon: Bolt, label, accessibleLabel: label });
  }
  if (containerLabel !== null) {
    chips.push({ icon: Tag, label: containerLabel, accessibleLabel: `in ${containerLabel}` });
  }
  if (photoCount > 1) {
    chips.push({ icon: Images, label: `${photoCount}`, accessibleLabel: `${photoCount} photos` });
  }
  if (sourceTimeMs !== null) {
    const label = formatDuration(sourceTimeMs);
    chips.push({ icon: Film, label, accessibleLabel: `from a video at ${label}` });
  }
  return chips;
}

interface StateRowProps extends StateMenuProps {
  onMove: StateMover;
}

export function StateRow({ onMove, ...menuProps }: StateRowProps): ReactElement {
  const { state, stateCount } = menuProps;
  const { haptics } = useAppServices();
  const navigation = useAppNavigation();
  const dragRow = useReorderableDrag();
  const title = formatStateTitle(state);
  const chips = getStateChips(state);
  const moveActions = [
    { name: 'moveUp', label: 'Move up', position: state.position - 1 },
    { name: 'moveDown', label: 'Move down', position: state.position + 1 }
  ].filter(({ position }) => position >= 0 && position < stateCount);

  function startDrag(): void {
    haptics.playHaptic('dragStart');
    dragRow();
  }

  function runMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = moveActions.find(({ name }) => name === nativeEvent.actionName);
    if (action) {
      onMove(state, action.position);
    }
  }

  return (
    <CardSegment index={state.position} count={stateCount}>
      <Touchable
        aria-label={`${state.position + 1}. ${title}`}
        aria-valuetext={chips.map(chip => chip.accessibleLabel).join(', ')}
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={runMoveAction}
        className="flex-row items-center py-2.5 pr-3 pl-7.5"
        delayLongPress={ROW_DRAG_DELAY_MS}
        onLongPress={startDrag}
        onPress={() => navigation.navigate('StateEditor', { stateId: state.id })}
      >
        <PhotoThumbnail
          thumbnailPath={state.thumbnailPath}
          className="border-border mr-3 h-16 w-16 rounded-sm border"
        />
        <View className="min-h-16 flex-1 gap-2 pt-1">
          <View className="flex-row gap-2 pr-9">
            <Text tone="muted">{state.position + 1}</Text>
            <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
              {title}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-1.5">
            {chips.map(({ icon, label, accessibleLabel }) => (
              <Chip key={accessibleLabel} icon={icon} label={label} />
            ))}
            {chips.length === 0 && (
              <Text variant="small" tone="muted">
                {state.changeNote === null ? 'No note or parts' : 'No parts'}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {/* A shortcut for the long press. Screen readers use the row's move actions. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute top-0 bottom-0 left-0 w-12 justify-center pl-1.5"
        delayLongPress={HANDLE_DRAG_DELAY_MS}
        onLongPress={startDrag}
      >
        <Icon icon={GripVertical} tone="muted" size={18} />
      </Pressable>
      <View className="absolute top-0 right-0">
        <StateMenu {...menuProps} />
      </View>
    </CardSegment>
  );
}
