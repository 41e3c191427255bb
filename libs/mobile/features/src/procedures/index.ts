export * from './edits';
export * from './hooks';
export * from './missingReason';
export * from './queries';
export * from './requirementRow';
export * from './summary';
export * from './wording';
export * from './writes';
