const PLACEHOLDER = 0xffffffff;
const TIMESTAMP_BLOCK = Buffer.from('555405000100000000', 'hex');

/** Offsets within a central directory header, in the order of the ZIP64 block. */
const FIELD_OFFSETS = { size: 24, compressedSize: 20, localOffset: 42 };

type FieldName = keyof typeof FIELD_OFFSETS;

function encodeUint64s(...values: number[]) {
  return Buffer.from(BigUint64Array.from(values, BigInt).buffer);
}

function convertHeader(originalHeader: Buffer, fieldNames: readonly FieldName[]) {
  const header = Buffer.from(originalHeader);
  const values = encodeUint64s(...fieldNames.map(name => header.readUInt32LE(FIELD_OFFSETS[name])));
  const extraField = Buffer.concat([TIMESTAMP_BLOCK, Buffer.of(1, 0, values.length, 0), values]);
  fieldNames.forEach(name => header.writeUInt32LE(PLACEHOLDER, FIELD_OFFSETS[name]));
  header.writeUInt16LE(extraField.length, 30);

  return Buffer.concat([header, extraField]);
}

function createEndRecords(entryCount: number, directorySize: number, directoryOffset: number) {
  const zip64Record = Buffer.concat([
    Buffer.from('504b0606' + '2c00000000000000' + '2d002d00' + '0000000000000000', 'hex'),
    encodeUint64s(entryCount, entryCount, directorySize, directoryOffset)
  ]);
  const locator = Buffer.concat([
    Buffer.from('504b0607' + '00000000', 'hex'),
    encodeUint64s(directoryOffset + directorySize),
    Buffer.from('01000000', 'hex')
  ]);
  const endRecord = Buffer.from('504b0506' + 'ff'.repeat(16) + '0000', 'hex');

  return Buffer.concat([zip64Record, locator, endRecord]);
}

/** Rewrites the directory of a zip without extra fields or comments in the ZIP64 format. */
export function convertToZip64(
  bytes: Uint8Array,
  fieldNames: readonly FieldName[] = ['size', 'compressedSize', 'localOffset']
) {
  const archive = Buffer.from(bytes);
  const entryCount = archive.readUInt16LE(archive.length - 12);
  const directoryOffset = archive.readUInt32LE(archive.length - 6);

  const headers: Buffer[] = [];
  let offset = directoryOffset;
  while (headers.length < entryCount) {
    const end = offset + 46 + archive.readUInt16LE(offset + 28);
    headers.push(convertHeader(archive.subarray(offset, end), fieldNames));
    offset = end;
  }
  const directory = Buffer.concat(headers);

  return Buffer.concat([
    archive.subarray(0, directoryOffset),
    directory,
    createEndRecords(entryCount, directory.length, directoryOffset)
  ]);
}
