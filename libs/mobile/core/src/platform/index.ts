export type * from './billing';
export type * from './device';
export type * from './files';
export type * from './notifications';
export type * from './services';
export type * from './storage';
export type * from './views';
