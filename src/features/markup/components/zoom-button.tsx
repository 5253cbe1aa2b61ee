import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { announceMessage } from '@/components/ui/announcement';
import { ChipButton } from '@/components/ui/chip';
import type { Markup } from '@/db/schema/state-tables';
import { getMarkCenter } from '@/features/markup/geometry/mark-transform';
import { centerViewport, getContainerCenter, MAX_ZOOM } from '@/features/markup/geometry/viewport';
import type { ViewportController } from '@/features/markup/hooks/use-viewport-controller';

const ZOOM_STEPS = [2, 4, MAX_ZOOM];

interface ZoomButtonProps {
  controller: ViewportController;
  /** The mark to zoom in on. By default, the middle of the view stays in place. */
  targetMark?: Markup;
}

/** The alternative to a pinch: steps through `ZOOM_STEPS`, then returns to the whole photo. */
export function ZoomButton({ controller, targetMark }: ZoomButtonProps): ReactElement {
  const { viewport, layout, getFrame, animateViewport } = controller;
  const [roundedZoom, setRoundedZoom] = useState(1);

  useAnimatedReaction(
    () => {
      'worklet';
      return Math.round(viewport.get().zoom);
    },
    (zoom, previousZoom) => {
      'worklet';
      if (zoom !== previousZoom) {
        scheduleOnRN(setRoundedZoom, zoom);
      }
    }
  );

  function stepZoom(): void {
    const zoom = ZOOM_STEPS.find(step => step > roundedZoom) ?? 1;
    const point = targetMark ? getMarkCenter(targetMark, getFrame()) : getContainerCenter(layout);
    animateViewport(centerViewport(viewport.get(), zoom, point, layout));
    announceMessage(`Zoom ${zoom}×`);
  }

  return (
    <ChipButton
      label={`${roundedZoom}×`}
      aria-label={`Zoom, ${roundedZoom}×`}
      icon={roundedZoom === MAX_ZOOM ? ZoomOut : ZoomIn}
      onPress={stepZoom}
      className="shrink-0"
    />
  );
}
