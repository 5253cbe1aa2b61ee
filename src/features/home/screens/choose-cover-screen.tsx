import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { END_REACHED_THRESHOLD, useRowLimit } from '@/components/hooks/use-row-limit';
import { useTransaction } from '@/components/hooks/use-transaction';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { LIST_CONTENT_STYLE, Screen, useInsetListContentStyle } from '@/components/ui/screen';
import { showSnackbar } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useQuery } from '@/db/use-query';
import { getCoverChoices, type CoverChoice } from '@/features/home/cover-choice.repository';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { findCoverPhoto } from '@/features/projects/project-cover.repository';
import { findProject, setProjectCover } from '@/features/projects/project.repository';
import { SLOT_LABELS } from '@/features/states/photo-slots';
import type { ScreenProps } from '@/navigation/root-stack';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';
import { useDetailSeparator } from '@/theme/font-scale';

interface CoverTileProps {
  choice: CoverChoice;
  isSelected: boolean;
  onSelect: (photoId: string) => void;
}

function CoverTile({ choice, isSelected, onSelect }: CoverTileProps): ReactElement {
  const separator = useDetailSeparator();
  const stateLabel = `State ${choice.statePosition + 1}`;
  const label =
    choice.slot === 'primary' ? stateLabel : `${stateLabel} · ${SLOT_LABELS[choice.slot]}`;

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className="gap-1 px-1 pt-1 pb-2"
      onPress={() => onSelect(choice.photoId)}
    >
      <View className="aspect-square">
        <PhotoThumbnail thumbnailPath={choice.thumbnailPath} className="h-full w-full rounded-md" />
        {isSelected && (
          <View className="border-accent absolute h-full w-full items-end rounded-md border-3 p-1">
            <View className="bg-primary rounded-full p-1">
              <Icon icon={Check} tone="white" size={16} />
            </View>
          </View>
        )}
      </View>
      <Text variant="caption" tone={isSelected ? 'accent' : 'muted'} className="text-center">
        {label.replace(' · ', separator)}
      </Text>
    </Touchable>
  );
}

export function ChooseCoverScreen({ navigation, route }: ScreenProps<'ChooseCover'>): ReactElement {
  const { projectId } = route.params;
  const project = useQuery(findProject, projectId);
  const coverPhoto = useQuery(findCoverPhoto, projectId);
  const { rowLimit, loadMoreRows } = useRowLimit();
  const choices = useQuery(getCoverChoices, projectId, rowLimit);
  const runTransaction = useTransaction();
  const insetContentStyle = useInsetListContentStyle();
  const hasCustomCover = Boolean(project?.coverPhotoId);
  const contentStyle = hasCustomCover ? LIST_CONTENT_STYLE : insetContentStyle;
  useRemoveScreenWhen(project === undefined);

  function saveCover(photoId: string | null): void {
    if (runTransaction(transaction => setProjectCover(transaction, projectId, photoId)).isSaved) {
      navigation.popTo('Project', { projectId });
      showSnackbar('Cover changed');
    }
  }

  return (
    <Screen
      scrollsUnderHomeBar={!hasCustomCover}
      footer={
        hasCustomCover ? (
          <Button label="Use default cover" variant="secondary" onPress={() => saveCover(null)} />
        ) : null
      }
    >
      <FlashList
        data={choices}
        numColumns={3}
        keyExtractor={choice => choice.photoId}
        renderItem={({ item }) => (
          <CoverTile
            choice={item}
            isSelected={item.photoId === coverPhoto?.id}
            onSelect={saveCover}
          />
        )}
        onEndReached={() => loadMoreRows(choices.length)}
        onEndReachedThreshold={END_REACHED_THRESHOLD}
        contentContainerStyle={{ ...contentStyle, paddingHorizontal: 12 }}
      />
    </Screen>
  );
}
