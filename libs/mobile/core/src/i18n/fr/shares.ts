import type { shares as en } from '../en/shares';

export const shares: typeof en = {};
