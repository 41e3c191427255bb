import type { Links } from '@liasse/core';

import { createEmitter } from '../device/createEmitter';
import { recordOutput } from '../device/deviceStore';

export const linkEmitter = createEmitter<string>();

export const links: Links = {
  openUrl: async (url) => recordOutput({ kind: 'opened_url', url }),
  openAppSettings: async () => recordOutput({ kind: 'opened_settings' }),
  composeSms: async (phoneNumber, text) =>
    recordOutput({ kind: 'composed_sms', phoneNumber, text }),
  subscribe(listener) {
    // `/?link=liasse://…` simulates a launch from that link.
    const launchUrl = new URLSearchParams(location.search).get('link');
    if (launchUrl) queueMicrotask(() => listener(launchUrl));
    return linkEmitter.subscribe(listener);
  },
};
