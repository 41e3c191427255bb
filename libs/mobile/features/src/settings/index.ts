export type * from './accountExporter';
export * from './activity';
export * from './mutations';
export * from './purchases';
export * from './upgrade';
export * from './useAccountExport';
