import GripVertical from 'lucide-react-native/icons/grip-vertical';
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
import { getStateChips } from '@/features/home/state-chips';
import type { StateSummary } from '@/features/home/state-list.repository';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { formatStateTitle } from '@/features/states/state-title';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useIsLargeText } from '@/theme/font-scale';
import { mergeClassNames } from '@/theme/merge-class-names';

const ROW_DRAG_DELAY_MS = 400;
// `onPressIn` can run after a quick tap has ended, which leaves the list in its dragging state.
const HANDLE_DRAG_DELAY_MS = 20;

// A larger number would hide the photo.
const MAX_NUMBER_FONT_SCALE = 1.4;

function NumberedThumbnail({ state }: { state: StateSummary }): ReactElement {
  return (
    <View className="ml-4.5">
      <PhotoThumbnail
        thumbnailPath={state.thumbnailPath}
        className="border-border h-18 w-18 border"
      />
      <View className="bg-overlay absolute top-1 left-1 min-w-5 items-center rounded-sm px-1 py-0.5">
        <Text
          variant="caption"
          tone="white"
          maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
          className="font-semibold"
        >
          {state.position + 1}
        </Text>
      </View>
    </View>
  );
}

interface StateRowProps extends StateMenuProps {
  onMove: StateMover;
}

export function StateRow({ onMove, ...menuProps }: StateRowProps): ReactElement {
  const { state, stateCount } = menuProps;
  const { haptics } = useAppServices();
  const navigation = useAppNavigation();
  const dragRow = useReorderableDrag();
  const isLargeText = useIsLargeText();
  const title = formatStateTitle(state);
  const isUntitled = state.changeNote === null && state.firstPartName === null;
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
        aria-label={isUntitled ? title : `${state.position + 1}. ${title}`}
        aria-valuetext={chips.map(chip => chip.accessibleLabel).join(', ')}
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={runMoveAction}
        className={mergeClassNames('gap-3 px-3 py-2.5', !isLargeText && 'flex-row')}
        delayLongPress={ROW_DRAG_DELAY_MS}
        onLongPress={startDrag}
        onPress={() => navigation.navigate('StateEditor', { stateId: state.id })}
      >
        <NumberedThumbnail state={state} />
        <View className={mergeClassNames('gap-1.5', !isLargeText && 'flex-1 justify-center')}>
          <Text variant="bodyStrong" numberOfLines={2} className={isLargeText ? undefined : 'pr-7'}>
            {title}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            {chips.map(({ icon, label, accessibleLabel }) => (
              <Chip key={accessibleLabel} icon={icon} label={label} />
            ))}
            {chips.length === 0 && (
              <Text variant="small" tone="muted">
                {isUntitled ? 'No note or parts' : 'No parts'}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {/* A shortcut for the long press. Screen readers use the row's move actions. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute top-0 left-0 h-23 w-12 justify-center pl-1.5"
        delayLongPress={HANDLE_DRAG_DELAY_MS}
        onLongPress={startDrag}
      >
        <Icon icon={GripVertical} tone="muted" size={18} />
      </Pressable>
      <View className="absolute top-1.5 right-0">
        <StateMenu {...menuProps} />
      </View>
    </CardSegment>
  );
}
