export * from './documents';
export * from './tasks';
