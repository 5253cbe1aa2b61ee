import { describeImportError } from '@/features/project-files/import-messages';
import { ProjectFileError } from '@/features/project-files/project-file-error';

it.each([
  ['unreadable-file', 'could not be read'],
  ['file-changed', 'changed or removed'],
  ['not-zip', 'not a zip'],
  ['truncated-zip', 'Its end is missing'],
  ['corrupt-zip', 'cannot be unpacked'],
  ['encrypted-zip', 'encrypted'],
  ['unsupported-zip', 'zip is not supported'],
  ['file-too-large', '2 GB'],
  ['too-many-entries', '20,000 files'],
  ['unsafe-path', 'unsafe path'],
  ['duplicate-entry', 'same name'],
  ['manifest-missing', 'no project details'],
  ['multiple-manifests', 'several projects'],
  ['manifest-too-large', 'markup are over 16 MB'],
  ['manifest-checksum', 'details do not match their checksum'],
  ['manifest-syntax', 'UTF-8 JSON'],
  ['manifest-schema', '(parts[2].quantity)'],
  ['unsupported-version', 'Update Putback'],
  ['photo-missing', 'state 4 is missing'],
  ['photo-too-large', 'state 4 is over 16 MB'],
  ['photo-checksum', 'state 4 does not match its checksum'],
  ['photo-invalid', 'state 4 is not a complete JPEG']
] as const)('names the cause of %s', (code, expectedText) => {
  const location = { statePosition: 3, fieldPath: 'parts[2].quantity' };

  const { title, message } = describeImportError(new ProjectFileError(code, code, location));

  expect(`${title}. ${message}`).toContain(expectedText);
});
