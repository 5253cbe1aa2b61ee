import { devicePermissions } from '@/platform/device/permissions';

const mockGrantedKinds = new Set();

jest.mock('expo-camera', () => {
  const getPermission = async kind => ({ granted: mockGrantedKinds.has(kind) });
  const grantPermission = kind => {
    mockGrantedKinds.add(kind);
    return getPermission(kind);
  };

  return {
    Camera: {
      getCameraPermissionsAsync: () => getPermission('camera'),
      getMicrophonePermissionsAsync: () => getPermission('microphone'),
      requestCameraPermissionsAsync: () => grantPermission('camera'),
      requestMicrophonePermissionsAsync: () => grantPermission('microphone')
    }
  };
});

beforeEach(() => mockGrantedKinds.clear());

it.each(['camera', 'microphone'])('requests only the %s permission', async kind => {
  expect(await devicePermissions.requestPermission(kind)).toBe(true);
  expect([...mockGrantedKinds]).toEqual([kind]);
});

it('reads each permission without prompting', async () => {
  mockGrantedKinds.add('camera');

  expect(await devicePermissions.hasPermission('camera')).toBe(true);
  expect(await devicePermissions.hasPermission('microphone')).toBe(false);
});
