export interface CryptoService {
  /** Returns a lowercase version 4 UUID. */
  createUuid(): string;
  /** Returns the lowercase hexadecimal digest. Blocks JavaScript while it hashes `bytes`. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}
