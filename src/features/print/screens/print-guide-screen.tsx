import { useState, type ReactElement } from 'react';

import { FileExportButtons, FileExportProgress } from '@/components/ui/file-export';
import { ScrollScreen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { GUIDE_ORDERS } from '@/db/schema/enums';
import type { Project } from '@/db/schema/project-tables';
import { useQuery } from '@/db/use-query';
import { ORDER_LABELS, type StepSequence } from '@/features/guide/guide-order';
import { findGuideProgress } from '@/features/guide/guide-progress.repository';
import { PagePreviews } from '@/features/print/components/page-previews';
import { StepRangePicker } from '@/features/print/components/step-range-picker';
import { usePdfExport } from '@/features/print/hooks/use-pdf-export';
import { MAX_PRINTED_STEP_COUNT } from '@/features/print/print-limits';
import {
  getDefaultPaperName,
  getLongestRange,
  type PrintSettings
} from '@/features/print/print-settings';
import { findProject } from '@/features/projects/project.repository';
import type { ScreenProps } from '@/navigation/root-stack';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';
import { useIsLargeText } from '@/theme/font-scale';

const ORDER_OPTIONS = GUIDE_ORDERS.map(order => ({ value: order, label: ORDER_LABELS[order] }));
const PAPER_OPTIONS = [
  { value: 'A4', label: 'A4' },
  { value: 'Letter', label: 'Letter' }
] as const;

function PrintForm({ project, guide }: { project: Project; guide: StepSequence }): ReactElement {
  const [settings, setSettings] = useState<PrintSettings>(() => ({
    order: guide.order,
    paperName: getDefaultPaperName(new Intl.DateTimeFormat().resolvedOptions().locale),
    ...getLongestRange(1, guide.stepCount)
  }));
  const [isTextTooLong, setIsTextTooLong] = useState(false);
  const pdfExport = usePdfExport(project, settings, () => setIsTextTooLong(true));
  const isLargeText = useIsLargeText();

  return (
    <ScrollScreen footer={<FileExportButtons label="Share PDF" fileExport={pdfExport} />}>
      <Text role="heading" variant="title" numberOfLines={2}>
        {project.title}
      </Text>
      {!isLargeText && <PagePreviews projectId={project.id} />}
      {(guide.stepCount > MAX_PRINTED_STEP_COUNT || isTextTooLong) && (
        <StepRangePicker
          stepCount={guide.stepCount}
          range={settings}
          onChange={range => setSettings({ ...settings, ...range })}
        />
      )}
      <SectionHeader title="Order" />
      <SegmentedControl
        label="Order"
        options={ORDER_OPTIONS}
        value={settings.order}
        onChange={order => setSettings({ ...settings, order })}
      />
      <SectionHeader title="Paper" />
      <SegmentedControl
        label="Paper"
        options={PAPER_OPTIONS}
        value={settings.paperName}
        onChange={paperName => setSettings({ ...settings, paperName })}
      />
      <Sheet isOpen={pdfExport.isRunning} title="Printable guide">
        <FileExportProgress label="Making the PDF" fileExport={pdfExport} />
      </Sheet>
    </ScrollScreen>
  );
}

export function PrintGuideScreen({ route }: ScreenProps<'PrintGuide'>): ReactElement | null {
  const project = useQuery(findProject, route.params.projectId);
  const guide = useQuery(findGuideProgress, route.params.projectId);
  useRemoveScreenWhen(project === undefined);

  return project && guide ? <PrintForm project={project} guide={guide} /> : null;
}
