export * from './documents';
export * from './tasks';
export * from './shares';
