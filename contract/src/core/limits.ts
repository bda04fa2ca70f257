export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = 512 * 1024;
export const MAX_JSON_DEPTH = 16;
export const MAX_IMAGE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_PDF_BYTES = 10 * BYTES_PER_MEGABYTE;

/** Upper bound of any single amount, in VND. Sums of such amounts stay far below Number.MAX_SAFE_INTEGER. */
export const MAX_MONEY_AMOUNT = 1_000_000_000_000;
