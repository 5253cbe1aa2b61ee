import FileArchive from 'lucide-react-native/icons/file-archive';
import ImageOff from 'lucide-react-native/icons/image-off';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Printer from 'lucide-react-native/icons/printer';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { FileExport } from '@/components/hooks/use-file-export';
import { Button } from '@/components/ui/button';
import { FileExportButtons } from '@/components/ui/file-export';
import { Notice } from '@/components/ui/notice';
import { OptionCard } from '@/components/ui/option-card';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { useQuery } from '@/db/use-query';
import { useUnsavedShots } from '@/features/capture/unsaved-shots';
import { getExportSummary } from '@/features/project-files/export.repository';
import { formatFileSummary } from '@/features/project-files/summary-text';
import { formatCount } from '@/lib/text';
import { useIsLargeText } from '@/theme/font-scale';

function ExportWarnings({ projectId }: { projectId: string }): ReactElement {
  const unsavedShotCount = useUnsavedShots(projectId).length;

  return (
    <>
      <Notice icon={LockOpen} tone="warning">
        This file is not encrypted. Anyone who has it can see its photos and notes.
      </Notice>
      {unsavedShotCount > 0 && (
        <Notice icon={ImageOff} tone="warning">
          {formatCount(unsavedShotCount, 'unsaved photo')} will be left out. Save{' '}
          {unsavedShotCount === 1 ? 'it' : 'them'} in the project first.
        </Notice>
      )}
    </>
  );
}

interface ExportOptionsProps {
  projectId: string;
  fileExport: FileExport;
  onPrint: () => void;
}

export function ExportOptions({
  projectId,
  fileExport,
  onPrint
}: ExportOptionsProps): ReactElement {
  const summary = useQuery(getExportSummary, projectId);
  const [format, setFormat] = useState<'projectFile' | 'pdf'>('projectFile');
  const isProjectFile = format === 'projectFile';
  const hasSteps = summary.stepCount > 0;
  const isLargeText = useIsLargeText();

  return (
    <>
      {/* With large text, the options fill the sheet and would push the warnings out of view. */}
      {isLargeText && <ExportWarnings projectId={projectId} />}
      <View role="radiogroup" aria-label="Export format" className="gap-3">
        <OptionCard
          icon={FileArchive}
          title="Project file"
          description={`Opens in Putback on any phone\n${formatFileSummary(summary)}`}
          isSelected={isProjectFile}
          onPress={() => setFormat('projectFile')}
        />
        <OptionCard
          icon={Printer}
          title="Printable guide"
          description={hasSteps ? 'A PDF with a parts sheet' : 'Add a state to print a guide'}
          isSelected={!isProjectFile}
          disabled={!hasSteps}
          onPress={() => setFormat('pdf')}
        />
      </View>
      <View className="gap-2">
        {!isLargeText && <ExportWarnings projectId={projectId} />}
        <Notice icon={VideoOff}>Videos and unfinished reviews are left out.</Notice>
      </View>
      <SheetFooter>
        {isProjectFile ? (
          <FileExportButtons label="Share file" fileExport={fileExport} />
        ) : (
          <Button label="Continue" onPress={onPrint} />
        )}
      </SheetFooter>
    </>
  );
}
