export type PermissionKind = 'camera' | 'microphone';

export interface PermissionService {
  /** Reads the current state without prompting. */
  hasPermission(kind: PermissionKind): Promise<boolean>;
  /** Prompts if the system still allows it. Resolves with true when the permission is granted. */
  requestPermission(kind: PermissionKind): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
