import { StackActions, type StackActionType } from '@react-navigation/native';

import type { RootStackParamList } from '@/navigation/root-stack';
import type { ExternalFile } from '@/platform/services/file-exchange';

export function createOpenImportAction(
  currentRouteName: string,
  file: ExternalFile
): StackActionType {
  const params: RootStackParamList['ImportProject'] = { file };
  return currentRouteName === 'ImportProject'
    ? StackActions.replace('ImportProject', params)
    : StackActions.push('ImportProject', params);
}
