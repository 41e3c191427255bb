import type { ReactElement } from 'react';

import type { DeviceOutput } from '../device/types';
import { Card } from './Card';
import { LinkedText } from './LinkedText';
import { useDeviceState } from './useDeviceState';

function describeOutput(output: DeviceOutput): string {
  switch (output.kind) {
    case 'opened_url':
      return `Opened ${output.url}`;
    case 'opened_settings':
      return 'Opened the system settings';
    case 'composed_sms':
      return `SMS to ${output.phoneNumber}: ${output.text}`;
    case 'copied_text':
      return `Copied ${output.text}`;
    case 'shared_text':
      return `Shared ${output.text}`;
  }
}

export function OutputsCard(): ReactElement {
  const { outputs } = useDeviceState();
  return (
    <Card title="Sent to other apps">
      {outputs.length === 0 && <p>Shared, copied and opened items appear here.</p>}
      {outputs.toReversed().map((output, index) => (
        <div key={index} className="item">
          <LinkedText text={describeOutput(output)} />
        </div>
      ))}
    </Card>
  );
}
