import type { PermissionKind } from '@/platform/services/permissions';

/** The user accepts the prompt for an `undetermined` permission. */
export type PermissionStatuses = Record<PermissionKind, 'undetermined' | 'granted' | 'denied'>;

export type FakePermissions = ReturnType<typeof createFakePermissions>;

export function createFakePermissions(statuses: PermissionStatuses) {
  const permissions = {
    statuses,
    requestedKinds: [] as PermissionKind[],
    settingsOpenCount: 0,
    async hasPermission(kind: PermissionKind) {
      return statuses[kind] === 'granted';
    },
    async requestPermission(kind: PermissionKind) {
      permissions.requestedKinds.push(kind);
      if (statuses[kind] === 'undetermined') {
        statuses[kind] = 'granted';
      }

      return statuses[kind] === 'granted';
    },
    async openSystemSettings() {
      permissions.settingsOpenCount += 1;
    }
  };

  return permissions;
}
