import type { ReactElement } from 'react';

import { Card } from './Card';
import { useDeviceState } from './useDeviceState';

export function NotificationsCard({ onPress }: { onPress: (id: string) => void }): ReactElement {
  const { deliveredNotifications, scheduledNotifications } = useDeviceState();
  return (
    <Card title="Notifications">
      <p>
        {deliveredNotifications.length} delivered, {scheduledNotifications.length} scheduled
      </p>
      {deliveredNotifications.toReversed().map(({ id, title, body }) => (
        <button key={id} className="notification" onClick={() => onPress(id)}>
          <strong>{title}</strong>
          {body}
        </button>
      ))}
    </Card>
  );
}
