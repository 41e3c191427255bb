import { createNativeServices } from './createNativeServices';
import { registerApp } from './registerApp';

// Validated by metro.config.js and inlined by babel.config.js.
declare const process: { env: { LIASSE_API_ORIGIN: string } };

registerApp({ ...createNativeServices(process.env.LIASSE_API_ORIGIN), billing: null });
