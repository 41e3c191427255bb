import type { DeviceLocale } from '@liasse/core';

import { getDeviceState } from '../device/deviceStore';

export const locale: DeviceLocale = {
  getLanguageTags() {
    const { languageTag } = getDeviceState();
    return languageTag ? [languageTag] : [...navigator.languages];
  },
};
