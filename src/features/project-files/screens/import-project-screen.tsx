import FileSearch from 'lucide-react-native/icons/file-search';
import { useEffect, type ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { EmptyView } from '@/components/ui/status-view';
import { TaskProgressView } from '@/components/ui/task-progress-view';
import { ImportRejection } from '@/features/project-files/components/import-rejection';
import { ImportSummary } from '@/features/project-files/components/import-summary';
import { useProjectImport } from '@/features/project-files/hooks/use-project-import';
import type { ScreenProps } from '@/navigation/root-stack';

export function ImportProjectScreen({
  navigation,
  route
}: ScreenProps<'ImportProject'>): ReactElement {
  const { file } = route.params;

  function openProject(projectId: string): void {
    // The user may have closed the screen just after the commit.
    if (navigation.isFocused()) {
      navigation.replace('Project', { projectId });
    }
  }

  const { validationProgress, validatedImport, importTask, failure } = useProjectImport(
    file,
    openProject
  );

  useEffect(() => {
    if (failure) {
      navigation.setParams({ isRejected: true });
    }
  }, [failure, navigation]);

  function renderContent(): ReactElement {
    if (failure) {
      return <ImportRejection fileName={file.name} error={failure.error} />;
    }
    if (validatedImport) {
      return <ImportSummary validatedImport={validatedImport} importTask={importTask} />;
    }
    return (
      <Screen
        footer={
          <TaskProgressView
            label={validationProgress ? 'Checking the photos' : 'Reading the file'}
            progress={validationProgress}
            onCancel={navigation.goBack}
          />
        }
      >
        <EmptyView
          icon={FileSearch}
          title="Checking this file"
          message="Nothing is added until you confirm."
        >
          <Chip label={file.name} size="medium" />
        </EmptyView>
      </Screen>
    );
  }

  return (
    <>
      <ScreenHeader title="Import" hasCloseButton />
      {renderContent()}
    </>
  );
}
