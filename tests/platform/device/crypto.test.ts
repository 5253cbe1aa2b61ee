import { deviceCrypto } from '@/platform/device/crypto';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => jest.requireActual('node:crypto').subtle.digest(algorithm, bytes)
}));

it('formats a digest as zero-padded lowercase hexadecimal', async () => {
  expect(await deviceCrypto.computeSha256(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'
  );
});
