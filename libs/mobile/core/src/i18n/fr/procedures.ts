import type { procedures as en } from '../en/procedures';

export const procedures: typeof en = {};
