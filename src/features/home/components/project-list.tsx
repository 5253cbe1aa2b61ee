import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { LIST_CONTENT_STYLE } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { UnsavedShotCard } from '@/features/capture/components/unsaved-shot-card';
import { InProgressCard, ProjectCard } from '@/features/home/components/project-card';
import type { ProjectSummary } from '@/features/home/project-list.repository';

/** A string is a section title. */
type ListItem = ProjectSummary | string;

function createSection(title: string, projects: ProjectSummary[]): ListItem[] {
  return projects.length > 0 ? [title, ...projects] : [];
}

function createListItems(projects: ProjectSummary[]): ListItem[] {
  const [inProgress, others] = partition(projects, project => project.isInProgress);
  return [
    ...createSection('In progress', inProgress),
    ...createSection(inProgress.length > 0 ? 'Other projects' : 'All projects', others)
  ];
}

function getItemType(item: ListItem): string {
  if (typeof item === 'string') {
    return 'sectionHeader';
  }
  return item.isInProgress ? 'inProgressCard' : 'projectCard';
}

interface ProjectListProps {
  projects: ProjectSummary[];
  onRename: (projectId: string) => void;
}

export function ProjectList({ projects, onRename }: ProjectListProps): ReactElement {
  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === 'string') {
      return <SectionHeader title={item} className="mt-0" />;
    }
    const ItemCard = item.isInProgress ? InProgressCard : ProjectCard;
    return <ItemCard project={item} onRename={onRename} />;
  }

  return (
    <FlashList
      data={createListItems(projects)}
      renderItem={renderItem}
      getItemType={getItemType}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      ListHeaderComponent={<UnsavedShotCard className="mt-2 mb-1" />}
      // An opened project moves to the top, and must not be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
