export * from './mutations';
export * from './schemas';
