import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useAppServices } from '@/db/app-services';
import { resolveDocumentUri } from '@/platform/file-locations';
import { mergeClassNames } from '@/theme/merge-class-names';

interface PhotoThumbnailProps {
  /** Relative to the document directory. */
  thumbnailPath: string;
  /** Must give the size. */
  className?: string;
}

/** Decorative: the row or control around it carries the accessible name. */
export function PhotoThumbnail({ thumbnailPath, className }: PhotoThumbnailProps): ReactElement {
  const { files } = useAppServices();
  // A path, not a flag, because lists recycle this component for other photos.
  const [unreadablePath, setUnreadablePath] = useState<string>();

  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'bg-muted items-center justify-center overflow-hidden rounded-md',
        className
      )}
    >
      {unreadablePath === thumbnailPath ? (
        <Icon icon={ImageOff} tone="muted" />
      ) : (
        <Image
          source={{ uri: resolveDocumentUri(files, thumbnailPath) }}
          recyclingKey={thumbnailPath}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
          onError={() => setUnreadablePath(thumbnailPath)}
        />
      )}
    </View>
  );
}
