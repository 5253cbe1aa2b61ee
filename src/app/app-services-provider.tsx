import { useState, type ReactElement, type ReactNode } from 'react';

import { DatabaseFailureScreen } from '@/app/failure-screens';
import { AppServicesContext, type AppServices } from '@/db/app-services';
import { openDataStore } from '@/db/data-store';
import type { PlatformServices } from '@/platform/platform-services';

type OpenResult = { appServices: AppServices } | { error: unknown };

function openAppServices({ database, ...otherServices }: PlatformServices): OpenResult {
  try {
    return { appServices: { ...otherServices, store: openDataStore(database) } };
  } catch (error) {
    return { error };
  }
}

interface AppServicesProviderProps {
  services: PlatformServices;
  children: ReactNode;
}

export function AppServicesProvider({
  services,
  children
}: AppServicesProviderProps): ReactElement {
  const [result, setResult] = useState(() => openAppServices(services));

  if ('error' in result) {
    return (
      <DatabaseFailureScreen
        error={result.error}
        onRetry={() => setResult(openAppServices(services))}
      />
    );
  }

  return <AppServicesContext value={result.appServices}>{children}</AppServicesContext>;
}
