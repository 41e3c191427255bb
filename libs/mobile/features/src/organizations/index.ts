export * from './consentUrl';
export * from './infoEntries';
export * from './mutations';
export * from './newDocuments';
export * from './queries';
export * from './schemas';
export * from './status';
