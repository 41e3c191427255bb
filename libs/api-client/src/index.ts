export * from './generated/api';
export * from './generated/api.schemas';
export { httpClient } from './httpClient';
