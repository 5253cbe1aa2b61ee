import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { MAX_CONTROLS_FONT_SCALE } from '@/features/capture/controls-font-scale';

/** As high as the slot picker that replaces it, so that the viewfinder keeps its size. */
export function ShutterStatus({ isSaving }: { isSaving: boolean }): ReactElement {
  return (
    <View className="min-h-24 flex-row items-center justify-center gap-2">
      {isSaving ? <Spinner /> : <Icon icon={Volume2} tone="muted" />}
      <Text tone="muted" className="shrink" maxFontSizeMultiplier={MAX_CONTROLS_FONT_SCALE}>
        {isSaving ? 'Saving photo…' : 'Either volume key takes a photo'}
      </Text>
    </View>
  );
}
