// Records follow section 4.3 of the zip specification (APPNOTE). Integers are little-endian.

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
export const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
export const END_RECORD_SIGNATURE = 0x06054b50;
export const ZIP64_END_RECORD_SIGNATURE = 0x06064b50;
export const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;

// The sizes exclude a record's path, extra field and comment.
export const LOCAL_HEADER_SIZE_BYTES = 30;
export const DATA_DESCRIPTOR_SIZE_BYTES = 16;
export const CENTRAL_HEADER_SIZE_BYTES = 46;
export const END_RECORD_SIZE_BYTES = 22;
export const ZIP64_END_RECORD_SIZE_BYTES = 56;
export const ZIP64_LOCATOR_SIZE_BYTES = 20;

export const STORED_METHOD = 0;
export const DEFLATED_METHOD = 8;
