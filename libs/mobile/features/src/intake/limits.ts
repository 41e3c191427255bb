/** The server's limits, checked here too so that nothing is transferred in vain. */
export const MAX_UPLOAD_SIZE_BYTES = 50_000_000;
export const MAX_SCAN_PAGE_COUNT = 100;
