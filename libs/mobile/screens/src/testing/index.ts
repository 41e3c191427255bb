export * from '@liasse/core/testing';
export * from './renderScreen';
export * from './userActions';
