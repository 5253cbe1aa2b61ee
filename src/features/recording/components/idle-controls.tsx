import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcement';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppServices } from '@/db/app-services';
import { MAX_CONTROLS_FONT_SCALE } from '@/features/capture/controls-font-scale';
import { useIsAppActive } from '@/features/capture/hooks/use-is-app-active';
import { ControlsLayout } from '@/features/recording/components/controls-layout';
import { getRecordableMinutes } from '@/features/recording/recording-space';
import { formatCount } from '@/lib/text';

const SETUP_HINT = 'Prop your phone upright or on its side';
const NO_SPACE_WARNING = {
  title: 'Not enough storage to record',
  hint: 'Free up some space on this phone first'
};
const START_FAILURE_WARNING = {
  title: 'The recording did not start',
  hint: 'End any call or other camera use, then try again'
};

/** Measures again when the user returns to the app, perhaps after freeing space. */
function useRecordableMinutes(): number | undefined {
  const { files } = useAppServices();
  const isAppActive = useIsAppActive();
  const [minutes, setMinutes] = useState<number>();

  useEffect(() => {
    if (isAppActive) {
      getRecordableMinutes(files).then(setMinutes, () => setMinutes(undefined));
    }
  }, [files, isAppActive]);

  return minutes;
}

interface IdleControlsProps {
  hasStartFailed: boolean;
  disabled: boolean;
  onRecord: () => void;
}

export function IdleControls({
  hasStartFailed,
  disabled,
  onRecord
}: IdleControlsProps): ReactElement {
  const minutes = useRecordableMinutes();
  const startWarning = hasStartFailed ? START_FAILURE_WARNING : undefined;
  const warning = minutes === 0 ? NO_SPACE_WARNING : startWarning;
  const capacity =
    minutes === undefined ? 'Ready to record' : `Room for about ${formatCount(minutes, 'minute')}`;
  useAnnouncement(warning?.title);

  const status = (
    <>
      <Text
        variant="bodyStrong"
        tone={warning ? 'warning' : 'default'}
        className="text-center"
        maxFontSizeMultiplier={MAX_CONTROLS_FONT_SCALE}
      >
        {warning?.title ?? capacity}
      </Text>
      <Text
        variant="small"
        tone="muted"
        className="mt-0.5 text-center"
        maxFontSizeMultiplier={MAX_CONTROLS_FONT_SCALE}
      >
        {warning?.hint ?? SETUP_HINT}
      </Text>
    </>
  );

  return (
    <ControlsLayout status={status}>
      <Touchable
        aria-label="Record"
        disabled={disabled || minutes === 0}
        className="h-19 w-19 items-center justify-center rounded-full border-4 border-white"
        onPress={() => onRecord()}
      >
        <View className="bg-recording h-15 w-15 rounded-full" />
      </Touchable>
    </ControlsLayout>
  );
}
