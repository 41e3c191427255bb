import { createNativeServices, registerApp } from '@liasse/mobile';

import { createFakeBilling } from '../fakeBilling';
import { legalUrls } from '../legalUrls';
import { getDevApiOrigin } from './devApiOrigin';

const services = createNativeServices(getDevApiOrigin());
const billing = createFakeBilling({ store: services.keyValueStorage.openStore('fake-billing') });

registerApp({ ...services, billing, legalUrls });
