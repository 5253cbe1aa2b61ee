import type { ReactElement } from 'react';

import { useTransaction } from '@/components/hooks/use-transaction';
import { useQuery } from '@/db/use-query';
import { ProjectFormSheet } from '@/features/projects/components/project-form-sheet';
import {
  findProject,
  updateProjectDetails,
  type ProjectDetails
} from '@/features/projects/project.repository';

interface EditProjectSheetProps {
  projectId: string;
  isTitleOnly?: boolean;
  onClose: () => void;
}

export function EditProjectSheet({
  projectId,
  isTitleOnly,
  onClose
}: EditProjectSheetProps): ReactElement | null {
  const project = useQuery(findProject, projectId);
  const runTransaction = useTransaction();

  function saveDetails(details: ProjectDetails): void {
    const { isSaved } = runTransaction(transaction =>
      updateProjectDetails(transaction, projectId, details)
    );
    if (isSaved) {
      onClose();
    }
  }

  if (project === undefined) {
    return null;
  }

  return (
    <ProjectFormSheet
      sheetTitle={isTitleOnly ? 'Rename project' : 'Edit details'}
      initialDetails={project}
      isTitleOnly={isTitleOnly}
      onSubmit={saveDetails}
      onClose={onClose}
    />
  );
}
