import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { useIsLargeText } from '@/theme/font-scale';

/** At a large text size, the button needs the whole row. */
export function MarkersHeader({ onAddMarker }: { onAddMarker: () => void }): ReactElement {
  const isLargeText = useIsLargeText();
  const buttonProps = { label: 'Add marker', icon: Plus, onPress: onAddMarker };

  return (
    <View className="max-w-content w-full self-center px-4">
      {isLargeText ? (
        <Button {...buttonProps} variant="tonal" size="small" className="my-2 py-0" />
      ) : (
        <SectionHeader title="Markers" className="mt-0 -mr-2">
          <Button {...buttonProps} variant="text" size="small" />
        </SectionHeader>
      )}
    </View>
  );
}
