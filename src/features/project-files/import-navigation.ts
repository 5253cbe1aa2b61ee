import { StackActions, type StackActionType } from '@react-navigation/native';
import { create } from 'zustand';

import type { RootStackParamList } from '@/navigation/root-stack';
import type { ExternalFile } from '@/platform/services/file-exchange';

/** The route key of the Import screen that last showed a rejection, and so has nothing to lose. */
export const useRejectedImportKey = create<string | null>(() => null);

export function createOpenImportAction(
  currentRouteName: string,
  file: ExternalFile
): StackActionType {
  const params: RootStackParamList['ImportProject'] = { file };
  return currentRouteName === 'ImportProject'
    ? StackActions.replace('ImportProject', params)
    : StackActions.push('ImportProject', params);
}
