export * from './connections';
export * from './documents';
export * from './procedures';
export * from './shares';
export * from './tasks';
export * from './uploads';
export * from './writes';
