import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcement';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { PHOTO_SLOTS, type PhotoSlot } from '@/db/schema/enums';
import { ShutterStatus } from '@/features/capture/components/shutter-status';
import { MAX_CONTROLS_FONT_SCALE } from '@/features/capture/controls-font-scale';
import type { CaptureSession } from '@/features/capture/hooks/use-capture-session';
import type { Shot } from '@/features/capture/shot.repository';
import { SLOT_LABELS } from '@/features/states/photo-slots';
import { NO_BREAK_SPACE } from '@/lib/text';

const OPTION_LABELS: Record<PhotoSlot, string> = {
  ...SLOT_LABELS,
  primary: 'New state',
  tray: 'Parts tray'
};

function formatSavedMessage({ state, slot }: Shot): string {
  const slotPrefix = slot === 'primary' ? '' : `${OPTION_LABELS[slot].toLowerCase()} of `;
  // A no-break space keeps each number with its noun when large text wraps.
  return `Saved as ${slotPrefix}state ${state.position + 1}`.replace(/ (?=\d)/g, NO_BREAK_SPACE);
}

interface SlotPickerProps {
  session: CaptureSession;
  isSaving: boolean;
}

export function SlotPicker({ session, isSaving }: SlotPickerProps): ReactElement {
  const { shot, changeSlot, discardShot } = session;
  const savedMessage = shot && formatSavedMessage(shot);
  useAnnouncement(savedMessage);

  if (shot === undefined || isSaving) {
    return <ShutterStatus isSaving={isSaving} />;
  }

  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Icon icon={CircleCheck} tone="success" size={18} />
        <Text className="flex-1 py-1" maxFontSizeMultiplier={MAX_CONTROLS_FONT_SCALE}>
          {savedMessage}
        </Text>
        <Button
          label="Discard"
          variant="text"
          size="small"
          maxFontSizeMultiplier={MAX_CONTROLS_FONT_SCALE}
          className="-mr-2"
          onPress={() => discardShot(shot)}
        />
      </View>
      <SegmentedControl
        label="Save photo as"
        options={PHOTO_SLOTS.map(slot => ({
          value: slot,
          label: OPTION_LABELS[slot],
          disabled: slot !== 'primary' && shot.precedingState === undefined
        }))}
        value={shot.slot}
        onChange={slot => changeSlot(shot, slot)}
      />
    </View>
  );
}
