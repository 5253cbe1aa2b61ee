import Copy from 'lucide-react-native/icons/copy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';

import type { LongTask } from '@/components/hooks/use-long-task';
import { useAnnouncement } from '@/components/ui/announcement';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ScrollScreen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { TaskProgressView } from '@/components/ui/task-progress-view';
import { useAppServices } from '@/db/app-services';
import { ImportPreviewCard } from '@/features/project-files/components/import-preview-card';
import type { ValidatedImport } from '@/features/project-files/import-validation.service';
import { getImportTitle } from '@/features/project-files/import.repository';
import { formatGuideProgress } from '@/features/project-files/summary-text';

interface ImportSummaryProps {
  validatedImport: ValidatedImport;
  importTask: LongTask<[validatedImport: ValidatedImport, keepsProgress: boolean]>;
}

export function ImportSummary({ validatedImport, importTask }: ImportSummaryProps): ReactElement {
  const { manifest } = validatedImport;
  const { title } = manifest.project;
  const { store } = useAppServices();
  // Read once: after the commit, the imported project would clash with itself.
  const [importTitle] = useState(() => getImportTitle(store.database, title));
  const guideProgress = formatGuideProgress(manifest);
  const [keepsProgress, setKeepsProgress] = useState(true);
  useAnnouncement(`${title} is ready to import`);

  if (importTask.isRunning) {
    return (
      <ScrollScreen
        className="pt-2"
        footer={
          <TaskProgressView
            label="Adding the project"
            progress={importTask.progress}
            onCancel={importTask.cancel}
          />
        }
      >
        <ImportPreviewCard validatedImport={validatedImport} />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      className="gap-4 pt-2"
      footer={
        <Button label="Confirm" onPress={() => importTask.run(validatedImport, keepsProgress)} />
      }
    >
      <ImportPreviewCard validatedImport={validatedImport} />
      {guideProgress !== null && (
        <Card>
          <SwitchRow
            label="Keep progress"
            description={guideProgress}
            value={keepsProgress}
            onChange={setKeepsProgress}
          />
        </Card>
      )}
      {importTitle === title ? (
        <Notice icon={ShieldCheck}>
          This file passed every check. Confirm adds it as a new project.
        </Notice>
      ) : (
        <Notice icon={Copy}>
          You already have a project with this title, so this one will be called “{importTitle}”.
        </Notice>
      )}
    </ScrollScreen>
  );
}
