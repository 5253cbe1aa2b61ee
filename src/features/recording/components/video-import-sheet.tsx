import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { VideoImport } from '@/features/recording/hooks/use-video-import';

/** The native copy reports no progress and cannot be cancelled. */
export function VideoImportSheet({ videoImport }: { videoImport: VideoImport }): ReactElement {
  const { file } = videoImport;

  return (
    <Sheet isOpen={file !== null} title="Importing video">
      <View
        accessible
        role="progressbar"
        aria-label={`Copying ${file?.name}`}
        className="bg-muted flex-row items-center gap-4 rounded-lg p-4"
      >
        <Spinner />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {file?.name}
          </Text>
          <Text variant="small" tone="muted">
            {file?.sizeBytes ? `Copying ${prettyBytes(file.sizeBytes)}…` : 'Copying…'}
          </Text>
        </View>
      </View>
      <Text tone="muted">
        Keep Putback open until the review appears. Your original video stays where it is.
      </Text>
    </Sheet>
  );
}
