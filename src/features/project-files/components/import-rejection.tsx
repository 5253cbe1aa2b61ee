import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { ErrorView } from '@/components/ui/status-view';
import { Text } from '@/components/ui/text';
import { useImportPicker } from '@/features/project-files/hooks/use-import-picker';
import {
  describeImportError,
  NOTHING_ADDED_MESSAGE
} from '@/features/project-files/import-messages';

interface ImportRejectionProps {
  fileName: string;
  error: unknown;
}

export function ImportRejection({ fileName, error }: ImportRejectionProps): ReactElement {
  const importPicker = useImportPicker();

  return (
    <Screen footer={<Button label="Choose another file" onPress={() => importPicker.run()} />}>
      <ErrorView icon={FileX} {...describeImportError(error)}>
        <Chip label={fileName} size="medium" />
        <Text variant="small" tone="muted" className="text-center">
          {NOTHING_ADDED_MESSAGE}
        </Text>
      </ErrorView>
    </Screen>
  );
}
