import prettyBytes from 'pretty-bytes';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAppServices } from '@/db/app-services';
import { useQuery } from '@/db/use-query';
import { getStorageUsage } from '@/features/settings/storage-usage.repository';
import { mergeClassNames } from '@/theme/merge-class-names';

/** Returns null while the figure is being read, or when the system does not report it. */
function useFreeSpaceBytes(): number | null {
  const { files } = useAppServices();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);

  useEffect(() => {
    files.getFreeSpaceBytes().then(setFreeBytes, () => setFreeBytes(null));
  }, [files]);

  return freeBytes;
}

export function StorageCard(): ReactElement {
  const { photoBytes, videoBytes, totalBytes } = useQuery(getStorageUsage);
  const freeBytes = useFreeSpaceBytes();
  const categories = [
    { label: 'Photos', bytes: photoBytes, className: 'bg-accent' },
    { label: 'Videos', bytes: videoBytes, className: 'bg-warning' }
  ];

  return (
    <Card className="gap-3 p-3.5">
      <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="bodyStrong">{prettyBytes(totalBytes)} used</Text>
        {freeBytes !== null && (
          <Text variant="small" tone="muted">
            {prettyBytes(freeBytes)} free
          </Text>
        )}
      </View>
      {/* A bar of one category would look like full storage. */}
      {photoBytes > 0 && videoBytes > 0 && (
        <View className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-xs">
          {categories.map(({ label, bytes, className }) => (
            <View key={label} className={className} style={{ flexGrow: bytes, minWidth: 4 }} />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-4">
        {categories.map(({ label, bytes, className }) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <View className={mergeClassNames('h-2 w-2 rounded-full', className)} />
            <Text variant="small">
              {label} {prettyBytes(bytes)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="small" tone="muted">
        Everything stays on this phone and is not backed up. Export a project to keep a copy.
      </Text>
    </Card>
  );
}
