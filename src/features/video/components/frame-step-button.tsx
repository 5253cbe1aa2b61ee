import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useEffect, useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import type { TimelinePlayer } from '@/features/video/timeline-player';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 100;

interface FrameStepButtonProps {
  player: TimelinePlayer;
  direction: 1 | -1;
}

/** Steps one frame per press, and repeats while it is held. */
export function FrameStepButton({ player, direction }: FrameStepButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    player.stepFrame(direction);
    const timer = setInterval(() => player.stepFrame(direction), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, player, direction]);

  return (
    <IconButton
      icon={direction === 1 ? StepForward : StepBack}
      label={direction === 1 ? 'Next frame' : 'Previous frame'}
      variant="filled"
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => player.stepFrame(direction)}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
