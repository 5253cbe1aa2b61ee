import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';

const ZOOM_PRESETS = [
  { label: '10 minutes', spanMs: 600_000 },
  { label: '1 minute', spanMs: 60_000 },
  { label: '10 seconds', spanMs: 10_000 },
  { label: '2 seconds', spanMs: 2000 }
];

interface TimelineZoomMenuProps {
  durationMs: number;
  spanMs: number;
  onZoom: (scale: number) => void;
}

/** The one-finger alternative to pinching the timeline. */
export function TimelineZoomMenu({
  durationMs,
  spanMs,
  onZoom
}: TimelineZoomMenuProps): ReactElement | null {
  const presets = ZOOM_PRESETS.filter(preset => preset.spanMs < durationMs);
  if (presets.length === 0) {
    return null;
  }

  const currentSpanMs = Math.round(spanMs);
  const actions = [{ label: 'Whole video', spanMs: durationMs }, ...presets].map(preset => ({
    label: preset.label,
    icon: preset.spanMs < currentSpanMs ? ZoomIn : ZoomOut,
    disabled: preset.spanMs === currentSpanMs,
    onSelect: () => onZoom(spanMs / preset.spanMs)
  }));

  return (
    <ActionMenu
      label="Zoom timeline"
      icon={ZoomIn}
      tone={currentSpanMs < durationMs ? 'accent' : 'muted'}
      actions={actions}
    />
  );
}
