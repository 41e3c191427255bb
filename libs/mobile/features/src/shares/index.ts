export * from './queries';
export * from './shareForm';
export * from './shareLabels';
export * from './shareState';
