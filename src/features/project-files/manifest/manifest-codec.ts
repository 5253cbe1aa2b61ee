import { z } from 'zod';

import { verifyReferences } from '@/features/project-files/manifest/manifest-references';
import {
  manifestSchema,
  versionSchema,
  type Manifest
} from '@/features/project-files/manifest/manifest.schema';
import { assertWithinLimit, ProjectFileError } from '@/features/project-files/project-file-error';
import {
  FORMAT_VERSION,
  MAX_MANIFEST_SIZE_BYTES
} from '@/features/project-files/project-file-format';

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new ProjectFileError('manifest-syntax', 'The manifest is not UTF-8 JSON', { cause });
  }
}

export function decodeManifest(bytes: Uint8Array): Manifest {
  const json = parseJson(bytes);

  // Another version may have another schema.
  const version = versionSchema.safeParse(json).data?.formatVersion;
  if (version !== undefined && version !== FORMAT_VERSION) {
    throw new ProjectFileError(
      'unsupported-version',
      `Unsupported formatVersion: expected ${FORMAT_VERSION}, received ${version}`
    );
  }

  const result = manifestSchema.safeParse(json);
  if (!result.success) {
    const [issue] = result.error.issues;
    const fieldPath = z.core.toDotPath(issue.path);
    throw new ProjectFileError('manifest-schema', `${fieldPath}: ${issue.message}`, { fieldPath });
  }
  verifyReferences(result.data);
  return result.data;
}

/** Throws the error with which an import would reject the result. */
export function encodeManifest(manifest: Manifest): Uint8Array<ArrayBuffer> {
  const bytes = new TextEncoder().encode(JSON.stringify(manifest));
  assertWithinLimit('manifest-too-large', bytes.length, MAX_MANIFEST_SIZE_BYTES);
  decodeManifest(bytes);
  return bytes;
}
