export const MAX_TITLE_LENGTH = 80;
/** Applies to a project description, a change note and a part note. */
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_CONTAINER_LABEL_LENGTH = 30;
export const MAX_PART_NAME_LENGTH = 60;
export const MAX_PART_QUANTITY = 999;
export const MAX_PHOTO_EDGE_PX = 4096;
export const MAX_PHOTO_SIZE_BYTES = 16 * 1024 * 1024;
