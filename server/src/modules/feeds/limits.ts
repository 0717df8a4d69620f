// A file past one of these limits fails as a whole.

/** Applies before and after decompression. */
export const MAX_FILE_BYTES = 4_000_000_000;
export const MAX_ROW_COUNT = 5_000_000;
/** In characters, for one delimited row or one XML item, unused fields included. */
export const MAX_ROW_LENGTH = 1_000_000;
export const MAX_XML_DEPTH = 500;

// A value past one of these limits, in characters, rejects its row.

export const MAX_ID_LENGTH = 200;
export const MAX_TEXT_LENGTH = 1000;
export const MAX_FIELD_LENGTH = 20_000;
