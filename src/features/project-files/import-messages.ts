import {
  ProjectFileError,
  type ProjectFileErrorCode
} from '@/features/project-files/project-file-error';
import { StorageFullError } from '@/lib/storage-full-error';

interface RejectionText {
  title: string;
  message: string;
}

const DAMAGED = 'This file is damaged';
const NOT_A_PROJECT = 'This is not a project file';
const TOO_LARGE = 'This file is too large';
const EXPORT_AGAIN = 'Export the project again and send the new file.';
const CHOOSE_EXPORT = 'Choose a .putback file made with Export.';

function describeProjectFileError({ code, location }: ProjectFileError): RejectionText {
  const { statePosition, fieldPath } = location;
  const photo = statePosition === undefined ? 'A photo' : `A photo in state ${statePosition + 1}`;
  const field = fieldPath ? ` (${fieldPath})` : '';

  const texts: Record<ProjectFileErrorCode, [title: string, message: string]> = {
    'unreadable-file': [
      'This file could not be read',
      'Save it on this phone, check that there is space for a copy, then choose it again.'
    ],
    'file-changed': [
      'This file has changed',
      'It was changed or removed after it was checked. Choose it again.'
    ],
    'not-zip': [NOT_A_PROJECT, `It is not a zip file. ${CHOOSE_EXPORT}`],
    'truncated-zip': [
      'This file is incomplete',
      'Its end is missing, perhaps from an interrupted download. Download or send it again.'
    ],
    'corrupt-zip': [DAMAGED, `Its contents cannot be unpacked. ${EXPORT_AGAIN}`],
    'encrypted-zip': [
      'This file has a password',
      'Putback cannot open an encrypted zip. Unpack it, then zip it again without a password.'
    ],
    'unsupported-zip': [
      'This kind of zip is not supported',
      'It is split into parts or uses an unusual compression. Choose the original export.'
    ],
    'file-too-large': [TOO_LARGE, `A project file can hold up to 2 GB. ${CHOOSE_EXPORT}`],
    'too-many-entries': [TOO_LARGE, `It holds more than 20,000 files. ${CHOOSE_EXPORT}`],
    'unsafe-path': [
      'This file is not safe to open',
      `It holds an unsafe path, which could lead outside the project. ${EXPORT_AGAIN}`
    ],
    'duplicate-entry': [DAMAGED, `It holds two files with the same name. ${EXPORT_AGAIN}`],
    'manifest-missing': [
      NOT_A_PROJECT,
      `It is a zip with no project details (manifest.json). ${CHOOSE_EXPORT}`
    ],
    'multiple-manifests': [
      'This file holds several projects',
      'Zip each project by itself, then import them one at a time.'
    ],
    'manifest-too-large': [
      TOO_LARGE,
      `Its notes, parts and markup are over 16 MB. ${CHOOSE_EXPORT}`
    ],
    'manifest-checksum': [
      DAMAGED,
      `The project details do not match their checksum. ${EXPORT_AGAIN}`
    ],
    'manifest-syntax': [
      DAMAGED,
      `The project details (manifest.json) are not valid UTF-8 JSON. ${EXPORT_AGAIN}`
    ],
    'manifest-schema': [
      DAMAGED,
      `A project detail is missing or not valid${field}. ${EXPORT_AGAIN}`
    ],
    'unsupported-version': [
      'Update Putback to open this file',
      'It has a format version that this app does not support. Update the app, then try again.'
    ],
    'photo-missing': [DAMAGED, `${photo} is missing. ${EXPORT_AGAIN}`],
    'photo-too-large': [
      TOO_LARGE,
      `${photo} is over 16 MB, or over 4,096 pixels on a side. ${CHOOSE_EXPORT}`
    ],
    'photo-checksum': [DAMAGED, `${photo} does not match its checksum. ${EXPORT_AGAIN}`],
    'photo-invalid': [
      DAMAGED,
      `${photo} is not a complete JPEG of its stated size. ${EXPORT_AGAIN}`
    ]
  };
  const [title, message] = texts[code];
  return { title, message };
}

/** Returns what happened and what to do next, in the user's words. */
export function describeImportError(error: unknown): RejectionText {
  if (error instanceof ProjectFileError) {
    return describeProjectFileError(error);
  }
  if (error instanceof StorageFullError) {
    return {
      title: 'Not enough storage',
      message:
        'An import needs free space of about twice the size of the file. Free up some space on this phone, then try again.'
    };
  }
  return {
    title: 'Something went wrong',
    message: 'The import could not be finished. Please try again.'
  };
}

export const NOTHING_ADDED_MESSAGE = 'Nothing was added to your projects.';
