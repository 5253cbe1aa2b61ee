import { useRef, type ReactElement } from 'react';

import { useTransaction } from '@/components/hooks/use-transaction';
import { useAppServices } from '@/db/app-services';
import { ProjectFormSheet } from '@/features/projects/components/project-form-sheet';
import { insertProject, type ProjectDetails } from '@/features/projects/project.repository';
import { useAppNavigation } from '@/navigation/use-app-navigation';

/** Creates a project and opens it. */
export function NewProjectSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { crypto } = useAppServices();
  const navigation = useAppNavigation();
  const runTransaction = useTransaction();
  // Validation is asynchronous, so a second tap on Save can arrive before the sheet closes.
  const isCreatedRef = useRef(false);

  function createProject(details: ProjectDetails): void {
    if (isCreatedRef.current) {
      return;
    }
    const id = crypto.createUuid();
    if (runTransaction(transaction => insertProject(transaction, { id, ...details })).isSaved) {
      isCreatedRef.current = true;
      onClose();
      navigation.navigate('Project', { projectId: id });
    }
  }

  return (
    <ProjectFormSheet
      sheetTitle="New project"
      initialDetails={{ title: '', direction: 'teardown' }}
      onSubmit={createProject}
      onClose={onClose}
    />
  );
}
