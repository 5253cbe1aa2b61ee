export type ProjectFileErrorCode =
  | 'unreadable-file'
  | 'file-changed'
  | 'not-zip'
  | 'truncated-zip'
  | 'corrupt-zip'
  | 'encrypted-zip'
  | 'unsupported-zip'
  | 'file-too-large'
  | 'too-many-entries'
  | 'unsafe-path'
  | 'duplicate-entry'
  | 'manifest-missing'
  | 'multiple-manifests'
  | 'manifest-too-large'
  | 'manifest-checksum'
  | 'manifest-syntax'
  | 'manifest-schema'
  | 'unsupported-version'
  | 'photo-missing'
  | 'photo-too-large'
  | 'photo-checksum'
  | 'photo-invalid';

export interface ErrorLocation {
  /** The position of the state that owns the photo at fault. */
  statePosition?: number;
  /** The manifest field at fault, for example `parts[2].quantity`. */
  fieldPath?: string;
}

/** A file that cannot be imported, or a project that cannot be exported. */
export class ProjectFileError extends Error {
  override readonly name = 'ProjectFileError';
  readonly code: ProjectFileErrorCode;
  readonly location: ErrorLocation;

  constructor(
    code: ProjectFileErrorCode,
    message: string,
    { cause, ...location }: ErrorOptions & ErrorLocation = {}
  ) {
    super(message, { cause });
    this.code = code;
    this.location = location;
  }
}

export function assertWithinLimit(code: ProjectFileErrorCode, value: number, limit: number): void {
  if (value > limit) {
    throw new ProjectFileError(code, `${code}: ${value} exceeds the limit of ${limit}`);
  }
}
