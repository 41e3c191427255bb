export { createNativeServices } from './createNativeServices';
export { registerApp } from './registerApp';
