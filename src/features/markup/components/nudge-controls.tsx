import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { announceMessage } from '@/components/ui/announcement';
import { IconButton } from '@/components/ui/icon-button';
import type { Markup } from '@/db/schema/state-tables';
import { formatMarkName, formatMarkPosition } from '@/features/markup/editing/mark-labels';
import { moveMark, scaleMark } from '@/features/markup/geometry/mark-transform';
import type { PhotoFrame } from '@/features/markup/geometry/photo-frame';
import type { Point } from '@/features/markup/geometry/primitives';

/** A fraction of the photo without zoom. Zooming in makes the step finer. */
const NUDGE_STEP = 0.02;

const NUDGE_ACTIONS = [
  { label: 'Move left', icon: ArrowLeft, direction: { x: -1, y: 0 } },
  { label: 'Move right', icon: ArrowRight, direction: { x: 1, y: 0 } },
  { label: 'Move up', icon: ArrowUp, direction: { x: 0, y: -1 } },
  { label: 'Move down', icon: ArrowDown, direction: { x: 0, y: 1 } }
];

const RESIZE_ACTIONS = [
  { label: 'Make smaller', icon: Minus, factor: 0.8 },
  { label: 'Make larger', icon: Plus, factor: 1.25 }
];

interface NudgeControlsProps {
  mark: Markup;
  getFrame: () => PhotoFrame;
  /** Returns false when the change was not saved. */
  onChange: (mark: Markup) => boolean;
}

/** The alternative to dragging a mark and its handles. */
export function NudgeControls({ mark, getFrame, onChange }: NudgeControlsProps): ReactElement {
  function nudgeMark(direction: Point): void {
    const frame = getFrame();
    const step = NUDGE_STEP / frame.zoom;
    const offset = { x: direction.x * step * frame.width, y: direction.y * step * frame.height };
    const movedMark = moveMark(mark, offset, frame);
    if (onChange(movedMark)) {
      announceMessage(formatMarkPosition(movedMark));
    }
  }

  function resizeMark(factor: number): void {
    if (onChange(scaleMark(mark, factor, getFrame()))) {
      announceMessage(`${formatMarkName(mark)} resized`);
    }
  }

  return (
    <View className="flex-row justify-between">
      {NUDGE_ACTIONS.map(({ direction, ...button }) => (
        <IconButton key={button.label} {...button} onPress={() => nudgeMark(direction)} />
      ))}
      {RESIZE_ACTIONS.map(({ factor, ...button }) => (
        <IconButton key={button.label} {...button} onPress={() => resizeMark(factor)} />
      ))}
    </View>
  );
}
