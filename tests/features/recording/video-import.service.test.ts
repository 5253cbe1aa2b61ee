import { Platform } from 'react-native';

import { runStartupCleanup } from '@/db/startup-cleanup';
import { importVideo, UnplayableVideoError } from '@/features/recording/video-import.service';
import { StorageFullError } from '@/lib/storage-full-error';
import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { createProject } from '@tests/support/factories';
import { expectConsistentStorage, listMediaPaths } from '@tests/support/storage-consistency';
import { createTestVideo } from '@tests/support/test-videos';

import { readVideos, relaunchApp } from './recorder-fixture';

type FileContent = Parameters<TestAppServices['filePicker']['createExternalFile']>[0];

afterEach(() => jest.restoreAllMocks());

function prepareImport(content: Partial<FileContent> = {}) {
  const services = createTestAppServices();
  const projectId = createProject(services).id;
  const defaults = { name: 'repair.mp4', bytes: createTestVideo() };
  const file = services.filePicker.createExternalFile({ ...defaults, ...content });

  return {
    services,
    runImport: () => importVideo(services, projectId, file),
    readVideo: () => readVideos(services, projectId)[0],
    expectNothingLeft() {
      expect(readVideos(services, projectId)).toEqual([]);
      expect([...services.storage.filesByUri.keys()]).toEqual([]);
      expect(services.filePicker.temporaryCopies.size).toBe(0);
      expect(services.video.openPlayers).toEqual([]);
    }
  };
}

it('stores the video with an open draft', async () => {
  const { services, runImport, readVideo } = prepareImport();

  const openDraftId = await runImport();

  expect(readVideo()).toMatchObject({ openDraftId, origin: 'imported', durationMs: 60_000 });
  expectConsistentStorage(services);
});

it.each([true, false])('reads hasAudio = %s from the track handlers', async hasAudio => {
  const { runImport, readVideo } = prepareImport({ bytes: createTestVideo({ hasAudio }) });

  await runImport();

  expect(readVideo().hasAudio).toBe(hasAudio);
});

it.each([
  { name: 'IMG 0042 (é).MOV', extension: 'mov' },
  { name: 'clip 50% #2', extension: 'mp4' }
])('stores "$name" under a UUID with the extension $extension', async ({ name, extension }) => {
  const { runImport, readVideo } = prepareImport({ name });

  await runImport();

  const [{ id, path }] = readVideo().segments;
  expect(path).toBe(`videos/${id}.${extension}`);
});

it('imports a 10 GB video without reading it into memory', async () => {
  const { services, runImport, readVideo } = prepareImport({ sizeBytes: 10_000_000_000 });
  const readBytes = jest.spyOn(services.files, 'readBytes');

  await runImport();

  expect(readVideo().sizeBytes).toBe(10_000_000_000);
  expect(readBytes).not.toHaveBeenCalled();
});

it('refuses a video that does not fit before copying it on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { services, runImport, expectNothingLeft } = prepareImport({ sizeBytes: 2_000_000_000 });
  const transferFile = jest.spyOn(services.filePicker, 'transferFile');
  services.storage.setFreeSpace(1_000_000_000);

  await expect(runImport()).rejects.toThrow(StorageFullError);
  expect(transferFile).not.toHaveBeenCalled();
  expectNothingLeft();
});

it('deletes the partial copy when a video of unknown size fills the storage', async () => {
  const content = { sizeBytes: 2_000_000_000, reportedSizeBytes: null };
  const { services, runImport, expectNothingLeft } = prepareImport(content);
  services.storage.setFreeSpace(1_000_000_000);

  await expect(runImport()).rejects.toThrow(StorageFullError);
  expectNothingLeft();
});

it.each([
  { kind: 'a text file', bytes: Buffer.from('Not a video') },
  { kind: 'an empty file', bytes: Buffer.alloc(0) },
  { kind: 'a video without a decoder', bytes: createTestVideo({ undecodableTimesMs: [0] }) }
])('rejects $kind and leaves nothing behind', async ({ bytes }) => {
  const { runImport, expectNothingLeft } = prepareImport({ bytes });

  await expect(runImport()).rejects.toThrow(UnplayableVideoError);
  expectNothingLeft();
});

it('rejects a copy that is shorter than the original', async () => {
  const { runImport, expectNothingLeft } = prepareImport({ reportedSizeBytes: 5000 });

  await expect(runImport()).rejects.toThrow(/of 5000 bytes/);
  expectNothingLeft();
});

it('leaves no file after a kill between the copy and the commit', async () => {
  const { services, runImport } = prepareImport();
  let nextServices = services;
  services.storage.addCallListener(({ operation }) => {
    nextServices = operation === 'openPlayer' ? relaunchApp(services) : nextServices;
  });

  await runImport();
  await runStartupCleanup(nextServices);

  expect(listMediaPaths(nextServices)).toEqual([]);
});
