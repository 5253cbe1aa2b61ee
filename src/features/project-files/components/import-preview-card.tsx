import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { ValidatedImport } from '@/features/project-files/import-validation.service';
import { formatFileSummary } from '@/features/project-files/summary-text';
import { DIRECTION_LABELS } from '@/features/projects/direction-labels';

export function ImportPreviewCard({
  validatedImport
}: {
  validatedImport: ValidatedImport;
}): ReactElement {
  const { manifest, coverUri, sizeBytes } = validatedImport;
  const { project, states, photos } = manifest;
  const summary = formatFileSummary({
    stepCount: states.length,
    photoCount: photos.length,
    sizeBytes
  });

  return (
    <Card>
      {photos.length > 0 && (
        <View className="bg-muted">
          <Image
            accessible
            accessibilityLabel="Cover photo"
            source={{ uri: coverUri }}
            cachePolicy="none"
            enforceEarlyResizing
            style={styles.cover}
          />
          <Divider />
        </View>
      )}
      <View className="gap-1 p-4">
        <Text role="heading" variant="title">
          {project.title}
        </Text>
        <Text variant="small" tone="muted">
          {DIRECTION_LABELS[project.direction]} · {summary}
        </Text>
        {project.description !== null && (
          <Text numberOfLines={4} className="mt-2">
            {project.description}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ cover: { width: '100%', aspectRatio: 2 } });
