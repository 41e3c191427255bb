export * from './connections';
export * from './documents';
export * from './procedures';
export * from './tasks';
export * from './shares';
