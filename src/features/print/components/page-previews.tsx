import { range } from 'es-toolkit/math';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useQuery } from '@/db/use-query';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { findCoverPhoto } from '@/features/projects/project-cover.repository';

function PagePreview({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-1 gap-1.5">
      <View className="border-border bg-card aspect-[0.707] gap-1.5 rounded-sm border p-2">
        {children}
      </View>
      <Text variant="caption" tone="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}

/** A schematic of each kind of page in the PDF. */
export function PagePreviews({ projectId }: { projectId: string }): ReactElement {
  const cover = useQuery(findCoverPhoto, projectId);
  const photo = cover && (
    <PhotoThumbnail thumbnailPath={cover.thumbnailPath} className="flex-2 rounded-xs" />
  );
  const heading = <View className="bg-accent h-1.5 w-2/3 rounded-full" />;

  function renderLines(lineCount: number): ReactElement {
    return (
      <View className="flex-1 justify-around">
        {range(lineCount).map(index => (
          <View key={index} className="bg-border h-1 rounded-full" />
        ))}
      </View>
    );
  }

  function renderRows(rowCount: number, leading: ReactNode, trailing: ReactNode): ReactNode {
    return range(rowCount).map(index => (
      <View key={index} className="flex-1 flex-row gap-1.5">
        {leading}
        {trailing}
      </View>
    ));
  }

  const box = <View className="border-muted-foreground flex-1 rounded-xs border border-dashed" />;

  return (
    <View className="mt-3 flex-row gap-2">
      <PagePreview label="Cover">
        {heading}
        {photo}
        {renderLines(2)}
      </PagePreview>
      <PagePreview label="Parts list">
        {heading}
        {renderLines(7)}
      </PagePreview>
      <PagePreview label="Steps">{renderRows(3, photo, renderLines(3))}</PagePreview>
      <PagePreview label="Parts sheet">
        {heading}
        {renderRows(3, box, box)}
      </PagePreview>
    </View>
  );
}
