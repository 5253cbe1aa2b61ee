import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { HeaderButton } from '@/components/ui/header-button';
import { Screen } from '@/components/ui/screen';
import { EmptyView } from '@/components/ui/status-view';
import { Text } from '@/components/ui/text';
import { useQuery } from '@/db/use-query';
import { ExplodedViewIllustration } from '@/features/home/components/exploded-view-illustration';
import { SearchableProjectList } from '@/features/home/components/searchable-project-list';
import { getProjectSummaries } from '@/features/home/project-list.repository';
import { useImportPicker } from '@/features/project-files/hooks/use-import-picker';
import { NewProjectSheet } from '@/features/projects/components/new-project-sheet';
import { SafetyNoticeSheet } from '@/features/settings/components/safety-notice-sheet';
import type { ScreenProps } from '@/navigation/root-stack';

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>): ReactElement {
  const projects = useQuery(getProjectSummaries);
  const [isCreating, setIsCreating] = useState(false);
  const importPicker = useImportPicker();
  const hasProjects = projects.length > 0;

  return (
    <Screen
      hasHeader={false}
      footer={
        <>
          <Button label="New project" icon={Plus} onPress={() => setIsCreating(true)} />
          {!hasProjects && (
            <Button
              label="Import"
              variant="secondary"
              icon={FileInput}
              onPress={() => importPicker.run()}
            />
          )}
        </>
      }
    >
      <View className="flex-row items-center py-2 pr-1 pl-4">
        <Text role="heading" variant="display" numberOfLines={1} className="flex-1">
          Projects
        </Text>
        <HeaderButton icon={FileInput} label="Import file" onPress={() => importPicker.run()} />
        <HeaderButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {hasProjects ? (
        <SearchableProjectList projects={projects} />
      ) : (
        <EmptyView
          illustration={<ExplodedViewIllustration />}
          title="No projects yet"
          message="Take a photo before each part comes off. Putback turns your photos into a guide for putting it all back together."
        />
      )}
      {isCreating && <NewProjectSheet onClose={() => setIsCreating(false)} />}
      <SafetyNoticeSheet />
    </Screen>
  );
}
