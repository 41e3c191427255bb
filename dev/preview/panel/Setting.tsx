import type { ReactElement } from 'react';

import { setDeviceState } from '../device/deviceStore';
import type { DeviceState } from '../device/types';
import { useDeviceState } from './useDeviceState';

interface SettingProps<Key extends keyof DeviceState> {
  label: string;
  stateKey: Key;
  /** Values by label. */
  options: Record<string, DeviceState[Key]>;
  onChange?: () => void;
}

export function Setting<Key extends keyof DeviceState>({
  label,
  stateKey,
  options,
  onChange,
}: SettingProps<Key>): ReactElement {
  const currentValue = useDeviceState()[stateKey];
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {Object.entries(options).map(([optionLabel, value]) => (
          <button
            key={optionLabel}
            aria-pressed={value === currentValue}
            onClick={() => {
              setDeviceState({ [stateKey]: value });
              onChange?.();
            }}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
