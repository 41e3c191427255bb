export * from './hooks';
export * from './limits';
export * from './pickedFiles';
export * from './scanPages';
export * from './uploadBatch';
export * from './uploadRemedy';
export * from './uploadWrite';
export * from './useScanReview';
