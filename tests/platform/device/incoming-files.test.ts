import { Linking, Platform } from 'react-native';

import { createDeviceIncomingFiles } from '@/platform/device/incoming-files';
import { disk } from '@tests/platform/support/expo-file-system-mock';

jest.mock('expo-file-system', () =>
  jest.requireActual('@tests/platform/support/expo-file-system-mock')
);

jest.mock('expo-file-system/legacy', () =>
  jest.requireActual('@tests/platform/support/expo-file-system-mock')
);

const incomingFile = Platform.select({
  android: {
    uri: 'content://mail/Desk%20lamp.putback',
    name: 'Desk lamp.putback',
    sizeBytes: 2
  },
  ios: {
    uri: 'file:///app/documents/Inbox/Desk%20lamp.putback',
    name: 'Desk lamp.putback',
    sizeBytes: 2
  }
});

function launchWithUrl(url) {
  disk.files.set(incomingFile.uri, [1, 2]);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  return createDeviceIncomingFiles();
}

it('returns the file that launched the app', async () => {
  expect(await launchWithUrl(incomingFile.uri).getLaunchFile()).toEqual(incomingFile);
});

it('reports no size for a file that cannot be opened', async () => {
  const incomingFiles = launchWithUrl(incomingFile.uri);
  disk.files.delete(incomingFile.uri);

  expect(await incomingFiles.getLaunchFile()).toEqual({ ...incomingFile, sizeBytes: null });
});

it('returns the launch file only once', async () => {
  const incomingFiles = launchWithUrl(incomingFile.uri);
  await incomingFiles.getLaunchFile();

  expect(await incomingFiles.getLaunchFile()).toBeNull();
});

it.each([null, 'putback://', 'exp+putback://expo-development-client/'])(
  'ignores the launch URL %s',
  async url => {
    expect(await launchWithUrl(url).getLaunchFile()).toBeNull();
  }
);

it('reports only file URLs while the app is running', async () => {
  const listener = jest.fn();
  launchWithUrl(null).addFileListener(listener);
  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

  emitUrl({ url: 'putback://' });
  await emitUrl({ url: incomingFile.uri });

  expect(listener.mock.calls).toEqual([[incomingFile]]);
});

if (Platform.OS === 'android') {
  it("does not name a file after its provider's row id", async () => {
    const file = await launchWithUrl('content://media/external/downloads/1042').getLaunchFile();

    expect(file.name).toBe('File from another app');
  });

  it("ignores a URL that names one of the app's private files", async () => {
    expect(
      await launchWithUrl('file:///app/documents/SQLite/putback.db').getLaunchFile()
    ).toBeNull();
  });
}
