import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ErrorView } from '@/components/ui/status-view';
import { StorageFullError } from '@/lib/storage-full-error';

interface DatabaseFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function DatabaseFailureScreen({
  error,
  onRetry
}: DatabaseFailureScreenProps): ReactElement {
  return (
    <Screen hasHeader={false} footer={<Button label="Retry" icon={RotateCw} onPress={onRetry} />}>
      {error instanceof StorageFullError ? (
        <ErrorView
          title="Not enough storage"
          message="Putback needs a little free space to open your projects. Nothing was deleted. Free up some space on this phone, then try again."
        />
      ) : (
        <ErrorView
          title="Your projects could not be opened"
          message="Nothing was deleted. Try again, or restart your phone. Do not uninstall Putback: that would remove your photos."
        />
      )}
    </Screen>
  );
}

export function RenderFailureScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen
      hasHeader={false}
      footer={<Button label="Back to projects" onPress={() => resetErrorBoundary()} />}
    >
      <ErrorView
        title="Something went wrong"
        message="Putback could not show this screen. Nothing was deleted. If it happens again, close Putback and open it again."
      />
    </Screen>
  );
}
