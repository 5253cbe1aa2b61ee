import { createContext, use } from 'react';

import type { DataStore } from '@/db/data-store';
import type { PlatformServices } from '@/platform/platform-services';

/** The platform services with the database opened and migrated. */
export interface AppServices extends Omit<PlatformServices, 'database'> {
  store: DataStore;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (services === null) {
    throw new Error('useAppServices was called outside AppServicesContext');
  }
  return services;
}
