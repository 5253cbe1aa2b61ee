import { set } from 'es-toolkit/compat';
import { flattenObject } from 'es-toolkit/object';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';

import { ProjectFileError } from '@/features/project-files/project-file-error';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { expectConsistentStorage } from '@tests/support/storage-consistency';

import { createGeneratedProject, projectArbitrary } from './project-arbitrary';
import { readProjectContent } from './project-content';
import {
  editManifest,
  expectEmptyStorage,
  exportToBytes,
  importFromBytes,
  readManifestJson
} from './project-file-fixtures';
import { convertToZip64 } from './zip/zip64-fixture';

const SEED = 20_270_109;
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';

const storedBytes = new Uint8Array(readFileSync(`${__dirname}/fixtures/version-1.putback`));
const deflatedBytes = zipSync(unzipSync(storedBytes), { mtime: '2027-01-09' });

/** Returns the imported project, or null after a typed rejection that left nothing behind. */
async function importOrReject(bytes: Uint8Array) {
  const services = createTestAppServices();
  const result = await importFromBytes(services, bytes).catch(error => error);
  if (typeof result !== 'string') {
    expect(result).toBeInstanceOf(ProjectFileError);
    expectEmptyStorage(services);

    return null;
  }
  expectConsistentStorage(services);

  return readProjectContent(services, result);
}

it('restores any project from its export', async () => {
  const property = fc.asyncProperty(projectArbitrary, async values => {
    const services = createTestAppServices();
    const projectId = createGeneratedProject(services, values);

    const content = await importOrReject(await exportToBytes(services, projectId));

    expect(content).toEqual(readProjectContent(services, projectId));
  });

  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

it('rejects any truncated archive with a typed error', async () => {
  const property = fc.asyncProperty(fc.nat(storedBytes.length - 1), async length => {
    expect(await importOrReject(storedBytes.subarray(0, length))).toBeNull();
  });

  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

it.each([
  ['stored', storedBytes],
  ['deflated', deflatedBytes],
  ['ZIP64', new Uint8Array(convertToZip64(storedBytes))]
])('imports any mutated %s archive whole or rejects it with a typed error', async (_, bytes) => {
  const originalContent = await importOrReject(bytes);
  const directoryOffset = Buffer.from(bytes).indexOf(CENTRAL_HEADER_SIGNATURE);
  const offsetArbitrary = fc.oneof(
    fc.nat(directoryOffset),
    fc.integer({ min: directoryOffset, max: bytes.length - 1 })
  );
  const mutationsArbitrary = fc.array(fc.tuple(offsetArbitrary, fc.nat(255)), {
    minLength: 1,
    maxLength: 3
  });

  const property = fc.asyncProperty(mutationsArbitrary, async mutations => {
    const mutatedBytes = bytes.slice();
    mutations.forEach(([offset, value]) => (mutatedBytes[offset] = value));

    expect([originalContent, null]).toContainEqual(await importOrReject(mutatedBytes));
  });

  await fc.assert(property, { seed: SEED, numRuns: 80 });
});

it('never passes a manifest that the database would refuse', async () => {
  const fields = flattenObject(readManifestJson(storedBytes));
  const valueArbitrary = fc.oneof(
    fc.constantFrom(...Object.values(fields)),
    fc.constantFrom(undefined, null, '', ' ', '\0', 0, -1, 0.5, 2 ** 53, []),
    fc.jsonValue()
  );

  const property = fc.asyncProperty(
    fc.constantFrom(...Object.keys(fields)),
    valueArbitrary,
    async (path, value) => {
      await importOrReject(editManifest(storedBytes, manifest => set(manifest, path, value)));
    }
  );

  await fc.assert(property, { seed: SEED, numRuns: 150 });
});
