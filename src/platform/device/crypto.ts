import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { CryptoService } from '@/platform/services/crypto';

export const deviceCrypto: CryptoService = {
  createUuid: randomUUID,
  async computeSha256(bytes) {
    const digestBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(digestBytes, byte => byte.toString(16).padStart(2, '0')).join('');
  }
};
