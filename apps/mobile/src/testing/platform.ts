import { Platform } from 'react-native';

export function setPlatform(name: 'ios' | 'android'): void {
  jest.replaceProperty(Platform, 'OS', name);
}

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
