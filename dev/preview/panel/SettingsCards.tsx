import type { ReactElement } from 'react';

import { Card } from './Card';
import { Setting } from './Setting';

export function DeviceCard({ onLanguageChange }: { onLanguageChange: () => void }): ReactElement {
  return (
    <Card title="Phone">
      <Setting label="Network" stateKey="isOnline" options={{ Online: true, Offline: false }} />
      <Setting
        label="App"
        stateKey="appStatus"
        options={{ Foreground: 'active', Background: 'background' }}
      />
      <Setting
        label="Language"
        stateKey="languageTag"
        options={{ Browser: null, English: 'en-GB', Français: 'fr-FR' }}
        onChange={onLanguageChange}
      />
      <Setting
        label="Text size"
        stateKey="fontScale"
        options={{ '100%': 1, '130%': 1.3, '200%': 2 }}
      />
    </Card>
  );
}

export function PromptsCard(): ReactElement {
  return (
    <Card title="Permissions and prompts">
      <Setting
        label="Camera"
        stateKey="scanOutcome"
        options={{ Allowed: 'scanned', Denied: 'permission_denied', None: 'unavailable' }}
      />
      <Setting
        label="Scanned pages"
        stateKey="scanPageCount"
        options={{ 1: 1, 2: 2, 3: 3, 8: 8 }}
      />
      <Setting
        label="Notifications"
        stateKey="notificationPermission"
        options={{ Ask: 'undetermined', Allowed: 'granted', Denied: 'denied' }}
      />
      <Setting
        label="Sensor"
        stateKey="biometryKind"
        options={{ 'Face ID': 'face_id', Fingerprint: 'generic', None: null }}
      />
      <Setting
        label="Biometrics"
        stateKey="biometricsOutcome"
        options={{ Match: 'success', 'No match': 'failure' }}
      />
      <Setting
        label="Offers"
        stateKey="billingStatus"
        options={{ Load: 'available', Stall: 'stalled', Fail: 'failing' }}
      />
      <Setting
        label="Purchase"
        stateKey="purchaseOutcome"
        options={{ Paid: 'purchased', Cancel: 'cancelled', Pending: 'pending', Fail: 'failed' }}
      />
    </Card>
  );
}
