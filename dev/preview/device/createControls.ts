import { readStoredEntries } from '../standIns/keyValueStorage';
import { linkEmitter } from '../standIns/links';
import { pressNotification } from '../standIns/notifications';
import { getDeviceState, setDeviceState } from './deviceStore';
import type { DeviceControls } from './types';

export function createControls(): DeviceControls {
  return {
    getState: getDeviceState,
    setState: setDeviceState,
    hasStoredText: async (text) =>
      (await readStoredEntries()).some(([, value]) => value.includes(text)),
    pressNotification(id) {
      setDeviceState({ appStatus: 'active' });
      pressNotification(id);
    },
    openLink(url) {
      setDeviceState({ appStatus: 'active' });
      linkEmitter.emit(url);
    },
  };
}
