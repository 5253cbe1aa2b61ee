import { zipSync } from 'fflate';
import { createHash } from 'node:crypto';

import { readZipDirectory } from '@/features/project-files/zip/zip-directory';
import { readZipEntry } from '@/features/project-files/zip/zip-entry-reader';
import { createZipWriter } from '@/features/project-files/zip/zip-writer';
import { AbortError } from '@/lib/long-task';

function createIncompressibleBytes(outputLength: number) {
  return new Uint8Array(createHash('shake256', { outputLength }).digest());
}

async function openFirstEntry(bytes: Uint8Array) {
  const reader = {
    sizeBytes: bytes.length,
    readRange: async (offset: number, length: number) =>
      new Uint8Array(bytes.subarray(offset, offset + length)),
    close: async () => {}
  };
  const [entry] = await readZipDirectory(reader);

  return { reader, entry };
}

it('reads the whole of a stored entry that contains zip signatures', async () => {
  const content = new Uint8Array(zipSync({ inner: createIncompressibleBytes(100) }));
  const chunks: Uint8Array[] = [];
  const zip = createZipWriter({ appendBytes: async chunk => void chunks.push(chunk) });
  await zip.addEntry('outer', content);
  await zip.writeDirectory();

  const { reader, entry } = await openFirstEntry(Buffer.concat(chunks));

  expect(await readZipEntry(reader, entry)).toEqual(content);
});

it('finds the entries of an archive that ends with a comment', async () => {
  const comment = Buffer.from('Sent from my phone');
  const archive = Buffer.from(zipSync({ entry: new Uint8Array(1) }));
  archive.writeUInt16LE(comment.length, archive.length - 2);

  const { entry } = await openFirstEntry(Buffer.concat([archive, comment]));

  expect(entry.path).toBe('entry');
});

it.each([
  ['incompressible', createIncompressibleBytes(600_000)],
  ['compressible', createIncompressibleBytes(600_000).map(byte => byte % 16)]
])('inflates %s data that spans many chunks', async (_, content) => {
  const { reader, entry } = await openFirstEntry(zipSync({ entry: content }));

  const inflated = await readZipEntry(reader, entry);

  expect(Buffer.compare(inflated, content)).toBe(0);
});

it('rejects a deflate stream that expands beyond its declared size', async () => {
  const { reader, entry } = await openFirstEntry(zipSync({ entry: new Uint8Array(5_000_000) }));

  const result = readZipEntry(reader, { ...entry, sizeBytes: 10_000 });

  await expect(result).rejects.toMatchObject({ code: 'corrupt-zip' });
});

it('rejects a truncated deflate stream', async () => {
  const content = createIncompressibleBytes(5000).map(byte => byte % 16);
  const { reader, entry } = await openFirstEntry(zipSync({ entry: content }));

  const result = readZipEntry(reader, { ...entry, compressedSizeBytes: 500 });

  await expect(result).rejects.toMatchObject({ code: 'corrupt-zip' });
});

it('can be cancelled within one large deflated entry', async () => {
  const { reader, entry } = await openFirstEntry(
    zipSync({ entry: createIncompressibleBytes(600_000) })
  );

  const result = readZipEntry(reader, entry, AbortSignal.abort());

  await expect(result).rejects.toThrow(AbortError);
});
