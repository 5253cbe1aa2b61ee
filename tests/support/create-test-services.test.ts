import { sql } from 'drizzle-orm';

import { createTestServices, relaunchServices } from './create-test-services';
import { createTestJpeg, inspectImage, UPRIGHT_CORNER_COLORS } from './test-images';
import { createTestVideo } from './test-videos';

function createServicesWithTable() {
  const services = createTestServices();
  const database = services.database.openConnection();
  database.run(sql`create table notes (body text)`);
  database.run(sql`insert into notes values ('first')`);

  return { services, database };
}

describe('full storage', () => {
  it('leaves a partial file after a failed write', async () => {
    const { files, storage } = createTestServices();
    const uri = `${files.documentDirectoryUri}file`;
    storage.setFreeSpace(3);

    await expect(files.writeBytes(uri, new Uint8Array(10))).rejects.toThrow('Unable to write');

    expect(await files.getFileInfo(uri)).toMatchObject({ sizeBytes: 3 });
  });

  it('regains the size of a deleted file', async () => {
    const { files, storage } = createTestServices();
    const uri = `${files.documentDirectoryUri}file`;
    await files.writeBytes(uri, new Uint8Array(10));
    storage.setFreeSpace(0);

    await files.deleteFile(uri);

    expect(await files.getFreeSpaceBytes()).toBe(10);
  });

  it('rolls back a commit that adds data', () => {
    const { services, database } = createServicesWithTable();
    services.storage.setFreeSpace(0);
    database.run(sql`begin`);
    database.run(sql`insert into notes values ('second')`);

    expect(() => database.all(sql`commit`)).toThrow('database or disk is full');

    expect(database.all(sql`select * from notes`)).toHaveLength(1);
  });

  it('allows a commit that removes data', () => {
    const { services, database } = createServicesWithTable();
    services.storage.setFreeSpace(0);

    database.transaction(transaction => transaction.run(sql`delete from notes`));

    expect(database.all(sql`select * from notes`)).toEqual([]);
  });
});

it('loses an open transaction at a relaunch', () => {
  const { services, database } = createServicesWithTable();
  database.run(sql`pragma journal_mode = wal`);
  database.run(sql`insert into notes values ('second')`);
  database.run(sql`begin`);
  database.run(sql`insert into notes values ('uncommitted')`);

  const relaunchedDatabase = relaunchServices(services).database.openConnection();

  expect(relaunchedDatabase.values(sql`select * from notes`)).toEqual([['first'], ['second']]);
});

it.each([1, 2, 3, 4, 5, 6, 7, 8])('decodes EXIF orientation %i upright', async exifOrientation => {
  const { files, images } = createTestServices();
  const uri = `${files.cacheDirectoryUri}photo.jpg`;
  await files.writeBytes(uri, createTestJpeg({ width: 48, height: 64, exifOrientation }));

  const image = await images.decodeImage(uri);
  const output = await image.encodeToFile({ format: 'jpeg' });

  expect(inspectImage(await files.readBytes(output.uri))).toEqual({
    width: 48,
    height: 64,
    cornerColors: UPRIGHT_CORNER_COLORS,
    hasExif: false
  });
});

it('rejects a batch of frames that includes the end of the video', async () => {
  const { files, video } = createTestServices();
  const uri = `${files.cacheDirectoryUri}video.mp4`;
  await files.writeBytes(uri, createTestVideo({ durationMs: 1000 }));
  const player = await video.openPlayer(uri);

  await expect(player.generateFrames([999], 320)).resolves.toMatchObject([{ width: 320 }]);
  await expect(player.generateFrames([999, 1000])).rejects.toThrow('outside durationMs');
});
