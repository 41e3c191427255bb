export * from './fakeApi';
export * from './fakeServices';
export * from './testRuntime';
