import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useAppServices } from '@/db/app-services';
import { MAX_PLACEHOLDER_FONT_SCALE } from '@/features/markup/components/unavailable-photo';
import { findPhotoSlot } from '@/features/markup/markup.repository';
import { useAppNavigation } from '@/navigation/use-app-navigation';

/** Opens the state editor on the photo's slot, where the photo can be replaced or removed. */
export function ReplacePhotoButton({ photoId }: { photoId: string }): ReactElement {
  const { store } = useAppServices();
  const navigation = useAppNavigation();

  function openStateEditor(): void {
    const photoSlot = findPhotoSlot(store.database, photoId);
    if (photoSlot === undefined) {
      return;
    }
    if (navigation.getState().routes.at(-2)?.name === 'StateEditor') {
      navigation.popTo('StateEditor', photoSlot);
    } else {
      navigation.navigate('StateEditor', photoSlot);
    }
  }

  return (
    <Button
      label="Replace photo"
      variant="secondary"
      size="small"
      maxFontSizeMultiplier={MAX_PLACEHOLDER_FONT_SCALE}
      onPress={openStateEditor}
    />
  );
}
