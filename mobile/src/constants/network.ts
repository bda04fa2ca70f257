/** Timeout of an HTTP call and of a socket acknowledgement. */
export const REQUEST_TIMEOUT_MS = 15_000;

/** Timeout of an upload or a download, which carries up to 10 MB over a mobile link. */
export const FILE_TRANSFER_TIMEOUT_MS = 90_000;
