import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { deviceFilePicker } from '@/platform/device/file-picker';
import { disk, resetDisk } from '@tests/platform/support/expo-file-system-mock';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () =>
  jest.requireActual('@tests/platform/support/expo-file-system-mock')
);
jest.mock('expo-file-system/legacy', () =>
  jest.requireActual('@tests/platform/support/expo-file-system-mock')
);

const DESTINATION_URI = 'file:///app/documents/videos/1.mp4';
const uri = Platform.select({
  android: 'content://media/document/video%3A7',
  ios: 'file:///app/tmp/Inbox/clip.mp4'
});
const pickedFile = { uri, name: 'clip.mp4', sizeBytes: 2 };

function mockPickerResult(assets) {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: assets === null, assets });
}

beforeEach(() => {
  resetDisk();
  disk.files.set(uri, [1, 2]);
});

it("disables the picker's own copy", async () => {
  mockPickerResult(null);

  await deviceFilePicker.pickFiles({ mimeType: 'image/*', allowsMultiple: true });

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: 'image/*',
    multiple: true,
    copyToCacheDirectory: false
  });
});

it('returns no files when the user cancels', async () => {
  mockPickerResult(null);

  expect(await deviceFilePicker.pickFiles({ mimeType: '*/*' })).toEqual([]);
});

it.each([
  [2, 2],
  [0, null],
  [undefined, null]
])('maps a reported size of %s to %s', async (size, sizeBytes) => {
  mockPickerResult([{ uri, name: 'clip.mp4', size }]);

  expect(await deviceFilePicker.pickFiles({ mimeType: '*/*' })).toEqual([
    { ...pickedFile, sizeBytes }
  ]);
});

it('transfers a file into a directory that does not exist yet', async () => {
  await deviceFilePicker.transferFile(pickedFile, DESTINATION_URI);

  expect(disk.files.get(DESTINATION_URI)).toEqual([1, 2]);
});

if (Platform.OS === 'android') {
  it.each(['transferFile', 'releaseFile'])("%s keeps the user's original", async method => {
    await deviceFilePicker[method](pickedFile, DESTINATION_URI);

    expect(disk.files.get(uri)).toEqual([1, 2]);
  });

  it('transfers the content of a provider that reports length 0', async () => {
    disk.pipeUris.add(uri);

    await deviceFilePicker.transferFile(pickedFile, DESTINATION_URI);

    expect(disk.files.get(DESTINATION_URI)).toEqual([1, 2]);
  });
} else {
  it.each(['transferFile', 'releaseFile'])('%s leaves no temporary copy', async method => {
    await deviceFilePicker[method](pickedFile, DESTINATION_URI);

    expect(disk.files.has(uri)).toBe(false);
  });
}
