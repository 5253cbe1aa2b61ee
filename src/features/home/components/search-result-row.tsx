import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ProjectCover } from '@/features/home/components/project-cover';
import type { SearchMatch } from '@/features/home/search.repository';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { DIRECTION_LABELS } from '@/features/projects/direction-labels';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useIsLargeText } from '@/theme/font-scale';

const THUMBNAIL_CLASS_NAME = 'border-border h-14 w-14 rounded-sm border';

export function SearchResultRow({ match }: { match: SearchMatch }): ReactElement {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? 4 : 2;
  const context =
    match.kind === 'project'
      ? `Project · ${DIRECTION_LABELS[match.direction]}`
      : `State ${match.position + 1} · ${match.projectTitle}`;

  function openMatch(): void {
    Keyboard.dismiss();
    if (match.kind === 'project') {
      navigation.navigate('Project', { projectId: match.id });
    } else {
      navigation.navigate('StateEditor', { stateId: match.id });
    }
  }

  return (
    <Touchable className="flex-row items-center gap-3 p-3" onPress={openMatch}>
      {match.kind === 'project' ? (
        <ProjectCover
          thumbnailPath={match.thumbnailPath}
          direction={match.direction}
          className={THUMBNAIL_CLASS_NAME}
        />
      ) : (
        <PhotoThumbnail thumbnailPath={match.thumbnailPath} className={THUMBNAIL_CLASS_NAME} />
      )}
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={maxLineCount}>
          {match.title}
        </Text>
        {match.excerpt !== undefined && (
          <Text variant="small" numberOfLines={maxLineCount}>
            {match.excerpt}
          </Text>
        )}
        <Text variant="small" tone="muted" numberOfLines={isLargeText ? 2 : 1}>
          {context}
        </Text>
      </View>
      {!isLargeText && <Icon icon={ChevronRight} tone="muted" />}
    </Touchable>
  );
}
