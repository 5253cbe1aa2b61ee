import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { HeaderButton } from '@/components/ui/header-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { Project } from '@/db/schema/project-tables';
import { useProjectDeletion } from '@/features/home/hooks/use-project-deletion';
import { ExportSheet } from '@/features/project-files/components/export-sheet';
import { EditProjectSheet } from '@/features/projects/components/edit-project-sheet';
import { PhotoImportSheet } from '@/features/states/components/photo-import-sheet';
import { usePartMove } from '@/features/states/hooks/use-part-move';
import { usePhotoImport } from '@/features/states/hooks/use-photo-import';
import { useAppNavigation } from '@/navigation/use-app-navigation';

interface ProjectHeaderProps {
  project: Project;
  stateCount: number;
}

/** The Project screen's header actions and the sheets that they open. */
export function ProjectHeader({ project, stateCount }: ProjectHeaderProps): ReactElement {
  const projectId = project.id;
  const navigation = useAppNavigation();
  const requestDeletion = useProjectDeletion();
  const photoImport = usePhotoImport(projectId);
  const requestPartMove = usePartMove(projectId);
  const [openSheet, setOpenSheet] = useState<'details' | 'export' | null>(null);

  const menuActions: MenuAction[] = [
    { label: 'Edit details', icon: Pencil, onSelect: () => setOpenSheet('details') },
    {
      label: 'Choose cover',
      icon: Image,
      disabled: stateCount === 0,
      onSelect: () => navigation.navigate('ChooseCover', { projectId })
    },
    { label: 'Add photos from files', icon: ImagePlus, onSelect: photoImport.pickPhotos },
    {
      label: 'Move parts to previous state',
      icon: CornerLeftUp,
      disabled: stateCount < 2,
      onSelect: requestPartMove
    },
    {
      label: 'Source videos',
      icon: Film,
      onSelect: () => navigation.navigate('SourceVideos', { projectId })
    },
    {
      label: 'Delete project',
      icon: Trash2,
      isDestructive: true,
      onSelect: () => requestDeletion(project)
    }
  ];

  return (
    <>
      <ScreenHeader title="Project">
        <HeaderButton icon={Share} label="Export" onPress={() => setOpenSheet('export')} />
        <ActionMenu label="Project options" actions={menuActions} />
      </ScreenHeader>
      {openSheet === 'details' && (
        <EditProjectSheet projectId={projectId} onClose={() => setOpenSheet(null)} />
      )}
      <ExportSheet
        projectId={projectId}
        isOpen={openSheet === 'export'}
        onClose={() => setOpenSheet(null)}
      />
      <PhotoImportSheet photoImport={photoImport} />
    </>
  );
}
