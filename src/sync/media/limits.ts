// The server enforces the same limits.
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;
export const MAX_VISIT_PHOTO_COUNT = 1000;
export const MAX_NOTE_PHOTO_COUNT = 30;
