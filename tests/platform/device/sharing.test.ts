import { Platform } from 'react-native';

import { deviceSharing } from '@/platform/device/sharing';
import {
  createCodedError,
  Directory,
  disk,
  resetDisk
} from '@tests/platform/support/expo-file-system-mock';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () =>
  jest.requireActual('@tests/platform/support/expo-file-system-mock')
);

const EXPORT_URI = 'file:///app/cache/Lamp.putback';
const directory = new Directory('content://storage/tree/Documents');

function saveExport() {
  return deviceSharing.saveToDevice(EXPORT_URI, 'application/zip');
}

function listSavedNames() {
  return directory.list().map(file => file.name);
}

beforeEach(() => {
  resetDisk();
  disk.files.set(EXPORT_URI, [1, 2]);
  disk.directories.add(directory.uri);
  Directory.pickDirectoryAsync.mockResolvedValue(directory);
});

it('offers Save to device on Android only', () => {
  expect(deviceSharing.canSaveToDevice).toBe(Platform.select({ android: true, ios: false }));
});

it('copies the file into the picked directory', async () => {
  expect(await saveExport()).toBe(true);
  expect(disk.files.get('content://storage/tree/Documents/Lamp.putback')).toEqual([1, 2]);
});

it('resolves with false when the user cancels', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_PICKER_CANCELLED'));

  expect(await saveExport()).toBe(false);
});

it('numbers the copy when its name is taken', async () => {
  await saveExport();
  await saveExport();
  await saveExport();

  expect(listSavedNames()).toEqual(['Lamp.putback', 'Lamp (2).putback', 'Lamp (3).putback']);
});

it('deletes only the partial copy when the destination is full', async () => {
  await saveExport();
  disk.maxFileBytes = 1;

  await expect(saveExport()).rejects.toThrow('No space');

  expect(listSavedNames()).toEqual(['Lamp.putback']);
});
