export * from './useBiometrics';
